import type { Language } from '@lamplit/core';

/** Each opening mark, and the mark that closes it. */
type Pairs = Record<string, string>;

const PAIRS: Pairs = { '“': '”', '‘': '’', '«': '»', '„': '“', '「': '」', '"': '"', '(': ')' };
const GERMAN_PAIRS: Pairs = { '„': '“', '‚': '‘', '»': '«', '"': '"', '(': ')' };

/** The word endings that can take an apostrophe: "ducks’", "un po’". */
const BEFORE_APOSTROPHE: Partial<Record<Language, RegExp>> = { en: /s/, it: /[aeio]/ };

const LETTER = /[\p{L}\p{M}]/u;

interface Opening {
  closer: string;
  at: number;
}

/** Apostrophes, and the mark inside a Hebrew abbreviation, only look like quotation marks. */
function isSpelling(text: string, at: number, language: Language, awaited?: string): boolean {
  const mark = text.charAt(at);
  if (mark !== '’' && mark !== '"') return false;
  const [before, after] = [text.charAt(at - 1), text.charAt(at + 1)];
  if (/[\p{sc=Han}\p{sc=Hangul}]/u.test(before + after)) return false;
  if (mark === '"') return LETTER.test(before) && LETTER.test(after);
  if (LETTER.test(after)) return true;
  // Inside single marks, "ducks’" is a possessive only if a later mark is left to close them.
  return (
    !!BEFORE_APOSTROPHE[language]?.test(before) &&
    (awaited !== mark || /^[^‘]*’(?!\p{L})/u.test(text.slice(at + 1)))
  );
}

/**
 * Mends the quotation marks of text that was cut out of a longer speech. Speech that the text
 * itself introduces is closed at the end; any other mark without a partner is dropped.
 */
export function balanceQuotationMarks(text: string, language: Language): string {
  const pairs = language === 'de' ? GERMAN_PAIRS : PAIRS;
  const closers = Object.values(pairs);
  const open: Opening[] = [];
  const strays: number[] = [];

  for (const { 0: mark, index: at } of text.matchAll(/[“”‘’«»„‚「」"()]/g)) {
    const awaited = open.at(-1)?.closer;
    if (isSpelling(text, at, language, awaited)) continue;
    // A straight mark shows which way it faces only by the space beside it.
    const isSpaced = (side: number) => mark === '"' && text.charAt(at + side).trim() === '';
    const closer = isSpaced(1) ? undefined : pairs[mark];
    if (mark === awaited && !isSpaced(-1)) open.pop();
    // A long speech opens again at each paragraph, without having closed.
    else if (closer && closer !== awaited) open.push({ closer, at });
    else if (closer || closers.includes(mark)) strays.push(at);
  }

  let ending = '';
  for (const { closer, at } of open.toReversed()) {
    // French sets a space inside its marks, so the closer copies the opener's.
    const gap = text[at + 1] === ' ' ? ' ' : '';
    if (/[,:，：،]\s+$|[，：]$/.test(text.slice(0, at))) ending += gap + closer;
    else strays.push(at);
  }
  if (strays.length === 0) return text + ending;

  const kept = text.split('').filter((_, at) => !strays.includes(at));
  return kept.join('').replace(/^ +| +$| (?=[ .,])/gm, '') + ending;
}
