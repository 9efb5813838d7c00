import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(url: string, from?: string): Mailer {
  const transport = createTransport(url, {
    from: from ?? `Lamplit <no-reply@${new URL(url).hostname}>`,
  });
  return {
    async send({ to, subject, text }) {
      // As an object the address is taken whole. A string would be parsed as a list of them.
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
