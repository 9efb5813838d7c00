import { z } from 'zod';

const DIGIT = /\p{Nd}/u;
// Joiners (U+200C, U+200D) are left alone: they spell words in Indic scripts and build emoji.
const INVISIBLE = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const UNSTORABLE = /[^\P{Cc}\n]|\p{Cs}/u;

/** Unicode lays out every script's digits as a run from 0 to 9, so position gives the value. */
function digitValue(digit: string): number {
  const point = digit.codePointAt(0) ?? 0;
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (point - zero) % 10;
}

export const toAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, (digit) => String(digitValue(digit)));

/** One line as a person meant it, whatever came along with a paste. */
export const tidyLine = (text: string): string =>
  text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');

export const tidyLines = (text: string): string =>
  text
    .split(/[\r\n\u0085\u2028\u2029]+/)
    .map(tidyLine)
    .filter(Boolean)
    .join('\n');

export const tidyDigits = (text: string): string => toAsciiDigits(tidyLine(text)).replace(/ /g, '');

/**
 * Typed text, tidied. Every input schema reports a cause such as `tooLong` in place of a sentence,
 * so that the app and the server can each word it for their own reader.
 */
export const typed = (tidy: (text: string) => string = tidyLine) =>
  z
    .string('required')
    .overwrite(tidy)
    .refine((text) => !UNSTORABLE.test(text), { error: 'badCharacter', abort: true });

export const requiredLine = (max: number) => typed().min(1, 'required').max(max, 'tooLong');
