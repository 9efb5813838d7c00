import { XMLParser } from 'fast-xml-parser';
import { remember } from '../remember';
import { OSIS_CODES } from './books';
import { readPackageFile } from './package-file';

/** An OSIS element, with its children under its tag's name. */
type OsisNode = Partial<Record<'verse' | 'w' | 'seg' | 'note' | 'rdg', OsisNode[]>> & {
  '#text'?: string;
  ':@'?: { osisID?: string; type?: string };
};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

const readBook = remember((code: string) => readPackageFile(`morphhb/wlc/${code}.xml`));

const MAQAF = '־';
// Cantillation, meteg, rafe, the scribes' dots, and the joiner that places a meteg.
const UNREAD_MARKS = /[\u0591-\u05AF\u05BD\u05BF\u05C4\u05C5\u200D]/g;
// A slash parts a word from its prefixes.
const THE_NAME = /(?<=^|\/)י\p{M}*ה\p{M}*ו\p{M}*ה\p{M}*$/u;

const textOf = (nodes: OsisNode[]): string =>
  nodes.map((node) => node['#text'] ?? textOf(node.seg ?? [])).join('');

/** Words and maqafs, in the order in which they are read. */
function piecesOf(nodes: OsisNode[]): string[] {
  let afterKetiv = false;
  return nodes.flatMap(({ w, note, rdg, ':@': attributes }) => {
    if (attributes?.type === 'x-maqqef') return afterKetiv ? [] : [MAQAF];
    // A word that is written but not read has no vowels. A note after it holds the qere.
    afterKetiv = w !== undefined && !/\p{M}/u.test(textOf(w).replace(UNREAD_MARKS, ''));
    if (w && !afterKetiv) {
      return [textOf(w).replace(UNREAD_MARKS, '').replace(THE_NAME, 'ה׳').replaceAll('/', '')];
    }
    return piecesOf(note ?? (attributes?.type === 'x-qere' ? rdg : undefined) ?? []);
  });
}

/** A chapter of the Hebrew Bible, by its Hebrew verse numbers, as a child's siddur prints it. */
export async function readWlc(work: string, chapter: number): Promise<Map<number, string>> {
  const code = OSIS_CODES[work];
  if (!code) return new Map();
  // Parsing the one chapter is far quicker than parsing its book.
  const wanted = new RegExp(`<chapter osisID="${code}\\.${chapter}">(.*?)</chapter>`, 's');
  const nodes: OsisNode[] = parser.parse(wanted.exec(await readBook(code))?.[1] ?? '');

  const verses = new Map<number, string>();
  for (const { verse, ':@': attributes } of nodes) {
    if (!verse) continue;
    const text = piecesOf(verse)
      .join(' ')
      .replace(/( ?־ ?)+/g, MAQAF);
    verses.set(Number(attributes?.osisID?.split('.')[2]), `${text}.`);
  }
  return verses;
}
