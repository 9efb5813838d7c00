import { FAITHS, LANGUAGES, type Passage } from '@lamplit/core';
import { openLibrary } from './library';
import { buildShelf, passagesOf } from './shelf';

/** Every passage of every tradition and language, each tradition's best-known texts first. */
export async function buildCatalogue(): Promise<Passage[]> {
  const library = openLibrary();
  const shelves = await Promise.all(
    FAITHS.flatMap((faith) => LANGUAGES.map((language) => buildShelf(library, faith, language))),
  );
  return shelves.flatMap(({ entries }) => passagesOf(entries));
}
