import { scoreReading, THRESHOLD_PCT, tokenise, type Passage } from '@lamplit/core';

const MAX_CONFUSED_SHARE = 0.005;
/** A score this far from passing shows that passages with fewer words in common cannot pass. */
const CLEAR_FAIL_PCT = THRESHOLD_PCT.lenient - 20;

const score = (shown: Passage, read: Passage) =>
  scoreReading(shown.text, shown.language, read.text).matchPct;

/** Scoring every pair takes minutes, so each passage meets the others, most alike first. */
function confusions(cell: Passage[]): string[] {
  const worded = cell.map((passage) => {
    const words = tokenise(passage.text.toLowerCase()).map(({ text }) => text);
    return { passage, words, held: new Set(words) };
  });
  return worded.flatMap(({ passage: shown, words }) => {
    const others = worded
      .filter(({ passage }) => passage !== shown)
      .map(({ passage, held }) => ({ passage, shared: words.filter((w) => held.has(w)).length }))
      .sort((a, b) => b.shared - a.shared);
    const found: string[] = [];
    for (const { passage: read } of others) {
      const matchPct = score(shown, read);
      if (matchPct < CLEAR_FAIL_PCT) break;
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
