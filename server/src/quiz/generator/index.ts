import { QUIZ, type QuizQuestion, type QuizRequest } from '@lamplit/core';
import { KINDS, type Kind } from './languages/language-file';
import { whatCameFirst, whatCameNext } from './order-questions';
import { below, sortBy, type Random } from './random';
import { analyse } from './reading';
import type { Asking } from './word-options';
import { firstWord, lastWord, missingWord, whichWord } from './word-questions';
import type { Draft } from './wrong-options';

const ASK: Record<Kind, (asking: Asking) => Draft | undefined> = {
  word: whichWord,
  otherWord: whichWord,
  firstWord,
  lastWord,
  first: whatCameFirst,
  next: whatCameNext,
  missing: missingWord,
};

// Any text has a first and a last word. It either lacks some listed words, or has one to blank.
const LAST_RESORTS: Kind[] = ['word', 'firstWord', 'lastWord', 'missing'];

function toQuestion(prompt: string, { about, right, wrong }: Draft, random: Random): QuizQuestion {
  const correctIndex = below(QUIZ.options, random);
  return {
    prompt: about ? `${prompt}\n${about}` : prompt,
    options: sortBy(wrong, random).toSpliced(correctIndex, 0, right),
    correctIndex,
  };
}

/** Three questions of different kinds, for any text of four words or more. */
export function makeQuiz(request: QuizRequest, random: Random = Math.random): QuizQuestion[] {
  const reading = analyse(request);
  const asking = { reading, random, answers: new Set<string>(), offered: new Set<string>() };
  const drafts = new Map<Kind, Draft>();
  const ask = (kind: Kind, lastResort = false): boolean => {
    if (drafts.size === QUIZ.questions || drafts.has(kind)) return false;
    const draft = ASK[kind]({ ...asking, lastResort });
    if (draft) drafts.set(kind, draft);
    return draft !== undefined;
  };

  ask('missing');
  // Order is the hardest thing to remember, so only one question is about it.
  sortBy<Kind>(['first', 'next'], random).some((kind) => ask(kind));
  if (ask('word')) ask('otherWord');
  ask('lastWord');
  ask('firstWord');
  for (const kind of LAST_RESORTS) ask(kind, true);

  return KINDS.flatMap((kind) => {
    const draft = drafts.get(kind);
    return draft ? toQuestion(reading.vocabulary.prompts[kind], draft, random) : [];
  });
}
