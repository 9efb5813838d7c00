import { gapCost } from './gaps';

/** Within this many words and tokens, a weaker link may still be the better one to follow. */
const NEARBY = 6;

/** The best way to arrive at a word: the link to follow, and the score with the gap paid for. */
export interface Approach {
  previous: Link | undefined;
  start: number;
  score: number;
}

/** Words `start` to `end` (exclusive) were heard, after the chain of links that `previous` begins. */
export interface Link extends Approach {
  end: number;
  /** How many tokens had been heard when the link ended. */
  time: number;
}

/** The links that end at one word, newest first. */
interface Pile {
  link: Link;
  strongest: Link;
  below: Pile | undefined;
}

export const OPENING: Link = { previous: undefined, start: 0, score: 0, end: 0, time: 0 };

/** Every link found so far, by the word it ends at. Links are removed in reverse order. */
export function createChains(wordCount: number) {
  const piles = new Array<Pile | undefined>(wordCount + 1).fill(undefined);

  function add(link: Link): void {
    const below = piles[link.end];
    const strongest = below && below.strongest.score > link.score ? below.strongest : link;
    piles[link.end] = { link, strongest, below };
  }

  function remove(link: Link): void {
    piles[link.end] = piles[link.end]?.below;
  }

  /** The best chain to follow with word `start` at `time`, paying `share` of the gap's cost. */
  function approach(start: number, time: number, share = 1): Approach {
    const best: Approach = { previous: undefined, start, score: -Infinity };
    const consider = (link: Link) => {
      const score = link.score - share * gapCost(start - link.end, time - link.time);
      if (score <= best.score + 1e-9) return;
      best.previous = link;
      best.score = score;
    };
    for (let end = start; end >= 0; end--) {
      let pile = piles[end];
      if (!pile || pile.strongest.score <= best.score) continue;
      const { strongest } = pile;
      for (; pile && start - end <= NEARBY && time - pile.link.time <= NEARBY; pile = pile.below) {
        if (pile.link !== strongest) consider(pile.link);
      }
      consider(strongest);
    }
    return best;
  }

  add(OPENING);
  return { add, remove, approach };
}
