import { describe, expect, it } from 'vitest';
import { SOURCES } from '../src/sources';
import { BIBLE, HEBREW_BIBLE, RESTORATION } from '../src/sources/books';
import { readPackageFile } from '../src/sources/package-file';
import { withTheLord } from '../src/sources/the-lord';

const read = (edition, work, chapter) => SOURCES.get(edition)(work, chapter);

async function versesOf(edition, workOf, chapters) {
  const numbers = Array.from({ length: chapters }, (_, index) => index + 1);
  const all = await Promise.all(numbers.map((chapter) => read(edition, workOf(chapter), chapter)));
  return all.flatMap((verses) => [...verses.values()]);
}
const psalms = (edition) => versesOf(edition, () => 'PSA', 150);
const matching = (verses, pattern) => verses.filter((verse) => pattern.test(verse));

it.each([
  ['web', BIBLE],
  ['kjv', BIBLE],
  ['restoration', RESTORATION],
  ['wlc', HEBREW_BIBLE],
])('%s has each of its books, and no other', async (edition, books) => {
  for (const work of Object.keys(books)) {
    expect((await read(edition, work, 1)).get(1), work).toBeTruthy();
  }
  expect((await read(edition, 'SIR', 1)).size).toBe(0);
  expect((await read(edition, Object.keys(books)[0], 999)).size).toBe(0);
});

it.each(['web', 'kjv'])('%s gives the psalms without headings or directions', async (edition) => {
  const verses = await psalms(edition);
  expect(verses).toHaveLength(2461);
  expect(matching(verses, /Yah|Selah|Higgaion|A Psalm|\bBETH?\b|\d| {2}|^ | $/)).toEqual([]);
});

it.each([
  ['Yahweh made the ducks.', 'The LORD made the ducks.'],
  ['We thank Yah for Yahweh’s rain.', 'We thank the LORD for the LORD’s rain.'],
  ['Yahweh, keep our boat safe.', 'LORD, keep our boat safe.'],
  ['Wake us early, Yahweh our God.', 'Wake us early, LORD our God.'],
  ['I, Yahweh, made the ducks.', 'I, the LORD, made the ducks.'],
  ['“Yahweh, the maker of ducks, is kind.”', '“The LORD, the maker of ducks, is kind.”'],
  ['The Lord Yahweh sends snow.', 'The Lord GOD sends snow.'],
])('words the divine name in: %s', (printed, updated) => {
  expect(withTheLord(printed, 'WALK 1:1')).toBe(updated);
});

describe('the Hebrew Bible', () => {
  it('keeps letters and vowels, and no other marks', async () => {
    const verses = await psalms('wlc');
    expect(verses).toHaveLength(2527);
    expect(matching(verses, /[^א-ת\u05B0-\u05BC\u05C1\u05C2־׳ .]/)).toEqual([]);
  });

  it('has no word without vowels, as a ketiv or a paragraph mark would be', async () => {
    expect(matching(await psalms('wlc'), /(^|[ ־])[א-ת]+[ ־.]/)).toEqual([]);
  });

  it('reads the qere in place of the ketiv', async () => {
    const book = await readPackageFile('morphhb/wlc/Ps.xml');
    const [, qere] = /"Ps\.100\.3".*?"x-qere"><w[^>]*>([^<]*)/s.exec(book);
    const letters = (text) => text.replace(/[^א-ת ]/g, '');
    expect(letters((await read('wlc', 'PSA', 100)).get(3)).split(' ')).toContain(letters(qere));
  });

  it('never spells out the Name, and keeps its prefixes', async () => {
    const verses = (await psalms('wlc')).map((verse) => verse.replace(/\p{M}/gu, ''));
    expect(matching(verses, /\u05D9\u05D4\u05D5\u05D4/)).toEqual([]);
    expect(matching(verses, / לה׳/).length).toBeGreaterThan(40);
  });
});

it('gives the whole Quran with nothing but its ornaments taken out', async () => {
  const surahs = JSON.parse(await readPackageFile('quran-json/dist/quran.json'));
  const printed = surahs.flatMap(({ verses }) => verses.map(({ text }) => text));
  const ayat = await versesOf('quran', (surah) => `Q${surah}`, 114);
  const ornament = /[۞۩\u06E4]/;
  const letters = (text) => text.replace(/\P{L}/gu, '');
  expect(ayat.map(letters)).toEqual(printed.map(letters));
  expect(printed.filter((ayah, at) => ayah !== ayat[at])).toEqual(matching(printed, ornament));
  expect(matching(ayat, ornament)).toEqual([]);
});
