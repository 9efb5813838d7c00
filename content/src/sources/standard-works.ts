import { z } from 'zod';
import {
  BOOK_OF_MORMON,
  DOCTRINE_AND_COVENANTS,
  HEBREW_BIBLE,
  NEW_TESTAMENT,
  PEARL_OF_GREAT_PRICE,
} from './books';
import { jsonReader } from './package-file';
import { withoutSelah } from './selah';

const readVolume = jsonReader(
  z.object({ verses: z.array(z.object({ reference: z.string(), text: z.string() })) }),
);

/** Reads from the given volumes, each with the names that the package has for its books. */
function readerOf(volumes: Record<string, Record<string, string>>) {
  return async (work: string, chapter: number): Promise<Map<number, string>> => {
    const [volume, books] = Object.entries(volumes).find(([, held]) => work in held) ?? [];
    if (!books) return new Map();
    const { verses } = await readVolume(`@bencrowder/scriptures-json/flat/${volume}-flat.json`);
    const prefix = `${books[work]} ${chapter}:`;
    return new Map(
      verses
        .filter(({ reference }) => reference.startsWith(prefix))
        .map(({ reference, text }) => [Number(reference.slice(prefix.length)), withoutSelah(text)]),
    );
  };
}

/** A chapter of the King James Version. */
export const readKjv = readerOf({
  'old-testament': { ...HEBREW_BIBLE, SNG: "Solomon's Song" },
  'new-testament': NEW_TESTAMENT,
});

/** A chapter or section of the Latter-day Saints' own scriptures. */
export const readRestoration = readerOf({
  'book-of-mormon': BOOK_OF_MORMON,
  'doctrine-and-covenants': DOCTRINE_AND_COVENANTS,
  'pearl-of-great-price': PEARL_OF_GREAT_PRICE,
});
