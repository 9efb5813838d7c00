import { gapCost } from './gaps';

/** Within this many words and tokens, a weaker link may still be the better one to follow. */
const NEARBY = 6;
/** Scores closer than this differ only by rounding, and then the nearer link is followed. */
const TIE = 1e-6;

/** A point in the transcript. */
export interface Moment {
  /** The number of tokens heard so far. */
  time: number;
  /** How many of them were neither fillers nor repeats. */
  talk: number;
}

/** The best way to arrive at word `start`: the link to follow, and the score with the gap paid. */
export interface Approach {
  previous: Link | undefined;
  start: number;
  score: number;
  /** The time since which tokens have matched the words up to here, with none left out. */
  since: number;
  /** The evidence gathered in that run. */
  run: number;
}

/** The words from `start` to just before `end` had been heard at this moment. */
export interface Link extends Approach, Moment {
  end: number;
}

/** Every chain begins here. */
export const OPENING: Link = {
  previous: undefined,
  start: 0,
  score: 0,
  since: 0,
  run: 0,
  end: 0,
  time: 0,
  talk: 0,
};

/** The links that end at one word, newest first. */
interface Pile {
  link: Link;
  strongest: Link;
  below: Pile | undefined;
}

function consider(best: Approach, link: Link, talk: number, share: number): void {
  const score = link.score - share * gapCost(best.start - link.end, talk - link.talk);
  if (score > best.score + TIE) {
    best.previous = link;
    best.score = score;
  }
}

/** Every link found so far, by the word that it ends at. */
export class Chains {
  private readonly piles: (Pile | undefined)[];

  constructor(wordCount: number) {
    this.piles = new Array<Pile | undefined>(wordCount + 1).fill(undefined);
    this.add(OPENING);
  }

  add(link: Link): void {
    const below = this.piles[link.end];
    const strongest = below && below.strongest.score > link.score ? below.strongest : link;
    this.piles[link.end] = { link, strongest, below };
  }

  /** Only a link of the latest token can be removed. */
  remove(link: Link): void {
    this.piles[link.end] = this.piles[link.end]?.below;
  }

  /** The best chain to go on from with word `start`, paying `share` of the cost of the gap. */
  approach(start: number, { time, talk }: Moment, share = 1): Approach {
    const { piles } = this;
    const best: Approach = { previous: undefined, start, score: -Infinity, since: time, run: 0 };
    for (let end = start; end >= 0; end--) {
      let pile = piles[end];
      if (!pile || pile.strongest.score <= best.score) continue;
      const { strongest } = pile;
      for (; pile && start - end <= NEARBY && time - pile.link.time <= NEARBY; pile = pile.below) {
        if (pile.link !== strongest) consider(best, pile.link, talk, share);
      }
      consider(best, strongest, talk, share);
    }
    const latest = piles[start]?.link;
    if (latest?.time === time) {
      best.since = latest.since;
      best.run = latest.run;
    }
    return best;
  }
}
