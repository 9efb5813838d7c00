import { tokenise, type Language, type QuizRequest } from '@lamplit/core';
import { keyOf, PAUSE_SIGN, withoutVowels } from './spelling';
import { vocabularyOf, type Vocabulary } from './vocabulary';

interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  index: number;
  text: string;
  key: string;
  /** A `name` is not listed as holy, but its capital says that it may be. */
  role: 'content' | 'function' | 'name' | 'holy';
}

/** A text, taken apart for asking about. */
export interface Reading extends QuizRequest {
  vocabulary: Vocabulary;
  words: Word[];
  /** Runs of words between pauses. */
  clauses: Word[][];
  /** The keys of all its words, in order. */
  keys: string;
  vowelled: boolean;
}

export const JOINER = /['’-]/;
const PAUSE = /[\n,.;:!?—–()“”«»„"،؛؟׃।॥，。；：！？、\u06D6-\u06DC]/;
const LONGEST_CLAUSE = 12;

const chineseWords = new Intl.Segmenter('zh', { granularity: 'word' });

/** Words as a child sees them: core counts each Chinese character as one. */
function spansOf({ text, language }: QuizRequest): Span[] {
  const starts =
    language === 'zh' && new Set(Array.from(chineseWords.segment(text), ({ index }) => index));
  const spans: Span[] = [];
  for (const token of tokenise(text)) {
    const last = spans.at(-1);
    const end = PAUSE_SIGN.test(token.text) ? token.end - 1 : token.end;
    if (last && starts && !starts.has(token.start)) last.end = end;
    else spans.push({ start: token.start, end });
  }
  return spans;
}

function wordsOf(request: QuizRequest, { holyName, functionWord }: Vocabulary): Word[] {
  const { text, language } = request;
  const masked = language === 'zh' && text.replace(holyName, (name) => '*'.repeat(name.length));
  // German gives every noun a capital.
  const capitalsMarkNames = language !== 'de' && /(?:^|\s)\p{Ll}/u.test(text);

  return spansOf(request).map(({ start, end }, index, spans) => {
    const written = text.slice(start, end);
    const key = keyOf(written, language);
    const pieces = JOINER.test(key) ? key.split(JOINER) : [];
    const isHoly = masked
      ? masked.slice(start, end).includes('*')
      : holyName.test(key) || pieces.some((piece) => holyName.test(piece));
    // "C’est" and "qu’il" are as forgettable as "est" and "il".
    const isFunction =
      functionWord.test(key) ||
      (pieces.length > 0 && pieces.every((piece) => piece.length < 3 || functionWord.test(piece)));
    const isName =
      capitalsMarkNames &&
      /\p{Lu}/u.test(written) &&
      /^,? $/.test(text.slice(spans[index - 1]?.end ?? start, start));
    const role = isHoly ? 'holy' : isName ? 'name' : isFunction ? 'function' : 'content';
    return { index, start, end, text: written, key, role };
  });
}

function clausesOf(text: string, words: Word[]): Word[][] {
  const clauses: Word[][] = [];
  for (const word of words) {
    const previous = words[word.index - 1];
    if (!previous || PAUSE.test(text.slice(previous.end, word.start))) clauses.push([]);
    clauses.at(-1)?.push(word);
  }
  return clauses.flatMap(halved);
}

function halved(clause: Word[]): Word[][] {
  if (clause.length <= LONGEST_CLAUSE) return [clause];
  const middle = Math.floor(clause.length / 2);
  return [...halved(clause.slice(0, middle)), ...halved(clause.slice(middle))];
}

export const keysOf = (words: Word[], language: Language): string =>
  words.map(({ key }) => key).join(language === 'zh' ? '' : ' ');

export const isRevered = ({ role }: Word): boolean => role === 'holy' || role === 'name';

/** The text from one offset to another, exactly as written but on one line. */
export const excerpt = ({ text }: Reading, start?: number, end?: number): string =>
  text.slice(start, end).replace(/\s+/g, ' ');

export function analyse(request: QuizRequest): Reading {
  const { text, language } = request;
  const vocabulary = vocabularyOf(language);
  const words = wordsOf(request, vocabulary);
  return {
    text,
    language,
    vocabulary,
    words,
    clauses: clausesOf(text, words),
    keys: keysOf(words, language),
    // Vowels make up some two fifths of a text that has them all.
    vowelled: withoutVowels(text).length < text.length * 0.75,
  };
}
