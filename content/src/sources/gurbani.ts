import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { createClient } from '@libsql/client';
import { z } from 'zod';

const WORK = 'SGGS';

// Only rows of type 'primary' are Gurbani. The others are translations, which are not ours to ship.
const LINES_BY_ANG = `
  SELECT asset_lines.additional ->> 'page' AS ang,
         group_concat(
           asset_lines.data, char(10)
           ORDER BY sections.source_order, line_groups.section_order, lines.line_group_order
         ) AS text
  FROM asset_lines
  JOIN lines ON lines.id = asset_lines.line_id
  JOIN line_groups ON line_groups.id = lines.line_group_id
  JOIN sections ON sections.id = line_groups.section_id
  WHERE asset_lines.type = 'primary' AND sections.source_id = ?
  GROUP BY ang`;

const angRows = z.array(z.object({ ang: z.number(), text: z.string() }));

const PAUSE_MARKS = /[;,.]/g;

// Rahao is a marker only after a stop. Inside a line it is a verb, and stays.
const STOP_WITH_MARKERS = /॥(?:[ ॥੦-੯]|ਰਹਾਉ(?: ਦੂਜਾ)?(?= ))*/g;

/** A line as a child reads it: its words, closed by one plain stop. */
export function withoutMarks(line: string): string {
  return line.replace(PAUSE_MARKS, '').replace(STOP_WITH_MARKERS, '॥ ').trim();
}

async function loadAngs(): Promise<Map<number, string>> {
  const file = createRequire(import.meta.url).resolve('@shabados/database/dist/master.sqlite');
  const database = createClient({ url: pathToFileURL(file).href });
  try {
    const { rows } = await database.execute(LINES_BY_ANG, [WORK]);
    return new Map(angRows.parse(rows).map(({ ang, text }) => [ang, text]));
  } finally {
    database.close();
  }
}

// The package has no index by Ang, so finding one scans as much as finding all: read them once.
let angs: Promise<Map<number, string>> | undefined;

/** The lines of one Ang, headings included, numbered from 1 in the package's order. */
export async function readGurbani(work: string, chapter: number): Promise<Map<number, string>> {
  if (work !== WORK) return new Map();
  angs ??= loadAngs();
  const lines = (await angs).get(chapter)?.split('\n') ?? [];
  return new Map(lines.map((line, index) => [index + 1, withoutMarks(line)]));
}
