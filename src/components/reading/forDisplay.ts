import type { Passage } from '@lamplit/core';

const OPEN_TANWIN: Record<string, string> = {
  '\u0657': '\u08F0',
  '\u065E': '\u08F1',
  '\u0656': '\u08F2',
};

/**
 * The quoted Quran is encoded for its publisher's font, which draws the three open tanwin at the
 * code points of other vowels. Any other font needs Unicode's own, or it shows the wrong vowel.
 */
export function forDisplay(
  text: string,
  { language, kind }: Pick<Passage, 'language' | 'kind'>,
): string {
  if (language !== 'ar' || kind !== 'quotation') return text;
  return text.replace(/[\u0656\u0657\u065E]/g, (mark) => OPEN_TANWIN[mark] ?? mark);
}
