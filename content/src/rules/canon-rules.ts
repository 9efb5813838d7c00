import type { Faith } from '@lamplit/core';
import type { Library } from '../library';
import type { Selection } from '../selections';
import type { Shelf } from '../shelf';
import { DEUTEROCANON, HEBREW_BIBLE, NEW_TESTAMENT, QURAN, RESTORATION } from '../sources/books';
import { isOriginal } from './cell-rules';

type Test = (selection: Selection) => boolean;

const from =
  (...canons: (object | RegExp)[]): Test =>
  ({ reference: { work } }) =>
    canons.some((canon) => (canon instanceof RegExp ? canon.test(work) : work in canon));
const not =
  (test: Test): Test =>
  (selection) =>
    !test(selection);

const GURBANI = /^SGGS$/;
const AVOT = /^AVOT$/;
const GITA = /^GITA$/;
const DHAMMAPADA = /^DHP$/;

/** Each scripture, and the traditions that read it. Prayers and shorter works are not listed. */
const CANONS: [Test, Faith[]][] = [
  [from(HEBREW_BIBLE), ['jewish', 'christian', 'catholic', 'lds']],
  [from(NEW_TESTAMENT), ['christian', 'catholic', 'lds']],
  [from(DEUTEROCANON), ['catholic']],
  [from(RESTORATION), ['lds']],
  [from(AVOT), ['jewish']],
  [from(QURAN), ['muslim']],
  [from(GURBANI), ['sikh']],
  [from(GITA), ['hindu']],
  [from(DHAMMAPADA), ['buddhist']],
];

function isInCanon(faith: Faith, selection: Selection): boolean {
  const [, readers] = CANONS.find(([holds]) => holds(selection)) ?? [];
  // Latter-day Saints do not recite prayers, so their set is scripture alone.
  return readers ? readers.includes(faith) : faith !== 'lds';
}

/** What makes a tradition's set its own: a test, and the least share that must pass it. */
function hallmark(
  { faith, language }: Shelf,
  library: Library,
): [string, Test, number] | undefined {
  switch (faith) {
    case 'lds':
      return ['from its own scriptures', from(RESTORATION), 1 / 2];
    case 'catholic': {
      const written = ({ reference }: Selection) => `${reference.work} ${reference.ranges}`;
      const christian = new Set(library.selections('christian').map(written));
      return ['outside the Christian set', (one) => !christian.has(written(one)), 1 / 3];
    }
    case 'jewish':
      // No package has Pirkei Avot in Hebrew.
      return language === 'he' ? undefined : ['from Pirkei Avot', from(AVOT), 0];
    case 'hindu':
      return ['from beyond the Gita', not(from(GITA)), 0];
    case 'buddhist':
      return ['from beyond the Dhammapada', not(from(DHAMMAPADA)), 0];
    default:
      return undefined;
  }
}

function share(shelf: Shelf, library: Library): string[] {
  const [what, test, least = 0] = hallmark(shelf, library) ?? [];
  const built = shelf.entries.filter(({ passage }) => passage).map(({ selection }) => selection);
  if (!test || built.length === 0) return [];
  const [found, needed] = [built.filter(test).length, Math.ceil(built.length * least) || 1];
  if (found >= needed) return [];
  return [`${shelf.faith}.${shelf.language}: has ${found} passages ${what}, and needs ${needed}`];
}

/** Whether a tradition keeps to its own scriptures, and labels them as its families expect. */
export function canonFaults(shelf: Shelf, library: Library): string[] {
  const faults = shelf.entries.flatMap(({ selection, passage }) => {
    if (!passage) return [];
    if (!isInCanon(shelf.faith, selection)) {
      return [`${passage.id}: ${selection.reference.work} is not in this tradition's canon`];
    }
    if (isOriginal(shelf)) {
      return passage.kind === 'quotation' ? [] : [`${passage.id}: must be a quotation`];
    }
    const mislabelled = from(QURAN, GURBANI)(selection) && passage.kind !== 'meaning';
    return mislabelled ? [`${passage.id}: must be labelled as a meaning`] : [];
  });

  if (shelf.faith === 'jewish') {
    const christian = (['christian', 'catholic', 'lds'] as const).flatMap((faith) =>
      library.editionIds(faith, shelf.language),
    );
    for (const { id } of shelf.editions.filter((edition) => christian.includes(edition.id))) {
      faults.push(`jewish.${shelf.language}: reads the Christian edition "${id}"`);
    }
  }
  return [...faults, ...share(shelf, library)];
}
