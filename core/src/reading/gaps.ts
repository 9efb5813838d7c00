// What a break in the reading costs, in the evidence that words earn (3 to 8 each). A cost never
// lowers the score. It decides whether the words after the break are reading or coincidence.

/** Each token between two neighbouring words: a filler, a repeat or a false start. */
const FILLER_COST = 1.5;
/** The most for carrying on at the same word, however much was said in between. */
const PAUSE_COST = 7;
/** Each word passed over in silence. Any word outweighs two of these. */
const SKIPPED_WORD_COST = 1.2;
/** The most for going straight on at a later word. Two words outweigh it, and one never does. */
const SKIP_COST = 9;
/** Each word in whose place something else was heard. */
const MISHEARD_WORD_COST = 2;
/** The most for other speech and then a later word. It takes a phrase, which chatter lacks. */
const JUMP_COST = 18;
const OPEN_COST = 0;

/** The cost of leaving out `words` of the passage and `tokens` of the transcript at one place. */
export function gapCost(words: number, tokens: number): number {
  if (words === 0) return Math.min(PAUSE_COST, tokens * FILLER_COST);
  if (tokens === 0) return Math.min(SKIP_COST, words * SKIPPED_WORD_COST);
  const cost =
    words > tokens
      ? tokens * MISHEARD_WORD_COST + (words - tokens) * SKIPPED_WORD_COST
      : words * MISHEARD_WORD_COST + (tokens - words) * FILLER_COST;
  return Math.min(JUMP_COST, OPEN_COST + cost);
}
