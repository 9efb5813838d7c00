import { countWords, type Faith, type Language, type Passage } from '@lamplit/core';
import { BASMALA, followsBasmala } from './basmala';
import type { Edition } from './editions';
import { joinParts, joinVerses } from './join';
import type { Library } from './library';
import { nameFinder, TITLE, WORK, type Name } from './names';
import { cite, isCitedByPart, type Verse } from './reference';
import type { Selection } from './selections';

const OUR_CREDIT = 'Lamplit';

/** A cited verse, and what the first edition that has it says. */
export interface Line {
  verse: Verse;
  edition?: Edition;
  /** The whole verse. Empty if no edition has it. */
  parts: string[];
  /** The parts that are cited. Left out unless the verse has them all. */
  text?: string;
}

/** All that a language has of one selection. */
interface Draft {
  selection: Selection;
  title: Name;
  workName: Name;
  lines: Line[];
  opening?: string;
}

/** A passage exists when its title, its work's name and all its verses do. */
export type Entry = Draft & { passage?: Passage };

/** One tradition in one language, with an entry for every selection, in the file's order. */
export interface Shelf {
  faith: Faith;
  language: Language;
  editions: Edition[];
  entries: Entry[];
}

async function findLine(editions: Edition[], verse: Verse, language: Language): Promise<Line> {
  for (const edition of editions) {
    const parts = await edition.partsOf(verse);
    if (!parts) continue;
    const { firstPart = 0, lastPart = parts.length - 1 } = verse;
    const needed = isCitedByPart(verse) ? Math.max(2, firstPart + 1, lastPart + 1) : 1;
    if (parts.length < needed) return { verse, edition, parts };
    const text = joinParts(parts.slice(firstPart, lastPart + 1), language);
    return { verse, edition, parts, text };
  }
  return { verse, parts: [] };
}

function toPassage(draft: Draft, faith: Faith, language: Language): Passage | undefined {
  const { selection, title, workName, lines } = draft;
  const verses = lines.flatMap((line) => line.text ?? []);
  if (!title.text || !workName.text || verses.length < lines.length) return undefined;

  // One label and one credit could not be true of a passage that is only partly a quotation.
  const publisher = lines[0]?.edition?.publisher;
  if (lines.some(({ edition }) => edition?.publisher !== publisher)) return undefined;

  const text = joinVerses(verses, language, publisher);
  return {
    id: `${faith}.${selection.id}.${selection.level}.${language}`,
    faith,
    language,
    difficulty: selection.level,
    title: title.text,
    text,
    sourceRef: cite(selection.reference, workName.text, selection.work.cite),
    wordCount: countWords(text),
    kind: publisher ? 'quotation' : selection.work.kind,
    credit: publisher?.credit ?? OUR_CREDIT,
    opening: draft.opening ?? null,
  };
}

export async function buildShelf(
  library: Library,
  faith: Faith,
  language: Language,
): Promise<Shelf> {
  const editions = library.editions(faith, language);
  const findName = nameFinder(library, faith, language);
  const basmala = await findLine(editions, BASMALA, language);
  const entries: Entry[] = [];
  for (const selection of library.selections(faith)) {
    const lines = selection.reference.verses.map((verse) => findLine(editions, verse, language));
    const draft = {
      selection,
      title: findName(selection, TITLE),
      workName: findName(selection, WORK),
      lines: await Promise.all(lines),
      opening: followsBasmala(selection.reference) ? basmala.text : undefined,
    };
    entries.push({ ...draft, passage: toPassage(draft, faith, language) });
  }
  return { faith, language, editions, entries };
}

export const passagesOf = (entries: Entry[]): Passage[] =>
  entries.flatMap(({ passage }) => passage ?? []);
