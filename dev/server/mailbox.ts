import type { Mail, Mailer } from '../../server/src/mail/mailer';

const KEPT = 200;

/** A mailer that delivers nothing. `sent` holds the latest messages, oldest first. */
export function createMailbox(onMail?: (mail: Mail) => void): Mailer & { sent: Mail[] } {
  const sent: Mail[] = [];
  return {
    sent,
    async send(mail) {
      if (sent.push(mail) > KEPT) sent.shift();
      onMail?.(mail);
    },
  };
}
