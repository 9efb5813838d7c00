import { QUIZ } from '@lamplit/core';
import { sortBy } from './random';

export const WRONG_OPTIONS = QUIZ.options - 1;

/** A question before its prompt is worded and its options are dealt. */
export interface Draft {
  /** The phrase that it asks about. */
  about?: string;
  right: string;
  wrong: string[];
}

export interface Candidate {
  text: string;
  /** Candidates of one family are too alike to be offered together. */
  family: string;
}

/** The first candidate that passes each test, if every test finds one of a new family. */
function fill(candidates: Candidate[], fits: (length: number, slot: number) => boolean) {
  const chosen: Candidate[] = [];
  for (let slot = 0; slot < WRONG_OPTIONS; slot++) {
    const next = candidates.find(
      ({ text, family }) => fits(text.length, slot) && chosen.every((one) => one.family !== family),
    );
    if (!next) return undefined;
    chosen.push(next);
  }
  return chosen.map(({ text }) => text);
}

const nearestFirst = (candidates: Candidate[], right: string) =>
  sortBy(candidates, ({ text }) => Math.abs(text.length - right.length));

export const ofSameLength = (candidates: Candidate[], right: string) =>
  fill(candidates, (length) => length === right.length);

/**
 * Exactly `shorter` of these are shorter than the right option, and the rest longer. Drawn at
 * random, that makes the right option as likely to be the longest as to hold any other rank.
 */
export const aroundLength = (candidates: Candidate[], right: string, shorter: number) =>
  fill(nearestFirst(candidates, right), (length, slot) =>
    slot < shorter ? length < right.length : length > right.length,
  );

export const ofNearestLength = (candidates: Candidate[], right: string) =>
  fill(nearestFirst(candidates, right), () => true);
