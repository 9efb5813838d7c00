import type { Language } from './passage';

const OTHER_SCRIPTS: Partial<Record<Language, string>> = {
  ru: 'Cyrillic',
  ar: 'Arabic',
  he: 'Hebrew',
  hi: 'Devanagari',
  pa: 'Gurmukhi',
  zh: 'Han',
  ko: 'Hangul',
};

/** Unicode's name for the script that a language is written in. */
export const scriptOf = (language: Language): string => OTHER_SCRIPTS[language] ?? 'Latin';

/** Whether most letters of the text belong to the language's script. */
export function isWrittenIn(text: string, language: Language): boolean {
  const script = new RegExp(`\\p{Script=${scriptOf(language)}}`, 'u');
  const letters = text.match(/\p{L}/gu) ?? [];
  return letters.filter((letter) => script.test(letter)).length * 2 > letters.length;
}

export const isRightToLeft = (language: Language): boolean =>
  language === 'ar' || language === 'he';
