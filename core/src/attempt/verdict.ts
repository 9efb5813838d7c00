import { THRESHOLD_PCT, type Tolerance } from '../family';
import type { Language } from '../passage';

const MIN_SECONDS_PER_WORD = 0.25;

export interface Reading {
  matchedCount: number;
  wordCount: number;
  durationSec: number;
}

export interface Verdict {
  outcome: 'passed' | 'incomplete' | 'tooFast';
  /** Rounded down, so that a child never sees "75%" beside a fail at 75. */
  matchPct: number;
}

export function judgeReading(reading: Reading, language: Language, tolerance: Tolerance): Verdict {
  const matchPct = Math.floor((reading.matchedCount * 100) / Math.max(reading.wordCount, 1));
  if (matchPct < THRESHOLD_PCT[tolerance]) return { outcome: 'incomplete', matchPct };

  // These two are counted in syllables, which an honest reader says twice as fast as words.
  const words = language === 'zh' || language === 'vi' ? reading.wordCount / 2 : reading.wordCount;
  const tooFast = reading.durationSec < words * MIN_SECONDS_PER_WORD;
  return { outcome: tooFast ? 'tooFast' : 'passed', matchPct };
}
