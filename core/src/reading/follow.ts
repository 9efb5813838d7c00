import type { Language } from '../passage';
import { createAlignment } from './alignment';
import type { Link } from './chains';
import { trackRevisions } from './heard';
import { buildLexicon } from './lexicon';
import { findTerms } from './tokenise';

export interface ReadingScore {
  /** From 0 to 100, unrounded. */
  matchPct: number;
  matchedCount: number;
  wordCount: number;
  /** Whether each word of `tokenise(text)` was heard. Never changed once returned. */
  matched: readonly boolean[];
  /** The index of the word that the child is about to read; `wordCount` after the last one. */
  position: number;
}

export interface ReadingFollower {
  /** Scores the whole transcript so far, working only on what changed since the last call. */
  update(heardSoFar: string): ReadingScore;
}

/** `firstWords` holds the index of each term's first word, and then the number of words. */
function toScore(last: Link, next: number, firstWords: number[]): ReadingScore {
  const wordCount = firstWords.at(-1)!;
  const matched = new Array<boolean>(wordCount).fill(false);
  let matchedCount = 0;
  for (let link = last; link.previous; link = link.previous) {
    const end = firstWords[link.end]!;
    for (let word = firstWords[link.start]!; word < end; word++, matchedCount++)
      matched[word] = true;
  }
  // Multiplying first keeps a score that is exactly on a threshold from falling just under it.
  const matchPct = wordCount === 0 ? 0 : (matchedCount * 100) / wordCount;
  return { matchPct, matchedCount, wordCount, matched, position: firstWords[next]! };
}

export function followReading(text: string, language: Language): ReadingFollower {
  const terms = findTerms(text);
  const firstWords = [0];
  terms.forEach((term, index) => firstWords.push(firstWords[index]! + term.words.length));
  const printed = terms.map((term) => term.text);
  const lexicon = buildLexicon(printed, language);
  const alignment = createAlignment(lexicon);
  const revise = trackRevisions();
  return {
    update(heardSoFar) {
      const { kept, added } = revise(heardSoFar);
      alignment.rewind(kept);
      for (const token of added) alignment.push(token);
      const { last, position } = alignment.conclude();
      return toScore(last, position, firstWords);
    },
  };
}

export const scoreReading = (text: string, language: Language, heard: string): ReadingScore =>
  followReading(text, language).update(heard);
