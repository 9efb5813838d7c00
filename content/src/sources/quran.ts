import { z } from 'zod';
import { jsonReader } from './package-file';

const readSurahs = jsonReader(
  z.array(
    z.object({ id: z.number(), verses: z.array(z.object({ id: z.number(), text: z.string() })) }),
  ),
);

// The rub el hizb, the sajdah sign and the line over a sajdah's words guide a reader of the book.
// None is a letter or is recited.
const ORNAMENTS = /\u06DE ?| ?\u06E9|\u06E4/g;

/** A surah in Arabic, whose work is `Q` and its number. */
export async function readQuran(work: string, chapter: number): Promise<Map<number, string>> {
  if (work !== `Q${chapter}`) return new Map();
  // This file is the Arabic alone. The package's translations are not ours to ship.
  const surahs = await readSurahs('quran-json/dist/quran.json');
  const ayat = surahs.find(({ id }) => id === chapter)?.verses ?? [];
  return new Map(ayat.map(({ id, text }) => [id, text.replace(ORNAMENTS, '')]));
}
