import { FAITHS } from '@lamplit/core';
import type { Edition } from '../editions';
import type { Row } from '../files';
import type { Library } from '../library';
import { TITLE, WORK } from '../names';
import { isCitedByPart } from '../reference';
import type { Shelf } from '../shelf';

function strays(rows: Row[], used: Set<string>): string[] {
  const seen = new Set<string>();
  return rows.flatMap(({ key, place }) => {
    if (seen.has(key)) return [`${place}: ${key} already has a row`];
    seen.add(key);
    return used.has(key) ? [] : [`${place}: no selection uses ${key}`];
  });
}

function editionFaults({ id, rows }: Edition, { language }: Shelf, library: Library): string[] {
  const cited = FAITHS.filter((faith) => library.editionIds(faith, language).includes(id))
    .flatMap((faith) => library.selections(faith))
    .flatMap(({ reference }) => reference.verses);
  const divided = new Set(cited.filter(isCitedByPart).map(({ key }) => key));
  return [
    ...strays(rows, new Set(cited.map(({ key }) => key))),
    ...rows
      .filter(({ key, values: [text, ends] }) => (ends || text?.includes('|')) && !divided.has(key))
      .map(({ key, place }) => `${place}: no selection cites a part of ${key}`),
  ];
}

function nameFaults({ faith, language, entries }: Shelf, library: Library): string[] {
  const used = entries.flatMap(({ selection }) =>
    [TITLE, WORK].map((subject) => `${faith}.${subject(selection)[0]}`),
  );
  const others = FAITHS.filter((other) => other !== faith);
  const rows = library
    .nameRows(language)
    .filter(({ key }) => !others.some((other) => key.startsWith(`${other}.`)));
  return strays(rows, new Set(used));
}

/** Rows that are doubled or that nothing reads, in the files behind one shelf. */
export const rowFaults = (shelf: Shelf, library: Library): string[] => [
  ...shelf.editions.flatMap((edition) => editionFaults(edition, shelf, library)),
  ...nameFaults(shelf, library),
];
