import { tokenise } from '@lamplit/core';

export interface LaidWord {
  /** Its place among the passage's words, as the score counts them. */
  index: number;
  word: string;
  /** With the punctuation that belongs to it. */
  shown: string;
}

/** Marks at the end of a gap that open the next word. French sets its « off with a space. */
const OPENING = /(?:(?<=\s)«\s+\S*|(?<=\s)\S+|[“‘„「『《（(¿¡]+)$/;

/** Cuts a passage into lines of tappable words, without losing a mark. */
export function layOutWords(text: string): LaidWord[][] {
  const lines: LaidWord[][] = [];
  let previous: LaidWord | undefined;
  let from = 0;

  tokenise(text).forEach(({ text: word, start, end }, index) => {
    const gap = text.slice(from, start);
    const lineStart = gap.lastIndexOf('\n') + 1;
    const split = previous ? lineStart || (OPENING.exec(gap)?.index ?? gap.length) : 0;
    if (previous) previous.shown += gap.slice(0, split).trimEnd();
    if (!previous || lineStart > 0) lines.push([]);

    previous = { index, word, shown: gap.slice(split) + word };
    lines[lines.length - 1]?.push(previous);
    from = end;
  });
  if (previous) previous.shown += text.slice(from);
  return lines;
}
