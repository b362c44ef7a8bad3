import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/platform/mail/mailer.ts';

export interface Mailbox {
  smtpUrl: string;
  emails: Email[];
  close(): Promise<void>;
}

export function findLatestCode(emails: Email[], recipient: string): string | undefined {
  return emails.findLast(email => email.to === recipient)?.subject.match(/^\d{6}/)?.[0];
}

/** An SMTP server on a free loopback port, which keeps what it receives in memory. */
export async function startMailbox(onEmail?: (email: Email) => void): Promise<Mailbox> {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const email = {
          to: envelope.rcptTo.map(recipient => recipient.address).join(),
          subject,
          text,
        };
        emails.push(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    emails,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
