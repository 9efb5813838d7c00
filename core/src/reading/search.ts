import type { Approach, Chains, Link, Moment } from './chains';
import { exactEvidence, hearToken, type Listener, type Progress } from './letters';
import type { Lexicon } from './lexicon';
import type { Sound } from './sounds';

/** The most links, and the most half-heard words, kept for a token. It bounds time and memory. */
const BEAM = 16;

/** A word that a token left unfinished, with the way to its first letter. */
interface Split {
  approach: Approach;
  progress: Progress;
  score: number;
}

export interface Findings {
  links: readonly Link[];
  splits: readonly Split[];
}

const NONE: readonly never[] = [];
const byScore = (a: { score: number }, b: { score: number }) => b.score - a.score;
const strongest = <T extends { score: number }>(items: T[]): readonly T[] =>
  items.length === 0 ? NONE : items.sort(byScore).slice(0, BEAM);

/** Tries one token at places in the passage, and gathers what fits. */
export class TokenSearch implements Listener {
  private readonly links: Link[] = [];
  private readonly splits: Split[] = [];
  private start = 0;
  /** Most places fail on their letters, so the way to one is found only when it does not. */
  private approach: Approach | undefined = undefined;

  constructor(
    private readonly words: Lexicon['words'],
    private readonly chains: Chains,
    private readonly sounds: readonly Sound[],
    private readonly before: Moment,
    private readonly after: Moment,
  ) {}

  begin(word: number, exactOnly: boolean): void {
    this.start = word;
    this.approach = undefined;
    const ways = this.words[word]!;
    const exact = exactEvidence(ways, this.sounds);
    if (exact > 0) return this.finished(word + 1, exact);
    if (exactOnly) return;
    for (let i = 0; i < ways.length; i++) {
      const sound = ways[i]!;
      this.hear({ word, sound, costs: sound.unheard, evidence: 0 });
    }
  }

  resume({ approach, progress }: Split): void {
    this.approach = approach;
    this.hear(progress);
  }

  finished(end: number, evidence: number): void {
    const { previous, start, score, since, run } = this.findApproach();
    const { time, talk } = this.after;
    const { links } = this;
    let slot = 0;
    while (slot < links.length && links[slot]!.end !== end) slot++;
    if (slot === links.length || score + evidence > links[slot]!.score) {
      links[slot] = {
        previous,
        start,
        score: score + evidence,
        since,
        run: run + evidence,
        end,
        time,
        talk,
      };
    }
  }

  unfinished(progress: Progress): void {
    const approach = this.findApproach();
    this.splits.push({ approach, progress, score: approach.score + progress.evidence });
  }

  /** Each list has its strongest first. */
  findings(): Findings {
    return { links: strongest(this.links), splits: strongest(this.splits) };
  }

  private hear(progress: Progress): void {
    hearToken(this.words, progress, this.sounds, this);
  }

  private findApproach(): Approach {
    return (this.approach ??= this.chains.approach(this.start, this.before));
  }
}
