import { FAITHS, type Faith, type Language } from '@lamplit/core';
import type { Library } from './library';
import type { Selection } from './selections';

/** A title, or the name of a work. */
export interface Name {
  english: string;
  /** The row of names.tsv that gives it, or where a new row serves the most traditions. */
  key: string;
  text?: string;
}

/** Picks out what is being named: its code in names.tsv, and its English. */
type Subject = (selection: Selection) => [code: string, english: string];

export const TITLE: Subject = ({ id, title }) => [id, title];
export const WORK: Subject = ({ reference, work }) => [reference.work, work.name];

/**
 * A tradition that reads another's verses also borrows its names, but only where both have the
 * same English: one id under two titles is two things to translate.
 */
export function nameFinder(library: Library, faith: Faith, language: Language) {
  const lenders = new Map<string, Faith>();
  for (const other of FAITHS) {
    if (other === faith || !library.editionIds(faith, language).includes(other)) continue;
    for (const theirs of library.selections(other)) {
      lenders.set(TITLE(theirs).join(), other).set(WORK(theirs).join(), other);
    }
  }
  const names = library.names(language);
  return (selection: Selection, subject: Subject): Name => {
    const [code, english] = subject(selection);
    const lender = names.has(`${faith}.${code}`) ? undefined : lenders.get([code, english].join());
    const key = `${lender ?? faith}.${code}`;
    return { english, key, text: language === 'en' ? english : names.get(key) };
  };
}
