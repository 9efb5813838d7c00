import { QUIZ } from '@lamplit/core';
import { below, sortBy } from './random';
import { excerpt, isRevered, keysOf, type Reading, type Word } from './reading';
import { capitalised } from './spelling';
import type { Asking } from './word-options';
import { aroundLength, type Candidate, type Draft } from './wrong-options';

const PHRASE_WORDS = { min: 2, max: 6 };
/** More than a passage has. A far longer text would only cost time. */
const CLAUSES_ASKED_ABOUT = 24;

interface Phrase extends Candidate {
  clause: number;
}

/**
 * The opening words of each clause, at every length that reads well. None holds a holy name, or
 * gives away the answer to another question.
 */
function phrasesOf({ reading, answers, random }: Asking): Phrase[] {
  const phrases: Phrase[] = [];
  reading.clauses.slice(0, CLAUSES_ASKED_ABOUT).forEach((words, clause) => {
    const family = keysOf(words.slice(0, PHRASE_WORDS.min), reading.language);
    for (const [index, word] of words.slice(0, PHRASE_WORDS.max).entries()) {
      if (isRevered(word) || answers.has(word.key)) break;
      if (index + 1 < PHRASE_WORDS.min) continue;
      if (word.role === 'function' && word !== words.at(-1)) continue;
      const text = capitalised(excerpt(reading, words[0]?.start, word.end), reading.language);
      phrases.push({ text, family, clause });
    }
  });
  return sortBy(phrases, random);
}

/** Tries each phrase as the answer. `rivalsOf` gives its wrong options, or none if it will not do. */
function choose(asking: Asking, rivalsOf: (answer: Phrase, all: Phrase[]) => Phrase[]) {
  if (asking.reading.clauses.length < QUIZ.options) return undefined;
  const phrases = phrasesOf(asking);
  const shorter = below(QUIZ.options, asking.random);
  for (const answer of phrases) {
    const rivals = rivalsOf(answer, phrases).filter(({ family }) => family !== answer.family);
    const wrong = aroundLength(rivals, answer.text, shorter);
    if (wrong) return { clause: answer.clause, right: answer.text, wrong };
  }
  return undefined;
}

export function whatCameFirst(asking: Asking): Draft | undefined {
  const { clauses, language } = asking.reading;
  // Only the very opening is easy to place, so the answer is from there and nothing else is.
  const opening = clauses.slice(0, 2);
  const openingKeys = keysOf(opening.flat(), language);
  return choose(asking, (answer, all) =>
    answer.clause < opening.length ? all.filter(({ family }) => !openingKeys.includes(family)) : [],
  );
}

/** The clause before this one, if it is long enough to recognise and is said only once. */
function cueFor({ clauses, keys, language }: Reading, clause: number): Word[] | undefined {
  const cue = clauses[clause - 1];
  if (!cue || cue.length <= PHRASE_WORDS.min) return undefined;
  const said = keysOf(cue, language);
  return keys.indexOf(said) === keys.lastIndexOf(said) ? cue : undefined;
}

export function whatCameNext(asking: Asking): Draft | undefined {
  const { reading, answers } = asking;
  const draft = choose(asking, (answer, all) =>
    cueFor(reading, answer.clause)?.every(({ key }) => !answers.has(key))
      ? all.filter(({ clause }) => clause !== answer.clause - 1)
      : [],
  );
  const cue = draft && cueFor(reading, draft.clause);
  return cue && { ...draft, about: excerpt(reading, cue[0]?.start, cue.at(-1)?.end) };
}
