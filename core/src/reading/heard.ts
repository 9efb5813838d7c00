import { WORD_PATTERN } from './tokenise';

/** Android writes a word that it finds rude as its first letter and asterisks. */
const MASKED = '\\p{L}\\*{2,}\\p{L}*';
const TOKEN = new RegExp(`${MASKED}|${WORD_PATTERN}`, 'gu');
/** The pattern looks at most this many code units past a token to decide that it has ended. */
const LOOKAHEAD = 4;

/** How a transcript differs from the one before: its first `kept` tokens stand, then come `added`. */
export interface Revision {
  kept: number;
  added: string[];
}

/** Splits each new version of a transcript into tokens, reading only the part that changed. */
export function trackRevisions(): (heard: string) => Revision {
  const tokens: string[] = [];
  const ends: number[] = [];
  let previous = '';

  function countSettled(heard: string): number {
    let count = tokens.length;
    for (let step = 1; count > 0; step *= 2) {
      const reach = ends[count - 1]! + LOOKAHEAD;
      if (reach <= previous.length && heard.slice(0, reach) === previous.slice(0, reach)) break;
      count = Math.max(0, count - step);
    }
    return count;
  }

  return (heard) => {
    let count = countSettled(heard);
    let kept = count;
    TOKEN.lastIndex = count > 0 ? ends[count - 1]! : 0;
    for (let match = TOKEN.exec(heard); match; match = TOKEN.exec(heard)) {
      if (kept === count && tokens[count] === match[0]) kept++;
      tokens[count] = match[0];
      ends[count++] = TOKEN.lastIndex;
    }
    tokens.length = ends.length = count;
    previous = heard;
    return { kept, added: tokens.slice(kept) };
  };
}
