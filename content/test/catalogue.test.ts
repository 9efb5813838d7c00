import { cellKey, FAITHS, LANGUAGES, passageIdIn, passageSchema, tokenise } from '@lamplit/core';
import { describe, expect, it } from 'vitest';
import { buildCatalogue } from '../src';
import { openLibrary } from '../src/library';
import { checkShelf } from '../src/rules';

const library = openLibrary();
const catalogue = await buildCatalogue();

describe.each(LANGUAGES)('in %s', (language) => {
  it.each(FAITHS)('the four %s cells keep every rule', async (faith) => {
    expect((await checkShelf(library, faith, language)).faults).toEqual([]);
  });
});

describe('the catalogue', () => {
  it('fills all 512 cells', () => {
    expect(new Set(catalogue.map(cellKey)).size).toBe(512);
  });

  it('holds passages as the API declares them', () => {
    expect(catalogue.filter((passage) => !passageSchema.safeParse(passage).success)).toEqual([]);
  });

  it.each(LANGUAGES)('sets the basmala above the start of a surah, in %s', (language) => {
    const find = (id) => catalogue.find((passage) => passage.id === `muslim.${id}.${language}`);
    expect(tokenise(find('ikhlas.2').opening).length).toBeGreaterThanOrEqual(4);
    expect(find('knowledge.1').opening).toBeNull();
  });

  it('gives each passage an id of its own, which finds it in English', () => {
    const ids = new Set(catalogue.map(({ id }) => id));
    expect(ids.size).toBe(catalogue.length);
    expect([...ids].filter((id) => !ids.has(passageIdIn(id, 'en')))).toEqual([]);
  });
});
