/** A word of a passage: `text.slice(start, end)`, without the punctuation around it. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

const HAN = '\\u3007\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{323AF}';
/** Each of these is a word by itself. */
const LOGOGRAMS = `${HAN}ੴ`;
/** ﷺ and ﷻ are letters to Unicode, but a reader may say them in any language or pass over them. */
const HONORIFICS = '\\uFDFA\\uFDFB';
/** Uthmani script seats a few marks on a thin space in the middle of a word. */
const MARKS = '(?:[\\u2009\\u200A\\u2060\\u200C\\u200D]{0,2}\\p{M})*';
const LETTER = `(?![${LOGOGRAMS}${HONORIFICS}])[\\p{L}\\p{Nd}]${MARKS}`;
/** A digit and the separator after it, as in 144,000, 144 000 and 3.5. */
const DIGIT_GROUP = '\\p{Nd}(?:[.,٫٬](?=\\p{Nd})|[\\u00A0\\u202F](?=\\d{3})| (?=000))';
/** A geresh belongs to its word, and keyboards type it and the gershayim as quotation marks. */
const HEBREW_ABBREVIATION = `[א-ת]\\p{M}*׳|ה['’]|[א-ת]["״](?=[א-ת])`;
const PIECE = `(?:${DIGIT_GROUP}|${HEBREW_ABBREVIATION}|${LETTER})+`;
/** Apostrophes, the soft hyphen and the zero-width joiners. */
const JOINERS = "'’‘\\u00AD\\u200C\\u200D";
/** Nobody reads out ॥੧॥, ۝١ or ﴿١﴾. */
const VERSE_NUMBER = '[॥۝﴿] ?\\p{Nd}+(?= ?[॥﴾])|۝\\p{Nd}+';

/** The maqaf is not among these: the words that it links are separate words. */
export const HYPHENS = '\\u2010\\u2011\\-';

export const WORD_PATTERN = `[${LOGOGRAMS}]|${PIECE}(?:[${JOINERS}${HYPHENS}]${PIECE})*`;

const WORD = new RegExp(`(${VERSE_NUMBER})|${WORD_PATTERN}`, 'gu');
const HAS_HAN = new RegExp(`[${HAN}]`, 'u');

const characters = ({ text, start }: Word): Word[] =>
  Array.from(text.matchAll(/[\p{L}\p{Nd}]\p{M}*/gu), (match) => ({
    text: match[0],
    start: start + match.index,
    end: start + match.index + match[0].length,
  }));

/** What is heard as a whole. It is one word, except that in Chinese each digit of a number is one. */
export interface Term {
  text: string;
  words: Word[];
}

export function findTerms(text: string): Term[] {
  const isChinese = HAS_HAN.test(text);
  const terms: Term[] = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    if (match[1]) continue;
    const word = { text: match[0], start: match.index, end: WORD.lastIndex };
    const words = isChinese && /\p{Nd}/u.test(word.text) ? characters(word) : [word];
    terms.push({ text: word.text, words });
  }
  return terms;
}

export const tokenise = (text: string): Word[] => findTerms(text).flatMap((term) => term.words);

export const countWords = (text: string): number => tokenise(text).length;
