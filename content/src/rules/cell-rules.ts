import { cellKey, type Cell, type Faith, type Language } from '@lamplit/core';
import { passagesOf, type Entry } from '../shelf';

const ORIGINAL_LANGUAGES: Partial<Record<Faith, Language>> = {
  muslim: 'ar',
  jewish: 'he',
  sikh: 'pa',
};

export const isOriginal = ({ faith, language }: Omit<Cell, 'difficulty'>): boolean =>
  ORIGINAL_LANGUAGES[faith] === language;

function count(cell: Cell, entries: Entry[]): string[] {
  const needed = cell.language === 'en' || isOriginal(cell) ? 30 : 20;
  const { length } = passagesOf(entries);
  return length < needed ? [`${cellKey(cell)}: has ${length} passages, and needs ${needed}`] : [];
}

function overlaps(entries: Entry[]): string[] {
  const owners = new Map<string, string>();
  return entries.flatMap(({ passage, lines }) => {
    if (!passage) return [];
    const claim = (key: string, what: string) => {
      const owner = owners.get(key);
      owners.set(key, passage.id);
      return owner ? [`${passage.id}: shares ${what} with ${owner}`] : [];
    };
    const letters = passage.text.toLowerCase().replace(/[\p{P}\s]/gu, '');
    return [
      ...lines.flatMap(({ verse }) => claim(verse.key, verse.key)),
      ...claim(letters, 'its whole text'),
    ];
  });
}

/** What is wrong with the passages of one cell, taken together. */
export const cellFaults = (cell: Cell, entries: Entry[]): string[] => [
  ...count(cell, entries),
  ...overlaps(entries),
];
