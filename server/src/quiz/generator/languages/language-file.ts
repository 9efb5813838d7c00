/** In the order in which they are asked: those that show more of the text come later. */
// prettier-ignore
export const KINDS = ['word', 'otherWord', 'firstWord', 'lastWord', 'first', 'next', 'missing'] as const;
export type Kind = (typeof KINDS)[number];

/** What the quiz knows of a language. Lists are parted by spaces, with vowels where it has them. */
export interface LanguageFile {
  prompts: Record<Kind, string>;
  /** Wrong options: words that any tradition's passage might hold, of many lengths and forms. */
  words: string;
  /** Wrong options in place of `words` for Gurbani, whose spelling differs from today's. */
  gurbaniWords?: string;
  /** Words that a child would not remember reading. */
  functionWords: string;
  /** Names and titles that any of the traditions reveres. A closing * stands for any ending. */
  holyNames: string;
  /** A pattern for the particles that are written onto the front of a word. */
  prefixes?: string;
}
