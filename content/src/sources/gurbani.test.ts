import { describe, expect, it } from 'vitest';
import { readGurbani, withoutMarks } from './gurbani';

describe('withoutMarks', () => {
  it.each([
    ['pause marks', 'ਅੱਜ. ਮੀਂਹ, ਬਹੁਤ; ਪਿਆ ॥'],
    ['verse numerals', 'ਅੱਜ ਮੀਂਹ ਬਹੁਤ ਪਿਆ ॥੪॥੧੨॥'],
    ['the rahao marker', 'ਅੱਜ ਮੀਂਹ ਬਹੁਤ ਪਿਆ ॥੧॥ ਰਹਾਉ ॥'],
    ['a second rahao marker', 'ਅੱਜ ਮੀਂਹ ਬਹੁਤ ਪਿਆ ॥੧॥ ਰਹਾਉ ਦੂਜਾ ॥੩॥'],
  ])('removes %s', (_marks, line) => {
    expect(withoutMarks(line)).toBe('ਅੱਜ ਮੀਂਹ ਬਹੁਤ ਪਿਆ ॥');
  });

  it('keeps rahao where it is a word of the line', () => {
    expect(withoutMarks('ਇਹ ਸ਼ਬਦ ਹੈ; ਰਹਾਉ ॥੮॥')).toBe('ਇਹ ਸ਼ਬਦ ਹੈ ਰਹਾਉ ॥');
  });

  it('keeps the words that follow a stop inside the line', () => {
    expect(withoutMarks('ਮੀਂਹ ਪਿਆ ॥ ਧੁੱਪ ਨਿਕਲੀ ॥੨॥')).toBe('ਮੀਂਹ ਪਿਆ ॥ ਧੁੱਪ ਨਿਕਲੀ ॥');
  });
});

describe('readGurbani', { timeout: 60_000 }, () => {
  it('numbers an Ang from 1, in the order of the scripture', async () => {
    const lines = await readGurbani('SGGS', 1);
    expect([...lines.keys()].slice(0, 3)).toEqual([1, 2, 3]);
    expect(lines.get(1)).toMatch(/^ੴ /);
  });

  it('gives all 60,555 lines, in Gurmukhi alone and without marks', async () => {
    const angs = await Promise.all(
      Array.from({ length: 1430 }, (_, index) => readGurbani('SGGS', index + 1)),
    );
    const lines = angs.flatMap((ang) => [...ang.values()]);
    expect(lines).toHaveLength(60_555);
    expect(lines.filter((line) => /[a-z;,.]|॥ ?(?:[੦-੯]|ਰਹਾਉ)/i.test(line))).toEqual([]);
  });

  it('is empty for a work or an Ang that it does not hold', async () => {
    expect(await readGurbani('PSA', 1)).toEqual(new Map());
    expect(await readGurbani('SGGS', 1431)).toEqual(new Map());
  });
});
