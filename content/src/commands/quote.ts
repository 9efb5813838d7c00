import { countWords } from '@lamplit/core';
import { ContentError } from '../files';
import { parseReference } from '../reference';
import { SOURCES } from '../sources';

/** Prints verses as a package has them, before any cut, with their word counts. */
export async function quote([edition = '', ...references]: string[]): Promise<void> {
  const source = SOURCES.get(edition);
  if (!source) {
    throw new ContentError('edition', `expected one of ${[...SOURCES.keys()].join(', ')}`);
  }
  for (const written of references) {
    const reference = parseReference(written);
    if (!reference) throw new ContentError(written, 'expected a reference such as "PSA 23:1-6"');
    let total = 0;
    for (const { key, work, chapter = 0, number } of reference.verses) {
      const text = (await source(work, chapter)).get(number);
      const words = countWords(text ?? '');
      total += words;
      console.log(`${key}\t${words}\t${text ?? `(not in ${edition})`}`);
    }
    console.log(`# ${written}: ${total} words\n`);
  }
}
