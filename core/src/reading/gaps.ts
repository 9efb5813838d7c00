// What a break in the reading costs, in the evidence that clear words earn (3 to 8 each). A cost
// never lowers the score. It decides whether the words after the break are reading or coincidence.

/** One stray token between two neighbouring words. Any word outweighs it. */
const INTERRUPTION_COST = 2.8;
/** Each doubling of the stray tokens, since twice the talk holds twice the coincidences. */
const DOUBLING_COST = 2;
/** Each word passed over in silence. Any word outweighs two of these. */
const SKIPPED_WORD_COST = 1.4;
/** Each word in whose place something else was heard. */
const MISHEARD_WORD_COST = 5;
/** The most for going on at a later word, however far on. It takes two words to outweigh it. */
const JUMP_COST = 9;

/** The cost of leaving out `words` of the passage at a place where `strays` tokens were heard. */
export function gapCost(words: number, strays: number): number {
  if (strays === 0) return Math.min(JUMP_COST, words * SKIPPED_WORD_COST);
  const pause = INTERRUPTION_COST + DOUBLING_COST * Math.log2(strays);
  if (words === 0) return pause;
  const wordByWord =
    words > strays
      ? strays * MISHEARD_WORD_COST + (words - strays) * SKIPPED_WORD_COST
      : words * MISHEARD_WORD_COST + (strays - words) * INTERRUPTION_COST;
  return Math.min(pause + JUMP_COST, wordByWord);
}
