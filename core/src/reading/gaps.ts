// What a break in the reading costs, in the evidence that clear words earn (3 to 8 each). A cost
// never lowers the score. It decides whether the words after the break are reading or coincidence.

/** One stray token between two neighbouring words. Any word outweighs it. */
const INTERRUPTION_COST = 2.8;
/** Each doubling of the stray tokens, since twice the talk holds twice the coincidences. */
const DOUBLING_COST = 2.5;
/** Each word passed over in silence. Any word outweighs two of these. */
const SKIPPED_WORD_COST = 1.4;
/** Added when the stray tokens stand in the place of words, as they do when words are misheard. */
const MISHEARING_COST = 1;
/** Each word or token by which the two differ in number, which makes mishearing less likely. */
const DRIFT_COST = 1.4;
/** The most for going on at a later word, however far on. It takes two words to outweigh it. */
const JUMP_COST = 9;

/** The cost of leaving out `words` of the passage at a place where `strays` tokens were heard. */
export function gapCost(words: number, strays: number): number {
  if (strays === 0) return Math.min(JUMP_COST, words * SKIPPED_WORD_COST);
  const pause = INTERRUPTION_COST + DOUBLING_COST * Math.log2(strays);
  if (words === 0) return pause;
  return pause + Math.min(JUMP_COST, MISHEARING_COST + DRIFT_COST * Math.abs(words - strays));
}
