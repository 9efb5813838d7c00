import { scriptOf, tokenise, type Difficulty, type Language, type Passage } from '@lamplit/core';
import { remember } from '../remember';

const MIN_WORDS = 4;
const ENGLISH_WORDS: Record<Difficulty, [min: number, max: number]> = {
  1: [MIN_WORDS, 14],
  2: [15, 35],
  3: [36, 65],
  4: [66, 110],
};

const foreignLetters = remember((language: Language) => {
  const script = scriptOf(language);
  return new RegExp(`(?:(?![\\p{scx=${script}}\\p{sc=Inherited}ﷺ])[\\p{L}\\p{M}])+`, 'u');
});

// Digits, brackets, note signs, ellipses, cantillation, and the ornaments of a printed Quran.
const EDITORIAL = /\p{N}+|[[\]{}<>*_#|/\\¶§†‡…\u0591-\u05AF\u05C0\u06DD\u06DE\u06E9]|\.{2,}|Selah/u;
const VOWEL = /[\u05B0-\u05BC\u05C7\u064B-\u0653\u0670\u06E1]/;

type Rule = (passage: Passage) => string | undefined;

const length: Rule = ({ language, difficulty, wordCount }) => {
  const [min, max] = language === 'en' ? ENGLISH_WORDS[difficulty] : [MIN_WORDS, Infinity];
  if (wordCount < min) return `has ${wordCount} words, and needs at least ${min}`;
  return wordCount > max ? `has ${wordCount} words, and may have at most ${max}` : undefined;
};

const script: Rule = ({ language, title, text, sourceRef }) => {
  const workName = sourceRef.replace(/\d[a-h]/g, '');
  const foreign = foreignLetters(language).exec(`${title} ${text} ${workName}`);
  return foreign ? `has "${foreign[0]}", which is not in the language's script` : undefined;
};

const marks: Rule = ({ text }) => {
  const mark = EDITORIAL.exec(text);
  return mark ? `has "${mark[0]}", which a child cannot read aloud` : undefined;
};

const vowels: Rule = ({ language, difficulty, text }) => {
  if ((language !== 'he' && language !== 'ar') || difficulty > 2) return undefined;
  // An abbreviation, such as ה׳, takes none.
  const bare = tokenise(text).find((word) => !word.text.endsWith('׳') && !VOWEL.test(word.text));
  return bare && `has "${bare.text}" without the vowels that levels 1 and 2 carry`;
};

/** What is wrong with one passage, taken alone. */
export const passageFaults = (passage: Passage): string[] =>
  [length, script, marks, vowels]
    .flatMap((rule) => rule(passage) ?? [])
    .map((fault) => `${passage.id}: ${fault}`);
