import type { Link } from './chains';

/** The evidence of about three words in a row shows where the child is, even on going back. */
const SURE_RUN = 14;
/** A run explains its tokens better than another run does when it leads by a clear word. */
const CLEAR_LEAD = 4;

type Steps = readonly { links: readonly Link[] }[];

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

/**
 * Scripture repeats its phrases, so a line that is read again also matches bits of the lines after
 * it. This takes such echoes off the end of a chain, and returns its new last link.
 */
export function dropEchoes(last: Link, steps: Steps): Link {
  let kept = last;
  while (kept.previous) {
    let beforeRun = kept.previous;
    while (beforeRun.previous && beforeRun.time > kept.since) beforeRun = beforeRun.previous;
    if (!isEcho(kept, beforeRun.end, steps)) break;
    kept = beforeRun;
  }
  return kept;
}
