import { palettes } from '@yawstring/tokens';
import escapeHtml from 'escape-html';
import type { Mail, Services } from './ports.ts';
import { Refusal } from './refusal.ts';

interface Letter {
  subject: string;
  opening: string;
  action: string;
  link: string;
  code: string;
  closing: string;
}

function compose(to: string, { subject, opening, action, link, code, closing }: Letter): Mail {
  const { ink, softInk, go, onAccent } = palettes.light;
  const codeLead = 'Or type this code in the app:';
  return {
    to,
    subject,
    text: `${opening}\n\n${link}\n\n${codeLead} ${code}\n\n${closing}\n`,
    html: `<div style="max-width:480px;margin:0 auto;padding:24px;font:16px/1.5 Arial,sans-serif;color:${ink}">
<p style="font-size:24px;font-weight:bold;letter-spacing:2px">YAWSTRING</p>
<p>${escapeHtml(opening)}</p>
<p><a href="${escapeHtml(link)}" style="display:inline-block;padding:14px 28px;border-radius:14px;background:${go};color:${onAccent};font-weight:bold;text-decoration:none">${action}</a></p>
<p>${codeLead}<br><span style="font:bold 28px/1.6 monospace;letter-spacing:4px">${code}</span></p>
<p style="font-size:14px;color:${softInk}">${closing}</p>
</div>`,
  };
}

export const buildSignInMail = (to: string, link: string, code: string, minutes: number): Mail =>
  compose(to, {
    subject: 'Sign in to Yawstring',
    opening: 'Open this link to sign in to Yawstring.',
    action: 'Sign in',
    link,
    code,
    closing: `It works once, for ${minutes} minutes. If you did not ask for it, ignore this mail.`,
  });

export const buildInviteMail = (
  to: string,
  invite: { from: string; clubName: string; link: string; code: string; days: number },
): Mail =>
  compose(to, {
    ...invite,
    subject: `Join ${invite.clubName} on Yawstring`,
    opening: `${invite.from} invites you to ${invite.clubName} on Yawstring, the club's training record.`,
    action: 'Join the club',
    closing: `The invite works once, for ${invite.days} days.`,
  });

export async function deliver(services: Services, mail: Mail, whatElseToDo: string): Promise<void> {
  await services.sendMail(mail).catch((cause: unknown) => {
    throw new Refusal('unavailable', 'mail_down', `We can't send mail right now. ${whatElseToDo}`, {
      cause,
    });
  });
}
