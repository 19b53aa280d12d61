import { createTransport } from 'nodemailer';
import { HttpError } from '../http/httpError';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  priority?: 'high' | 'normal';
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface SmtpOptions {
  host: string;
  /** Port 465 uses TLS from the start. Other ports use STARTTLS. */
  port: number;
  user?: string;
  password?: string;
  isTlsRequired: boolean;
  fromAddress: string;
}

export function createSmtpMailer(options: SmtpOptions): Mailer {
  const transport = createTransport({
    host: options.host,
    port: options.port,
    auth: options.user ? { user: options.user, pass: options.password } : undefined,
    requireTLS: options.isTlsRequired,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: 'Stepmint', address: options.fromAddress };

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from }).catch(cause => {
        throw new HttpError('service_unavailable', 'The SMTP server did not accept the mail', {
          cause,
        });
      });
    },
  };
}
