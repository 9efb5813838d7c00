import { candidateWords } from './candidates';
import { createChains, OPENING, type Approach, type Link } from './chains';
import { hearToken, type Listener, type Progress } from './letters';
import type { Lexicon } from './lexicon';

/** Stopping short costs this share of a gap: enough to keep a last word that follows a stumble. */
const ENDING_SHARE = 0.5;
/** This many words in a row show that the child has gone back to read them again. */
const REREAD_WORDS = 3;
/** The most links, and half-heard words, kept for one token. It bounds time and memory. */
const BEAM = 16;

/** A word that a token left unfinished, with the way to its first letter. */
interface Split {
  approach: Approach;
  progress: Progress;
}

/** What is known after a token. It depends on no later token, so a revision only drops steps. */
interface Step {
  links: Link[];
  splits: Split[];
  /** The end of the best chain so far. */
  leader: Link;
  /** The latest link that is certainly the child reading, for the first time or again. */
  voice: Link;
}

function strongest<T>(items: T[], score: (item: T) => number): T[] {
  return items.length > BEAM ? items.sort((a, b) => score(b) - score(a)).slice(0, BEAM) : items;
}
const linkScore = (link: Link) => link.score;
const splitScore = ({ approach, progress }: Split) => approach.score + progress.evidence;

function endsRun(link: Link): boolean {
  let first = link;
  while (link.end - first.start < REREAD_WORDS) {
    const { previous } = first;
    if (previous?.end !== first.start || previous.time !== first.time - 1) return false;
    first = previous;
  }
  return true;
}

/** Aligns a transcript with a passage one token at a time, and can take tokens back. */
export function createAlignment(lexicon: Lexicon) {
  const { words } = lexicon;
  const chains = createChains(words.length);
  const steps: Step[] = [{ links: [], splits: [], leader: OPENING, voice: OPENING }];

  function explore(token: string, before: Step, time: number) {
    const links: Link[] = [];
    const splits: Split[] = [];
    let start = 0;
    // Most candidates fail on their letters, so the way to them is found only when one does not.
    let approach: Approach | undefined;
    const listener: Listener = {
      finished(end, evidence) {
        approach ??= chains.approach(start, time);
        const score = approach.score + evidence;
        const link = {
          previous: approach.previous,
          start: approach.start,
          score,
          end,
          time: time + 1,
        };
        const rival = links.findIndex((other) => other.end === end);
        if (rival < 0) links.push(link);
        else if (score > links[rival]!.score) links[rival] = link;
      },
      unfinished(progress) {
        approach ??= chains.approach(start, time);
        splits.push({ approach, progress });
      },
    };
    const sounds = lexicon.soundsOfToken(token);
    const hear = (progress: Progress) => {
      for (let i = 0; i < sounds.length; i++) hearToken(words, progress, sounds[i]!, listener);
    };

    for (const split of before.splits) {
      approach = split.approach;
      hear(split.progress);
    }
    for (start of candidateWords(lexicon, sounds, before.leader, before.links, time)) {
      approach = undefined;
      for (const sound of words[start]!)
        hear({ word: start, sound, costs: sound.unheard, evidence: 0 });
    }
    return { links: strongest(links, linkScore), splits: strongest(splits, splitScore) };
  }

  return {
    push(token: string): void {
      const time = steps.length - 1;
      const before = steps[time]!;
      const { links, splits } = explore(token, before, time);
      let { leader, voice } = before;
      for (const link of links) {
        chains.add(link);
        if (link.score > leader.score) leader = link;
        if ((voice.time <= time || link.score > voice.score) && endsRun(link)) voice = link;
      }
      steps.push({ links, splits, leader, voice: leader === before.leader ? voice : leader });
    },

    /** Forgets all but the first `count` tokens. */
    rewind(count: number): void {
      while (steps.length - 1 > count) steps.pop()!.links.forEach(chains.remove);
    },

    /** The last link of the best chain if the reading ends here, and the word that comes next. */
    conclude(): { last: Link; position: number } {
      const time = steps.length - 1;
      const last = chains.approach(words.length, time, ENDING_SHARE).previous ?? OPENING;
      const { voice } = steps[time]!;
      return { last, position: voice.time > last.time ? voice.end : last.end };
    },
  };
}
