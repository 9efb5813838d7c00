import { isCitedByPart } from '../reference';
import type { Entry, Line, Shelf } from '../shelf';

function lacks({ title, workName, lines }: Entry): string[] {
  const gaps = [
    ...[title, workName].filter(({ text }) => !text).map(({ key }) => `names.tsv lacks ${key}`),
    ...lines
      .filter(({ text }) => !text)
      .map(({ verse, edition }) =>
        edition
          ? `${verse.key} lacks a cited part in ${edition.id}`
          : `no edition has ${verse.key}`,
      ),
  ];
  return gaps.length > 0 ? gaps : [`${title.key} mixes a published edition with another`];
}

/**
 * English has every selection, and a language with any wording of ours has the core ones. One that
 * is only quoted may lack a work, but has every selection whose verses it holds.
 */
function isRequired({ language, editions }: Shelf, { selection, lines }: Entry): boolean {
  if (language === 'en' || lines.every(({ edition }) => edition?.publisher)) return true;
  return selection.core && editions.some(({ publisher, rows }) => !publisher && rows.length > 0);
}

function mismatches(shelf: Shelf, { verse, parts, edition }: Line, english?: Line): string[] {
  if (!english || !edition) return [];
  // Two traditions may each have a prayer of their own under one code.
  if (english.edition?.id === shelf.faith && edition.id !== shelf.faith && !edition.publisher) {
    return [`${verse.key} is this tradition's own, and belongs in ${shelf.faith}.tsv`];
  }
  if (!isCitedByPart(verse) || parts.length === english.parts.length) return [];
  return [
    `${verse.key} has ${parts.length} parts in ${edition.id}, and ${english.parts.length} in English`,
  ];
}

/** What a language lacks of a tradition, or divides otherwise than the English does. */
export function coverageFaults(shelf: Shelf, english: Shelf): string[] {
  const faults = shelf.entries.flatMap((entry, index) => {
    if (!entry.passage) return isRequired(shelf, entry) ? lacks(entry) : [];
    const englishLines = english.entries[index]?.lines;
    return entry.lines.flatMap((line, at) => mismatches(shelf, line, englishLines?.[at]));
  });
  return [...new Set(faults)].map((fault) => `${shelf.faith}.${shelf.language}: ${fault}`);
}
