import type { Language } from '../passage';
import { createAlignment } from './alignment';
import type { Link } from './chains';
import { trackRevisions } from './heard';
import { buildLexicon } from './lexicon';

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

function toScore(last: Link, position: number, wordCount: number): ReadingScore {
  const matched = new Array<boolean>(wordCount).fill(false);
  let matchedCount = 0;
  for (let link: Link | undefined = last; link; link = link.previous) {
    for (let word = link.start; word < link.end; word++, matchedCount++) matched[word] = true;
  }
  // Multiplying first keeps a score that is exactly on a threshold from falling just under it.
  const matchPct = wordCount === 0 ? 0 : (matchedCount * 100) / wordCount;
  return { matchPct, matchedCount, wordCount, matched, position };
}

export function followReading(text: string, language: Language): ReadingFollower {
  const lexicon = buildLexicon(text, language);
  const alignment = createAlignment(lexicon);
  const revise = trackRevisions();
  return {
    update(heardSoFar) {
      const { kept, added } = revise(heardSoFar);
      alignment.rewind(kept);
      for (const token of added) alignment.push(token);
      const { last, position } = alignment.conclude();
      return toScore(last, position, lexicon.words.length);
    },
  };
}

export const scoreReading = (text: string, language: Language, heard: string): ReadingScore =>
  followReading(text, language).update(heard);
