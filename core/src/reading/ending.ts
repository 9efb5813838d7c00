import type { Link } from './chains';

/** The evidence of about three words in a row shows where the child is, even on going back. */
const SURE_RUN = 14;
/** A run explains its tokens better than another run does when it leads by a clear word. */
const CLEAR_LEAD = 4;
/** This many stray tokens around the last words show that the child has turned to other talk. */
const TALK_TOKENS = 6;
/** What a few words scattered through such talk can add to a chain by chance. */
const CHANCE_GAIN = 12;

type Steps = readonly { talk: number; links: readonly Link[] }[];

export const endsSureRun = (link: Link): boolean => link.run >= SURE_RUN;

/** Whether the tokens of `link`'s run are part of a longer run through the words before `read`. */
function isEcho(link: Link, read: number, steps: Steps): boolean {
  const covers = (other: Link) =>
    other.end <= read &&
    other.since <= link.since &&
    other.run >= link.run + CLEAR_LEAD &&
    endsSureRun(other);
  return steps.slice(link.time, link.time + 2).some((step) => step.links.some(covers));
}

/** Scripture repeats its phrases, so a line read again also matches bits of the lines after it. */
function dropEchoes(last: Link, steps: Steps): Link {
  let kept = last;
  while (kept.previous) {
    let beforeRun = kept.previous;
    while (beforeRun.previous && beforeRun.time > kept.since) beforeRun = beforeRun.previous;
    if (!isEcho(kept, beforeRun.end, steps)) break;
    kept = beforeRun;
  }
  return kept;
}

/** Goes back to the earliest break after which there was much talk and little gain. */
function dropCoincidences(last: Link, talk: number): Link {
  let kept = last;
  let matches = 0;
  for (let link = last; link.previous && !endsSureRun(link); link = link.previous) {
    const { previous } = link;
    if (last.score - previous.score >= CHANCE_GAIN) break;
    const isBreak = link.talk - previous.talk > 1 || link.start > previous.end;
    matches++;
    if (isBreak && talk - previous.talk - matches >= TALK_TOKENS) kept = previous;
  }
  return kept;
}

/**
 * Words inside a chain are vouched for by the reading on both sides of them, but its last words are
 * not. This takes off those that were probably not read, and returns the new last link.
 */
export function trimEnding(last: Link, steps: Steps, wordCount: number): Link {
  const kept = dropEchoes(last, steps);
  const { talk } = steps.at(-1)!;
  // Chance seldom lands on the very last word, just after the one before it or as the voice stops.
  const isFinish =
    kept.end === wordCount && (kept.talk === talk || kept.start === kept.previous?.end);
  return isFinish ? kept : dropCoincidences(kept, talk);
}
