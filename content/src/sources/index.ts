import { remember } from '../remember';
import { readGurbani } from './gurbani';
import { readQuran } from './quran';
import { readKjv, readRestoration } from './standard-works';
import { readWeb } from './web';
import { readWlc } from './wlc';

/** A chapter's verses by number. It is empty where the package has no such work or chapter. */
export type Source = (work: string, chapter: number) => Promise<Map<number, string>>;

/** The editions that are quoted from packages, by id. */
export const SOURCES: ReadonlyMap<string, Source> = new Map([
  ['web', remember(readWeb)],
  ['kjv', remember(readKjv)],
  ['restoration', remember(readRestoration)],
  ['wlc', remember(readWlc)],
  ['quran', remember(readQuran)],
  ['gurbani', remember(readGurbani)],
]);
