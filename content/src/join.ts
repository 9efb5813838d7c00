import type { Language } from '@lamplit/core';
import { balanceQuotationMarks } from './quotation-marks';

const FULL_STOPS: Partial<Record<Language, string>> = { zh: '。', hi: '।', pa: '।' };

const CLOSERS = '[ ”’“‘»«」")]*';
const FINISHED = new RegExp(`[.!?…。！？؟।॥׃]${CLOSERS}$`);
const PAUSED = new RegExp(` ?[,;:，；：、،؛—–]+(${CLOSERS})$`);

function stopFor(text: string, language: Language): string {
  if (/¿[^?]*$/.test(text)) return '?';
  if (/¡[^!]*$/.test(text)) return '!';
  return FULL_STOPS[language] ?? '.';
}

function finish(text: string, language: Language): string {
  if (FINISHED.test(text)) return text;
  const stop = stopFor(text, language);
  return PAUSED.test(text) ? text.replace(PAUSED, `${stop}$1`) : text + stop;
}

export const joinParts = (parts: string[], language: Language): string =>
  parts.join(language === 'zh' ? '' : ' ');

/** Verses, one to a line, tidied so that they stand alone. No word changes. */
export function joinVerses(
  verses: string[],
  language: Language,
  { untouched = false } = {},
): string {
  const text = verses.join('\n');
  if (untouched) return text;
  const opened = text.replace(/\p{L}/u, (letter) => letter.toLocaleUpperCase(language));
  return balanceQuotationMarks(finish(opened, language), language);
}
