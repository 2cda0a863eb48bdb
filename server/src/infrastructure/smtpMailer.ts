import { createTransport } from 'nodemailer';
import type { Ports } from '../application/ports.ts';

// Someone is waiting at the sign-in screen, so a silent mail server must fail soon.
const PATIENCE_MS = 8_000;

export function smtpMailer(url: string, from: string): Ports['sendMail'] {
  const address = new URL(url);
  // With an address, nodemailer takes its options only from the query.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, String(PATIENCE_MS));
  }
  const transport = createTransport(address.href, { from });
  return async (mail) => void (await transport.sendMail(mail));
}
