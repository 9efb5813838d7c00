import { sortBy } from './random';
import { excerpt, isRevered, JOINER, type Reading, type Word } from './reading';
import { wordOptions, type Asking } from './word-options';
import type { Draft } from './wrong-options';

export const BLANK = '_____';

const SHORTEST_CONTEXT = 5;
const ROLE_COST = { content: 0, holy: 3, function: 4, name: 8 };
// Digits, and marks of recitation, that no listed word has.
const UNLIKE_THE_LISTS = /[\p{N}\u0653\u0654\u06DF\u06E0\u06E2-\u06ED]/u;

/** The words worth asking about, the most memorable first. */
function answersFor({ reading, random, answers, lastResort }: Asking): Word[] {
  const cost = ({ role, key, text }: Word) =>
    ROLE_COST[role] +
    Number(key.length === 1) +
    2 * Number(JOINER.test(key) || UNLIKE_THE_LISTS.test(text)) +
    6 * Number(answers.has(key)) +
    random();
  const isGood = ({ role, key }: Word) => role === 'content' && !answers.has(key);
  return sortBy(lastResort ? reading.words : reading.words.filter(isGood), cost);
}

export function whichWord(asking: Asking): Draft | undefined {
  const { words, keys, language } = asking.reading;
  const present = new Set(words.map(({ key }) => key));
  const isPresent = (key: string) => (language === 'zh' ? keys.includes(key) : present.has(key));
  for (const answer of answersFor(asking)) {
    const draft = wordOptions(asking, answer, isPresent);
    if (draft) return draft;
  }
  return undefined;
}

/** The word's clause, with as many of its neighbours as make it recognisable. */
function contextOf({ clauses }: Reading, word: Word): Word[] {
  let from = clauses.findIndex((clause) => clause.includes(word));
  let to = from + 1;
  const context = () => clauses.slice(from, to).flat();
  while (context().length < SHORTEST_CONTEXT && to - from < clauses.length) {
    if (to < clauses.length) to += 1;
    else from -= 1;
  }
  return context();
}

/** Every word that fills the blank somewhere in the text: a refrain may vary in just that word. */
function fillersOf({ words }: Reading, context: Word[], blank: Word): Set<string> {
  const fits = (filler: Word) =>
    context.every(
      (word) => word === blank || words[word.index - blank.index + filler.index]?.key === word.key,
    );
  return new Set(words.filter(fits).map(({ key }) => key));
}

export function missingWord(asking: Asking): Draft | undefined {
  const { reading, lastResort } = asking;
  for (const blank of answersFor(asking).filter(({ role }) => role !== 'holy')) {
    const context = contextOf(reading, blank);
    const givenAway = context.some((word) => word !== blank && word.key === blank.key);
    if (givenAway && !lastResort) continue;
    const fillers = fillersOf(reading, context, blank);
    const draft = wordOptions(asking, blank, (key) => fillers.has(key));
    if (!draft) continue;
    const before = excerpt(reading, context[0]?.start, blank.start);
    return { ...draft, about: before + BLANK + excerpt(reading, blank.end, context.at(-1)?.end) };
  }
  return undefined;
}

const wordAt = (position: number) => (asking: Asking) => {
  const word = asking.reading.words.at(position);
  if (!word) return undefined;
  if (!asking.lastResort && (isRevered(word) || asking.answers.has(word.key))) return undefined;
  return wordOptions(asking, word, () => false);
};

export const firstWord = wordAt(0);
export const lastWord = wordAt(-1);
