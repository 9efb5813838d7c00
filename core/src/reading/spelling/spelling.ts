/** What one language's spelling says about its sounds. */
export interface Spelling {
  /** The ways a lower-case word can be said, each with the differences that nobody hears removed. */
  fold(word: string): string[];
  /** Groups of folded letters that are easily heard for one another, with spaces between groups. */
  alike: string;
  /** Folded letters that are easily lost or added, in speech or in spelling. */
  faint: string;
  /** Words are single syllables, so one changed sound is usually another word. */
  syllabic?: boolean;
}

export type Rules = readonly (readonly [pattern: RegExp, replacement: string])[];

/** Applies the rules in order, each to the result of the one before. */
export const rewrite = (word: string, rules: Rules): string =>
  rules.reduce((text, rule) => text.replace(rule[0], rule[1]), word);

/** Reads a table written as `key:value,value key:value`. */
export const table = (entries: string): ReadonlyMap<string, string[]> =>
  new Map(
    entries
      .trim()
      .split(/\s+/)
      .map((entry) => {
        const [key = '', values = ''] = entry.split(':');
        return [key, values.split(',')];
      }),
  );

/** Makes a function that swaps single letters, from a table of `letters:replacement` entries. */
export function swapper(entries: string): (word: string) => string {
  const swaps = new Map<string, string>();
  for (const [letters, [replacement = '']] of table(entries)) {
    for (const letter of letters) swaps.set(letter, replacement);
  }
  return (word) => Array.from(word, (letter) => swaps.get(letter) ?? letter).join('');
}

export const DOUBLED_LETTER = [/(.)\1+/g, '$1'] as const;

/** Drops accents, points and punctuation. Not for scripts whose marks are letters. */
export const bareLetters = (word: string): string =>
  word.normalize('NFD').replace(/[^\p{Ll}\p{Lo}]/gu, '');
