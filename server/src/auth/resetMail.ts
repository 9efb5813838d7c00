import type { Language } from '@lamplit/core';
import type { Mail } from '../mail/mailer';
import wordings from './resetMail.json';

// The code stays out of the subject, which a child could read on a locked phone.
const WORDINGS: Record<Language, { subject: string; lines: string[] }> = wordings;

export function resetMail(to: string, language: Language, code: string, minutes: number): Mail {
  const { subject, lines } = WORDINGS[language];
  const text = lines.join('\n\n').replace('{{code}}', code).replace('{{minutes}}', String(minutes));
  return { to, subject, text };
}
