import type { Reference, Verse } from './reference';
import { QURAN } from './sources/books';

export const BASMALA: Verse = { key: 'Q1 1:1', work: 'Q1', chapter: 1, number: 1 };

/** It stands before every surah but the ninth, and in the first it is an ayah itself. */
export function followsBasmala({ work, verses: [first] }: Reference): boolean {
  return QURAN.test(work) && work !== 'Q1' && work !== 'Q9' && first?.number === 1;
}
