import { scoreReading, THRESHOLD_PCT, tokenise, type Passage } from '@lamplit/core';

const MAX_CONFUSED_SHARE = 0.005;
const CLEAR_FAIL_PCT = THRESHOLD_PCT.lenient - 20;

const score = (shown: Passage, read: Passage) =>
  scoreReading(shown.text, shown.language, read.text).matchPct;

function wordPairs({ text }: Passage): string[] {
  const words = tokenise(text.toLowerCase().replace(/\p{M}/gu, ''));
  return words.map((word, index) => `${words[index - 1]?.text} ${word.text}`);
}

/**
 * Scoring every pair takes over a minute, so a passage meets the others most alike first, until
 * one clearly fails. Level 1 meets them all, since a few chance words can pass it.
 */
function confusions(cell: Passage[]): string[] {
  const paired = cell.map((passage) => {
    const pairs = wordPairs(passage);
    return { passage, pairs, held: new Set(pairs) };
  });
  return paired.flatMap(({ passage: shown, pairs }) => {
    const others = paired
      .filter(({ passage }) => passage !== shown)
      .map(({ passage, held }) => ({
        passage,
        shared: pairs.filter((pair) => held.has(pair)).length,
      }))
      .sort((a, b) => b.shared - a.shared);
    const found: string[] = [];
    for (const { passage: read } of others) {
      const matchPct = score(shown, read);
      if (matchPct < CLEAR_FAIL_PCT && shown.difficulty > 1) break;
      if (matchPct >= THRESHOLD_PCT.lenient) {
        found.push(`${shown.id}: passes on lenient when ${read.id} is read in its place`);
      }
    }
    return found;
  });
}

/** A perfect reading must score 100, and reading another passage of the cell must hardly ever pass. */
export function readingFaults(cells: Passage[][]): string[] {
  const imperfect = cells
    .flat()
    .filter((passage) => score(passage, passage) < 100)
    .map(({ id }) => `${id}: a perfect reading scores under 100`);
  const pairs = cells.reduce((sum, { length }) => sum + length * (length - 1), 0);
  const confused = cells.flatMap(confusions);
  return confused.length < pairs * MAX_CONFUSED_SHARE ? imperfect : [...imperfect, ...confused];
}
