import { LANGUAGES } from '@lamplit/core';
import { describe, expect, test } from 'vitest';
import { localise } from '.';
import { CATALOGUES } from './catalogues';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const placeholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).sort();
const on = (...tags) => localise({ tags, uses24HourClock: null, firstWeekday: 1 });

const UNTILS = ['lock.until', 'lock.untilDay', 'reward.until'];
const AT_ONE_O_CLOCK = { es: UNTILS, it: UNTILS, pt: ['lock.untilDay'] };
const english = new Map(flatten(CATALOGUES.en));

describe.each(LANGUAGES)('%s', (language) => {
  const strings = new Map(flatten(CATALOGUES[language]));
  const atOne = AT_ONE_O_CLOCK[language] ?? [];

  test('has exactly the English keys, in its own plural forms', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()]
      .filter((key) => !key.endsWith('_one'))
      .flatMap((key) =>
        key.endsWith('_other') ? forms.map((form) => key.replace(/other$/, form)) : key,
      )
      .concat(atOne.map((key) => `${key}_one`));
    expect([...strings.keys()].sort()).toEqual(wanted.sort());
  });

  test('keeps every placeholder', () => {
    for (const [key, text] of english) {
      if (!key.endsWith('_one'))
        expect(placeholders(strings.get(key)), key).toEqual(placeholders(text));
    }
    for (const key of atOne) {
      expect(placeholders(strings.get(`${key}_one`)), key).toEqual(placeholders(english.get(key)));
    }
  });
});

test('the first language of the phone that we speak is used, and English otherwise', () => {
  expect(
    [on('ca-ES', 'es-ES'), on('zh-Hans-CN'), on('sv-SE')].map(({ language }) => language),
  ).toEqual(['es', 'zh', 'en']);
});

test('plurals, times and countdowns follow the phone', () => {
  expect([1, 2, 5, 21].map(on('ru-RU').format.duration)).toEqual([
    expect.stringMatching(/^1 минут[ау]$/),
    '2 минуты',
    '5 минут',
    expect.stringMatching(/^21 минут[ау]$/),
  ]);
  expect(on('de-DE').format.timeOfDay('21:05')).toBe('21:05');

  const { format } = on('en-US');
  expect(format.timeOfDay('21:05')).toMatch(/^9:05\sPM$/);
  expect([120, 125, 180].map(format.duration)).toEqual([
    '120 minutes',
    '2 hours 5 minutes',
    '3 hours',
  ]);
  expect([59_001, 3_661_000].map((left) => format.countdown(new Date(left), new Date(0)))).toEqual([
    '1:00',
    '1:01:01',
  ]);
});

test.each([
  ['es-MX', 13, /^Hasta la 1:30/, /a la 1:30/],
  ['es-ES', 13, /^Hasta las 13:30$/, /a las 13:30$/],
  ['it-IT', 1, /^Fino all’0?1:30$/, / all’0?1:30$/],
  ['it-IT', 21, /^Fino alle 21:30$/, / alle 21:30$/],
  ['pt-BR', 1, /^Até 0?1:30$/, / à 0?1:30$/],
  ['en-US', 13, /^Until 1:30/, /day, 1:30/],
  ['ar-EG', 13, /١:٣٠/, /١:٣٠/],
])('in %s the words before %i:30 agree with the hour shown', (tag, hour, today, anotherDay) => {
  const { format } = on(tag);
  const end = new Date(2027, 0, 4, hour, 30);
  expect(format.until(end, new Date(2027, 0, 4))).toMatch(today);
  expect(format.until(end, new Date(2027, 0, 3))).toMatch(anotherDay);
});
