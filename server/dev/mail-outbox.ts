import type { Mailer, MailMessage } from '../src/mail/mailer.ts';

export interface MailOutbox extends Mailer {
  findLatestMail(email: string): MailMessage | undefined;
}

/** Stands in for SMTP: prints each subject, which holds the code, and keeps the latest message per address. */
export function createMailOutbox(print: (line: string) => void): MailOutbox {
  const latestMails = new Map<string, MailMessage>();
  return {
    async sendMail(message) {
      latestMails.set(message.to, message);
      print(`Mail to ${message.to}: ${message.subject}`);
    },
    findLatestMail: (email) => latestMails.get(email),
  };
}
