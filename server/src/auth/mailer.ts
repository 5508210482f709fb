import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: config.MAIL_FROM,
        to: { name: '', address: email },
        subject: `${code} is your Worthdial code`,
        text: [
          `Your Worthdial sign-in code is ${code}.`,
          'It works once and expires in 10 minutes.',
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
