import { FAITHS, type Faith, type Language } from '@lamplit/core';
import type { Library } from './library';
import { isCitedByPart } from './reference';
import { buildShelf, type Entry, type Line, type Shelf } from './shelf';
import { BIBLE } from './sources/books';

/** Each file's lines by key, so that a row which several selections need is listed once. */
type Sheet = Map<string, Map<string, string>>;

const NAMES = 'names';
const LEGEND = [
  '# Each row: its key, a tab, the English, and a tab and the present wording if there is any.',
  '# In the file that is named, write the key, a tab and the wording. Keep each | between the same clauses.',
  '# A comment gives the passage that a selection makes at each level, and each must stand alone.',
];

/** Each core selection's longest passage comes first, so that its verses are listed in order. */
function coreOf({ entries }: Shelf): Entry[] {
  const core = entries.filter(({ selection }) => selection.core);
  const ids = new Set(core.map(({ selection }) => selection.id));
  return [...ids].flatMap((id) => core.filter(({ selection }) => selection.id === id).reverse());
}

/** The English to translate from. Its parts are marked only where a core passage needs them. */
async function englishFinder(library: Library, language: Language) {
  const shelves = await Promise.all(FAITHS.map((faith) => buildShelf(library, faith, 'en')));
  const uses = shelves.flatMap((shelf) =>
    coreOf(shelf).flatMap(({ lines }) => lines.map((line) => ({ faith: shelf.faith, ...line }))),
  );
  return (file: string, key: string): string | undefined => {
    const sharing = uses.filter(
      (use) => use.verse.key === key && fileFor(library, use.faith, language, use) === file,
    );
    const divided = sharing.find(({ verse }) => isCitedByPart(verse));
    return divided?.parts.join(' | ') ?? sharing[0]?.parts.join(' ');
  };
}

/** A Bible verse goes in the last file that a tradition reads, which is the one most shared. */
function fileFor(library: Library, faith: Faith, language: Language, { verse }: Line) {
  const ours = library.editions(faith, language).filter(({ publisher }) => !publisher);
  return ours.at(verse.work in BIBLE ? -1 : 0)?.id;
}

function describe(shelf: Shelf, id: string): string {
  const levels = shelf.entries.map(({ selection }) => selection).filter((one) => one.id === id);
  const passages = levels.map(({ level, reference: { work, ranges } }, index) =>
    work === levels[index - 1]?.reference.work
      ? `L${level} ${ranges}`
      : `L${level} ${work} ${ranges}`,
  );
  return `# ${shelf.faith}.${id} (${levels[0]?.work.kind}): ${passages.join('; ')}`;
}

/** Every row that the core selections need in a language, grouped by the file it belongs in. */
export async function makeWorksheet(
  library: Library,
  language: Language,
  faiths: readonly Faith[],
): Promise<string> {
  const englishOf = await englishFinder(library, language);
  const sheet: Sheet = new Map();
  const add = (file: string, key: string, ...values: (string | undefined)[]) => {
    const rows = sheet.get(file) ?? new Map<string, string>();
    sheet.set(file, rows.set(key, [key, ...values].filter(Boolean).join('\t')));
  };

  for (const faith of faiths) {
    const shelf = await buildShelf(library, faith, language);
    for (const { selection, title, workName, lines } of coreOf(shelf)) {
      for (const name of [workName, title]) add(NAMES, name.key, name.english, name.text);
      for (const line of lines) {
        const home = fileFor(library, faith, language, line);
        if (!home || line.edition?.publisher) continue;
        const file = line.edition?.id ?? home;
        add(file, describe(shelf, selection.id));
        add(file, line.verse.key, englishOf(home, line.verse.key), line.parts.join(' | '));
      }
    }
  }

  const files = [...sheet].sort(([a], [b]) => Number(a === NAMES) - Number(b === NAMES));
  const sections = files.map(([file, rows]) => [
    `## content/editions/${language}/${file}.tsv`,
    ...rows.values(),
  ]);
  return [LEGEND, ...sections].map((lines) => lines.join('\n')).join('\n\n');
}
