import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  text: string;
  link: string;
  code: string;
}

/** Keeps the mail that would have gone out. */
export class Inbox {
  readonly mails: ReceivedMail[] = [];

  constructor(private readonly onMail?: (mail: ReceivedMail) => void) {}

  readonly receive = async ({ to, text }: { to: string; text: string }): Promise<void> => {
    const mail = {
      to,
      text,
      link: /https?:\S+[?]\S+/.exec(text)?.[0] ?? '',
      code: /app: (\w+)/.exec(text)?.[1] ?? '',
    };
    this.mails.push(mail);
    this.onMail?.(mail);
  };

  latestTo(address: string): ReceivedMail {
    const mail = this.mails.findLast(({ to }) => to === address);
    if (!mail) throw new Error(`No mail came for ${address}`);
    return mail;
  }

  /** Takes mail over SMTP on this machine. */
  async listen(): Promise<{ smtpUrl: string; close(): void }> {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, { envelope }, done) => {
        simpleParser(stream)
          .then((mail) =>
            this.receive({ to: envelope.rcptTo[0]?.address ?? '', text: mail.text ?? '' }),
          )
          .then(() => done(), done);
      },
    });
    await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    return {
      smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      close: () => smtp.close(),
    };
  }
}
