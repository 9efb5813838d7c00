import { DIFFICULTIES, type Faith, type Language } from '@lamplit/core';
import type { Library } from '../library';
import { buildShelf, passagesOf } from '../shelf';
import { canonFaults } from './canon-rules';
import { cellFaults } from './cell-rules';
import { coverageFaults } from './coverage-rules';
import { passageFaults } from './passage-rules';
import { readingFaults } from './reading-rules';
import { rowFaults } from './row-rules';

/** Holds one tradition in one language to every rule. `check` and the tests both run this. */
export async function checkShelf(library: Library, faith: Faith, language: Language) {
  const shelf = await buildShelf(library, faith, language);
  const cells = DIFFICULTIES.map((difficulty) => ({
    cell: { faith, language, difficulty },
    entries: shelf.entries.filter(({ selection }) => selection.level === difficulty),
  }));
  return {
    counts: cells.map(({ entries }) => passagesOf(entries).length),
    faults: [
      ...rowFaults(shelf, library),
      ...coverageFaults(shelf, await buildShelf(library, faith, 'en')),
      ...canonFaults(shelf, library),
      ...passagesOf(shelf.entries).flatMap(passageFaults),
      ...cells.flatMap(({ cell, entries }) => cellFaults(cell, entries)),
      ...readingFaults(cells.map(({ entries }) => passagesOf(entries))),
    ],
  };
}
