import type { Language } from './passage';

const LATIN = /\p{Script=Latin}/u;
const OTHER_SCRIPTS: Partial<Record<Language, RegExp>> = {
  ru: /\p{Script=Cyrillic}/u,
  ar: /\p{Script=Arabic}/u,
  he: /\p{Script=Hebrew}/u,
  hi: /\p{Script=Devanagari}/u,
  pa: /\p{Script=Gurmukhi}/u,
  zh: /\p{Script=Han}/u,
  ko: /\p{Script=Hangul}/u,
};

/** Whether most letters of the text belong to the language's script. */
export function isWrittenIn(text: string, language: Language): boolean {
  const script = OTHER_SCRIPTS[language] ?? LATIN;
  const letters = text.match(/\p{L}/gu) ?? [];
  return letters.filter((letter) => script.test(letter)).length * 2 > letters.length;
}

export const isRightToLeft = (language: Language): boolean =>
  language === 'ar' || language === 'he';
