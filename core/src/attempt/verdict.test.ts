import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { judgeReading, startStopwatch, THRESHOLD_PCT, TOLERANCES } from '..';

describe('judgeReading', () => {
  test('passes exactly when the share of words meets the threshold, and never shows more', () => {
    const counts = fc
      .integer({ min: 4, max: 200 })
      .chain((all) => fc.tuple(fc.nat(all), fc.constant(all)));
    fc.assert(
      fc.property(
        counts,
        fc.constantFrom(...TOLERANCES),
        ([matchedCount, wordCount], tolerance) => {
          const { outcome, matchPct } = judgeReading(
            { matchedCount, wordCount, durationSec: 600 },
            'en',
            tolerance,
          );
          const enough = matchedCount * 100 >= THRESHOLD_PCT[tolerance] * wordCount;
          expect(outcome).toBe(enough ? 'passed' : 'incomplete');
          expect(matchPct >= THRESHOLD_PCT[tolerance]).toBe(enough);
        },
      ),
      { numRuns: 2000 },
    );
  });

  test.each([
    ['en', 4.99, 'tooFast'],
    ['en', 5, 'passed'],
    ['zh', 2.5, 'passed'],
    ['vi', 2.5, 'passed'],
    ['vi', 2.4, 'tooFast'],
  ])('20 words of %s in %d s: %s', (language, durationSec, outcome) => {
    expect(
      judgeReading({ matchedCount: 20, wordCount: 20, durationSec }, language, 'normal').outcome,
    ).toBe(outcome);
  });
});

test('the stopwatch stops at the last new word, whatever is corrected or chattered later', () => {
  const stopwatch = startStopwatch(new Date(0));
  stopwatch.hear('the lamb', 1, new Date(500));
  stopwatch.hear('the lamb is lit', 3, new Date(900));
  stopwatch.hear('the lamp is lit', 4, new Date(30_000));
  stopwatch.hear('the lamp is lit um hello', 4, new Date(40_000));
  expect(stopwatch.seconds()).toBe(0.9);
});
