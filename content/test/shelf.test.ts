import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { cite, parseReference } from '../src/reference';
import { buildShelf, passagesOf } from '../src/shelf';
import { readWeb } from '../src/sources/web';
import { makeWorksheet } from '../src/worksheet';
import { libraryWith, NAMES, SELECTIONS, SPANISH } from './fixture';

const build = async (files = {}, faith = 'christian', language = 'es') =>
  passagesOf((await buildShelf(libraryWith(files), faith, language)).entries);

const PSALM = { 'selections/christian.yaml': SELECTIONS.replaceAll('WALK', 'PSA') };

describe('building passages', () => {
  it('joins a selection with its wording and names', async () => {
    const [part, whole] = await build();
    expect(part).toEqual({
      id: 'christian.walk.1.es',
      faith: 'christian',
      opening: null,
      language: 'es',
      difficulty: 1,
      title: 'Un paseo',
      text: 'Vamos andando hasta el río.',
      sourceRef: 'El paseo 1:1b',
      wordCount: 5,
      kind: 'rendering',
      credit: 'Lamplit',
    });
    expect(whole.text).toBe(
      'Mi hermana dijo: «vamos andando hasta el río,\ny contamos los patos del viejo molino».',
    );
  });

  it('reads files saved with a byte order mark and CRLF the same', async () => {
    const windows = (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`;
    const files = {
      'selections/christian.yaml': windows(SELECTIONS),
      'editions/es/christian.tsv': windows(SPANISH),
      'editions/es/names.tsv': windows(NAMES),
    };
    expect(await build(files)).toEqual(await build());
  });

  it('has nothing in a language without files', async () => {
    expect(await build({}, 'christian', 'fr')).toEqual([]);
  });

  it('quotes a package, dropping and dividing words as the cuts say', async () => {
    const files = { ...PSALM, 'editions/en/web.cuts.tsv': 'PSA 1:1\t2\t5' };
    const words = (await readWeb('PSA', 1)).get(1).split(' ');
    const [part] = await build(files, 'christian', 'en');
    expect(part).toMatchObject({ kind: 'quotation', credit: 'World English Bible' });
    expect(part.text.split(' ').slice(1, -1)).toEqual(words.slice(8, -1));
  });

  it('credits a licensed edition, and never mixes it with our wording', async () => {
    const plan = readFileSync(new URL('../editions.yaml', import.meta.url), 'utf8')
      .replace('published:', 'published:\n  rio: { credit: Edición del Río }')
      .replace('default: [christian]', 'default: [christian]\n    es: [rio, christian]');
    const rio = 'WALK 1:1\tDijo: | Bajamos juntos al río.';
    expect(await build({ 'editions.yaml': plan, 'editions/es/rio.tsv': rio })).toMatchObject([
      { text: 'Bajamos juntos al río.', kind: 'quotation', credit: 'Edición del Río' },
    ]);
  });

  it('lends Christian rows to Catholics and never to the Jewish set', async () => {
    const files = { 'selections/catholic.yaml': SELECTIONS, 'selections/jewish.yaml': SELECTIONS };
    expect(await build(files, 'catholic')).toHaveLength(2);
    expect(await build(files, 'jewish')).toEqual([]);
  });

  it('does not lend a title that differs in English', async () => {
    const retitled = SELECTIONS.replace('A morning walk', 'Ducks');
    expect(await build({ 'selections/catholic.yaml': retitled }, 'catholic')).toEqual([]);
  });

  it.each([
    ['editions/es/christian.tsv', `${SPANISH}WALK 1:3 sin tabulador`, 5],
    ['editions/es/christian.tsv', 'WALK 1:1b\tSolo una parte', 1],
    ['editions/es/christian.tsv', 'WALK 1:1\tNada detrás |', 1],
    ['editions/es/names.tsv', `${NAMES}christian.mill\t`, 3],
    ['selections/christian.yaml', SELECTIONS.replace('1:1-2', '1:2-1'), 9],
    ['selections/christian.yaml', SELECTIONS.replace('1: WALK', '1: RUN'), 8],
    ['selections/christian.yaml', SELECTIONS.replace('true', 'maybe'), 6],
  ])('names the line of a mistake in %s', async (file, text, line) => {
    await expect(build({ [file]: text })).rejects.toThrow(`${file}:${line}: `);
  });

  it('names the line of a cut beyond the end of its verse', async () => {
    const files = { ...PSALM, 'editions/en/web.cuts.tsv': '\nPSA 1:1\t0\t99' };
    await expect(build(files, 'christian', 'en')).rejects.toThrow('web.cuts.tsv:2: ');
  });
});

it.each([
  ['WALK 6:9b-13, 15', 'verse', 'Walk 6:9b–13, 15'],
  ['WALK 3-5', 'verse', 'Walk 3–5'],
  ['WALK 8:40-42, 9:1', 'chapter', 'Walk 8–9'],
  ['WALK 1-3', 'name', 'Walk'],
])('cites %s by %s', (written, style, cited) => {
  expect(cite(parseReference(written), 'Walk', style)).toBe(cited);
});

it('lists each row once on a worksheet, under its file', async () => {
  const library = libraryWith({ 'editions/es/christian.tsv': 'WALK 1:2\ty contamos patos.' });
  const sheet = await makeWorksheet(library, 'es', ['christian']);
  expect(sheet.slice(sheet.indexOf('##')).split('\n')).toEqual([
    '## content/editions/es/christian.tsv',
    '# christian.walk (rendering): L1 WALK 1:1b; L2 1:1-2',
    'WALK 1:1\tMy sister said, | “we walk to the river,',
    'WALK 1:2\tand count the ducks that swim past the old mill.”\ty contamos patos.',
    '',
    '## content/editions/es/names.tsv',
    'christian.WALK\tThe Walk\tEl paseo',
    'christian.walk\tA morning walk\tUn paseo',
  ]);
});
