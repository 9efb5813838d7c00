import type { Language } from '@lamplit/core';
import { LANGUAGE_FILES } from './languages';
import { keyOf, withoutVowels } from './spelling';

/** A word that may be offered as a wrong option. */
export interface ListedWord {
  vowelled: string;
  bare: string;
  key: string;
  /** What it shares with its other forms. A text that holds this may hold the word. */
  stem: string;
}

const split = (list: string) => list.trim().split(/\s+/);

function stemOf(key: string, language: Language, prefix: RegExp): string {
  if (language === 'zh') return key;
  if (language === 'ko') return key.slice(0, key.length > 2 ? 2 : 1);
  const root = key.replace(prefix, '');
  return root.slice(0, Math.min(5, Math.max(3, root.length - 2)));
}

function prepare(language: Language) {
  const { prompts, prefixes = '', ...lists } = LANGUAGE_FILES[language];
  const prefix = new RegExp(`^${prefixes}(?=.{3})`);
  const listed = (list: string): ListedWord[] =>
    split(list).map((vowelled) => {
      const key = keyOf(vowelled, language);
      return { vowelled, bare: withoutVowels(vowelled), key, stem: stemOf(key, language, prefix) };
    });
  const anyOf = (list: string) => split(keyOf(list, language)).join('|').replaceAll('*', '.*');
  // Chinese runs its function words together, and they are then read as one word.
  const repeat = language === 'zh' ? '{1,3}' : '';
  return {
    prompts,
    words: listed(lists.words),
    gurbaniWords: listed(lists.gurbaniWords ?? lists.words),
    functionWords: listed(lists.functionWords),
    functionWord: new RegExp(`^${prefixes}(?:${anyOf(lists.functionWords)})${repeat}$`),
    /** Matches a whole word, or in Chinese, where a name may span words, any part of the text. */
    holyName:
      language === 'zh'
        ? new RegExp(anyOf(lists.holyNames), 'g')
        : new RegExp(`^${prefixes}(?:${anyOf(lists.holyNames)})$`),
  };
}

export type Vocabulary = ReturnType<typeof prepare>;

const prepared: Partial<Record<Language, Vocabulary>> = {};

export const vocabularyOf = (language: Language): Vocabulary =>
  (prepared[language] ??= prepare(language));
