import { QUIZ } from '@lamplit/core';
import { below, sortBy, type Random } from './random';
import type { Reading, Word } from './reading';
import { asWordOption, inUthmaniMarks, withoutVowels } from './spelling';
import type { ListedWord } from './vocabulary';
import {
  aroundLength,
  ofNearestLength,
  ofSameLength,
  WRONG_OPTIONS,
  type Draft,
} from './wrong-options';

/** A quiz in the making. */
export interface Asking {
  reading: Reading;
  random: Random;
  /** Keys of the words that are already an answer. */
  answers: Set<string>;
  /** Wrong options that are already offered, which a child could now rule out. */
  offered: Set<string>;
  /** Set once the text has no good question left, and any sound one will do. */
  lastResort: boolean;
}

const LENGTH_SPREAD = 2;

/** Words that end or begin alike tend to be the same part of speech, in the same form. */
const likeness = (a: string, b: string) =>
  Number(a.endsWith(b.slice(-1))) +
  Number(a.endsWith(b.slice(-2))) +
  Number(a.startsWith(b.slice(0, 2)));

/** "Rain" beside "pain" would test a child's eyes, and not whether they read. */
function isLookalike(a: string, b: string): boolean {
  if (a.length !== b.length || a.length < 3) return a === b;
  return a.split('').filter((letter, at) => letter !== b[at]).length < 2;
}

function listFor({ reading, lastResort }: Asking, answer: Word): ListedWord[] {
  const { vocabulary, text, keys } = reading;
  if (answer.role === 'function') return vocabulary.functionWords;
  const list = text.includes('॥') ? vocabulary.gurbaniWords : vocabulary.words;
  const unseen = list.filter(({ stem }) => !keys.includes(stem));
  // A long text can hold nearly the whole list.
  return lastResort && unseen.length < list.length / 4 ? list : unseen;
}

/** A word among three from the language's lists, or nothing if it would stand out among them. */
export function wordOptions(
  asking: Asking,
  answer: Word,
  isAlsoRight: (key: string) => boolean,
): Draft | undefined {
  const { reading, random, answers, offered, lastResort } = asking;
  const bare = withoutVowels(answer.text) || answer.text;
  const vowelled = reading.vowelled && bare !== answer.text;
  const right = vowelled ? answer.text : bare;

  const spelt = (word: ListedWord) => (vowelled ? word.vowelled : word.bare);
  const isNearInLength = (word: ListedWord) =>
    lastResort || Math.abs(spelt(word).length - right.length) <= LENGTH_SPREAD;
  const usable = listFor(asking, answer).filter(
    (word) =>
      isNearInLength(word) &&
      !isLookalike(word.key, answer.key) &&
      !offered.has(word.bare) &&
      !isAlsoRight(word.key),
  );
  const candidates = sortBy(usable, ({ key }) => 1.5 * random() - likeness(key, answer.key)).map(
    (word) => ({ text: spelt(word), family: word.stem }),
  );
  const around = (shorter: number) => aroundLength(candidates, right, shorter);
  const wrong =
    ofSameLength(candidates, right) ??
    (around(0) && around(WRONG_OPTIONS) && around(below(QUIZ.options, random))) ??
    (lastResort ? ofNearestLength(candidates, right) : undefined);
  if (!wrong) return undefined;

  answers.add(answer.key);
  wrong.forEach((word) => offered.add(withoutVowels(word)));
  const uthmani = vowelled && /[ٱ\u06E1]/.test(reading.text);
  return {
    right: asWordOption(right, reading.language),
    wrong: wrong.map((word) =>
      uthmani ? inUthmaniMarks(word, right) : asWordOption(word, reading.language),
    ),
  };
}
