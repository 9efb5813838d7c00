import { countWords } from '@lamplit/core';
import { expect, it } from 'vitest';
import { checkShelf } from '../src/rules';
import { passageFaults } from '../src/rules/passage-rules';
import { ENGLISH, libraryWith, NAMES, SELECTIONS, SPANISH } from './fixture';

const faultsWith = async (files, faith = 'christian', language = 'es') =>
  (await checkShelf(libraryWith(files), faith, language)).faults;

const wording = (text) => ({ 'editions/es/christian.tsv': text });
const another = (reference, row = '') => ({
  'selections/christian.yaml': `${SELECTIONS}  - { id: more, title: More, levels: { 1: '${reference}' } }`,
  'editions/es/names.tsv': `${NAMES}christian.more\tMás`,
  ...wording(SPANISH + row),
});

it('finds nothing wrong with sound files but how few passages they make', async () => {
  expect(await faultsWith({})).toEqual(
    [1, 1, 0, 0].map((count, at) => `christian.es.${at + 1}: has ${count} passages, and needs 20`),
  );
  expect((await faultsWith({}, 'christian', 'en'))[0]).toContain('needs 30');
});

it.each([
  ['christian.tsv:5: no selection uses WALK 9:9', wording(`${SPANISH}WALK 9:9\tSobra.`)],
  ['christian.tsv:5: WALK 1:2 already has a row', wording(`${SPANISH}WALK 1:2\tOtra vez.`)],
  ['no selection uses cristian.walk', { 'editions/es/names.tsv': `${NAMES}cristian.walk\tPaseo` }],
  ['no selection cites a part of WALK 1:2', wording(SPANISH.replace('patos', 'patos |'))],
  ['has 3 parts in christian, and 2 in English', wording(SPANISH.replace('Mi', 'Mi |'))],
  ['WALK 1:1 lacks a cited part', wording(SPANISH.replace(' | ', ' '))],
  ['no edition has WALK 1:2', wording(SPANISH.replace(/WALK 1:2.*/, ''))],
  ['names.tsv lacks christian.walk', { 'editions/es/names.tsv': '' }],
  ['shares WALK 1:1 with christian.walk.1.es', another('WALK 1:1a')],
  ['shares its whole text', another('WALK 2:1', 'WALK 2:1\t¡Vamos andando hasta el río!')],
  ['passes on lenient', another('WALK 2:1', 'WALK 2:1\tVamos andando hasta el mercado.')],
])('reports: %s', async (fault, files) => {
  expect(await faultsWith(files)).toContainEqual(expect.stringContaining(fault));
});

it.each([
  ['christian', 'SIR', "SIR is not in this tradition's canon"],
  ['jewish', 'MAT', "MAT is not in this tradition's canon"],
  ['muslim', 'Q1', 'must be labelled as a meaning'],
  ['hindu', 'GITA', 'has 0 passages from beyond the Gita'],
  ['catholic', 'WALK', 'has 0 passages outside the Christian set'],
])('holds a %s set made of %s to its canon', async (faith, work, fault) => {
  const files = {
    [`selections/${faith}.yaml`]: SELECTIONS.replaceAll('WALK', work),
    [`editions/en/${faith}.tsv`]: ENGLISH.replaceAll('WALK', work),
  };
  expect(await faultsWith(files, faith, 'en')).toContainEqual(expect.stringContaining(fault));
});

it.each([
  ['en', 2, 'We walk to the river.', 'needs at least 15'],
  ['en', 1, 'We walk and walk. '.repeat(4), 'at most 14'],
  ['tr', 4, 'Nehre kadar yürüyoruz.', 'needs at least 4'],
  ['ru', 1, 'Мы идём к pеке.', 'has "p"'],
  ['hi', 1, 'हम नदी तक चलते हैं ॥२॥', 'has "२"'],
  ['en', 1, 'We walk to [the] river.', 'has "["'],
  ['he', 2, 'אֲנַחְנוּ הולכים אֶל הַנָּהָר.', 'without the vowels'],
  ['ar', 1, 'نَحْنُ نمشي إِلَى النَّهْرِ.', 'without the vowels'],
])('faults a passage in %s at level %i: %s', (language, difficulty, text, fault) => {
  const passage = { title: '', sourceRef: '', language, difficulty, text };
  expect(passageFaults({ ...passage, wordCount: countWords(text) })).toEqual([
    expect.stringContaining(fault),
  ]);
});
