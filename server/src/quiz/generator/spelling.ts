import type { Language } from '@lamplit/core';

// Hebrew and Arabic only: the vowel signs of Devanagari and Gurmukhi are letters.
const VOWEL_MARKS =
  /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u0640\u064B-\u065F\u0670\u06D6-\u06ED]/g;

/** The Quran's signs for a pause, which sit on the end of a word. */
export const PAUSE_SIGN = /[\u06D6-\u06DC]$/;

export const withoutVowels = (text: string): string => text.replace(VOWEL_MARKS, '');

const lowerCase = (text: string, language: Language) =>
  // Many times quicker than toLocaleLowerCase, which only Turkish would need.
  (language === 'tr' ? text.replaceAll('İ', 'i').replaceAll('I', 'ı') : text).toLowerCase();

// The Quran's small alif is a full one in everyday spelling, but for a few words such as هذا.
const SMALL_ALIF = /(?<!ى)\u0670(?!ذ|لِك|كِن|ه)/g;

/** The form in which two spellings of a word are equal. It is never shown. */
export const keyOf = (text: string, language: Language): string =>
  withoutVowels(lowerCase(text, language).replace(SMALL_ALIF, 'ا'))
    .normalize()
    .replace(/[ٱأإآ]/g, 'ا')
    .replaceAll('ё', 'е');

/** Every option opens with a capital, so that neither a name nor a first word stands out. */
export const capitalised = (text: string, language: Language): string =>
  text.replace(/^\p{Ll}/u, (letter) => letter.toLocaleUpperCase(language));

export const asWordOption = (word: string, language: Language): string =>
  capitalised(lowerCase(word, language), language);

const OPEN_TANWIN: Record<string, string> = {
  '\u064B': '\u0657',
  '\u064C': '\u065E',
  '\u064D': '\u0656',
};

/** A word of the Quran is never respelt, so the wrong options beside it take on its marks. */
export function inUthmaniMarks(word: string, answer: string): string {
  return word
    .replaceAll('\u0652', '\u06E1')
    .replace(/^(وَ|بِ)?ال/, '$1ٱل')
    .replace(/[\u064B-\u064D]/, (mark) =>
      /[\u0656\u0657\u065E]/.test(answer) ? (OPEN_TANWIN[mark] ?? mark) : mark,
    )
    .replace(/(?<=\u064E)ا(?=.)/, (alif) => (answer.includes('\u0670') ? '\u0670' : alif));
}
