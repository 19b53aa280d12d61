import type { Mail, Mailer } from '../../server/src/mail/mailer';

interface SentMail extends Mail {
  /** The six-digit code, in mails that carry one. */
  code: string | null;
}

export class FakeMailer implements Mailer {
  /** Newest first. */
  readonly sentMails: SentMail[] = [];

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.unshift({ ...mail, code: /^\d{6}/.exec(mail.subject)?.[0] ?? null });
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
  }
}
