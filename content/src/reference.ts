/** One verse of a reference, whole or in part. */
export interface Verse {
  /** How an edition's row names it: `PSA 23:1`, or `DHP 5` in a work without chapters. */
  key: string;
  work: string;
  chapter?: number;
  number: number;
  /** Counted from 0 for part a. Left out where the verse is read from its start, or to its end. */
  firstPart?: number;
  lastPart?: number;
}

export interface Reference {
  work: string;
  /** As written, without the work: `6:9b-13, 15`. */
  ranges: string;
  verses: Verse[];
}

const REFERENCE = /^([A-Z0-9-]+) (.+)$/;
const RANGE = /^(?:(\d{1,4}):)?(\d{1,4})([a-h])?(?:-(\d{1,4})([a-h])?)?$/;

const partIndex = (letter?: string) => (letter ? 'abcdefgh'.indexOf(letter) : undefined);

export const isCitedByPart = ({ firstPart, lastPart }: Verse): boolean =>
  firstPart !== undefined || lastPart !== undefined;

/** Reads `PRO 3:3-6, 27`. Anything else, a range that runs backwards too, is undefined. */
export function parseReference(text: string): Reference | undefined {
  const [, work, ranges] = REFERENCE.exec(text) ?? [];
  if (!work || !ranges) return undefined;

  const verses: Verse[] = [];
  let chapter: number | undefined;
  for (const range of ranges.split(/, */)) {
    const match = RANGE.exec(range);
    if (!match) return undefined;
    const [, ownChapter, from, fromPart, to, toPart] = match;
    if (ownChapter) chapter = Number(ownChapter);
    const [first, last] = [Number(from), Number(to ?? from)];
    const lastPart = to ? toPart : fromPart;
    if (last < first || (last === first && (lastPart ?? 'h') < (fromPart ?? 'a'))) return undefined;

    for (let number = first; number <= last; number++) {
      verses.push({
        key: chapter === undefined ? `${work} ${number}` : `${work} ${chapter}:${number}`,
        work,
        chapter,
        number,
        firstPart: number === first ? partIndex(fromPart) : undefined,
        lastPart: number === last ? partIndex(lastPart) : undefined,
      });
    }
  }
  return { work, ranges, verses };
}

export const CITE_STYLES = ['verse', 'chapter', 'name'] as const;

/** A reference as the reader sees it, under the work's name in their language. */
export function cite(reference: Reference, name: string, style: (typeof CITE_STYLES)[number]) {
  if (style === 'name') return name;
  if (style === 'verse') return `${name} ${reference.ranges.replaceAll('-', '–')}`;
  return `${name} ${[...new Set(reference.verses.map(({ chapter }) => chapter))].join('–')}`;
}
