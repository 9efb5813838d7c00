/** A word of a passage: `text.slice(start, end)`, without the punctuation around it. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

const HAN = '\\u3007\\u3400-\\u9FFF\\uF900-\\uFAFF';
const LETTER = `(?:(?![${HAN}])[\\p{L}\\p{N}]\\p{M}*)`;
const WORD = new RegExp(`[${HAN}]|${LETTER}+(?:['’\\u200C\\u200D]${LETTER}+)*`, 'gu');

export const tokenise = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));

export const countWords = (text: string): number => tokenise(text).length;
