import { createTransport } from 'nodemailer';
import { GATEWAY_TIMEOUT } from './timeout';

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: GATEWAY_TIMEOUT,
    greetingTimeout: GATEWAY_TIMEOUT,
    socketTimeout: GATEWAY_TIMEOUT,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
