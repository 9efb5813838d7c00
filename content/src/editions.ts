import { FAITHS, LANGUAGES, type Language } from '@lamplit/core';
import { z } from 'zod';
import { ContentError, readTable, readYaml, type Row, type TableFormat } from './files';
import type { Verse } from './reference';
import { SOURCES, type Source } from './sources';

const publisherSchema = z.strictObject({
  credit: z.string().min(1),
  untouched: z.boolean().default(false),
});
type Publisher = z.infer<typeof publisherSchema>;

const planSchema = z.strictObject({
  published: z.record(z.string(), publisherSchema),
  traditions: z.record(
    z.enum(FAITHS),
    z.partialRecord(z.enum(['default', ...LANGUAGES]), z.array(z.string())),
  ),
});

/** Which editions are published ones, and which of them each tradition reads. */
export const readPlan = (root: string) => readYaml(root, 'editions.yaml', planSchema);

/** How verses read in one language. */
export interface Edition {
  id: string;
  /** Left out for our own wording. */
  publisher?: Publisher;
  /** Its wording, or its cuts where a package holds the words. */
  rows: Row[];
  /** A verse as its parts a, b, c: one part unless it is divided. */
  partsOf(verse: Verse): Promise<string[] | undefined>;
}

const VERSE = String.raw`[A-Z0-9-]+ (\d+:)?\d+`;
const WORDING: TableFormat = {
  row: new RegExp(String.raw`^${VERSE}\t[^\t|]+(\| ?[^\t| ][^\t|]*)*$`),
  expected: 'one verse (such as "PSA 23:1"), a tab and its text, with words on both sides of any |',
};
const CUTS: TableFormat = {
  row: new RegExp(String.raw`^${VERSE}\t\d+(\t\d+(, ?\d+)*)?$`),
  expected:
    'one verse, a tab, the number of words to drop, a tab and the counts that end its parts',
};

function cut(text: string, { values: [drop, ends], place }: Row): string[] {
  const words = text.split(' ').slice(Number(drop));
  const starts = [0, ...(ends?.split(',').map(Number) ?? [])];
  const parts = starts.map((start, index) => words.slice(start, starts[index + 1]).join(' '));
  if (parts.includes('')) {
    throw new ContentError(place, `a part is empty: the verse has ${words.length} words to divide`);
  }
  return parts;
}

async function quote(source: Source, verse: Verse, cuts?: Row): Promise<string[] | undefined> {
  if (verse.chapter === undefined) return undefined;
  const text = (await source(verse.work, verse.chapter)).get(verse.number);
  if (!text) return undefined;
  return cuts ? cut(text, cuts) : [text];
}

export function openEdition(
  root: string,
  language: Language,
  id: string,
  publisher?: Publisher,
): Edition {
  const source = SOURCES.get(id);
  const rows = source
    ? readTable(root, `editions/${language}/${id}.cuts.tsv`, CUTS)
    : readTable(root, `editions/${language}/${id}.tsv`, WORDING);
  const byVerse = new Map(rows.map((row) => [row.key, row]));
  return {
    id,
    publisher,
    rows,
    async partsOf(verse) {
      const row = byVerse.get(verse.key);
      return source ? quote(source, verse, row) : row?.values[0]?.split(/ ?\| ?/);
    },
  };
}
