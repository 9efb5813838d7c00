import { quizSchema } from '@lamplit/core';
import { describe, expect, it } from 'vitest';
import { ARABIC, CATALOGUE, ENGLISH, passagesFor, SENTENCE } from './support/catalogue';
import { expectProblem } from './support/client';
import { databaseForTest, startApi, startProcess } from './support/testApi';

const api = await startApi();
const english = CATALOGUE.slice(0, 20);

describe('GET /passages', () => {
  it('answers one cell, in the catalogue’s order', async () => {
    await api.passages(ENGLISH).expect(200, english);
    await api.passages(ARABIC).expect(200, CATALOGUE.slice(20));
  });

  it.each([
    'faith=SIKH&language=En&difficulty=2',
    'faith=+sikh+&language=en%0D%0A&difficulty=%202',
    'Faith=sikh&LANGUAGE=en&+difficulty=%D9%A2&unused=1',
  ])('reads the query %s', async (query) => {
    await api.passages(query).expect(200, english);
  });

  it.each([
    ['language=en&difficulty=2', 'faith', 'one of: christian, catholic'],
    ['faith=sikh%00&language=en&difficulty=2', 'faith', 'one of'],
    ['faith=sikh&faith=lds&language=en&difficulty=2', 'faith', 'given once'],
    ['faith=sikh&language=%E0%A4%A&difficulty=2', 'language', 'one of: en, es'],
    ['faith=sikh&language=en&difficulty=5', 'difficulty', 'one of: 1, 2, 3, 4'],
    ['faith=sikh&language=en&difficulty=1.5', 'difficulty', 'one of'],
    ['faith=sikh&language=en&difficulty=', 'difficulty', 'one of'],
  ])('refuses the query %s', async (query, field, complaint) => {
    expect(await expectProblem(api.passages(query), 'invalid', field)).toMatch(complaint);
  });

  it.each([
    ['br, gzip', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
  ])('heeds Accept-Encoding: %s', async (accepted, encoding) => {
    const { headers } = await api
      .passages(ENGLISH)
      .set('Accept-Encoding', accepted)
      .expect(english);
    expect([headers['content-encoding'], headers.vary]).toEqual([encoding, 'Accept-Encoding']);
  });

  it('answers 304 until a release changes that cell', async () => {
    const databaseUrl = await databaseForTest();
    const before = await startProcess({ databaseUrl });
    const etags = [await before.passages(ENGLISH), await before.passages(ARABIC)].map(
      ({ headers }) => headers.etag,
    );
    const reworded = passagesFor(ARABIC, 3, 'نور البيت يطل من النافذة');
    const next = await startProcess({ databaseUrl, catalogue: [...reworded, ...english] });

    const headers = { 'If-None-Match': etags.join(', '), 'Cache-Control': 'no-cache' };
    await next.passages(ENGLISH).set(headers).expect(304, '');
    await next.passages(ARABIC).set(headers).expect(200, reworded);
  });

  it('keeps the old catalogue when a new one cannot be stored', async () => {
    const { databaseUrl } = api;
    const catalogue = [...english, english[0]];
    await expect(startProcess({ databaseUrl, catalogue })).rejects.toThrow('Cannot prepare');
    expect(await api.db.query('SELECT FROM passages')).toHaveLength(CATALOGUE.length);
  });
});

describe('POST /quiz', () => {
  it.each([
    ['four words', 'Little lamps shine brightly', 'en'],
    ['3,000 characters', `${SENTENCE} `.repeat(50).slice(0, 3000), 'en'],
    ['a pasted text', `\t${SENTENCE}\r\n${SENTENCE}\r\n`, ' EN '],
    ['Arabic', CATALOGUE[20].text, 'ar'],
  ])('makes three questions from %s', async (_name, text, language) => {
    const { body } = await api.quiz(text, language).expect(200);
    expect(quizSchema.parse(body)).toEqual(body);
  });

  it('takes the longest text with every character escaped', async () => {
    const text = '\\u5c0f\\u706f\\u7167\\u4eae\\u5c71\\u8def'.repeat(500);
    await api.call('POST /quiz', { body: `{"text":"${text}","language":"zh"}` }).expect(200);
  });
});

it('neither logs nor stores anything about a reading', async () => {
  const before = [await api.everythingStored(), [...api.logLines]];
  await api.passages(ENGLISH).expect(200);
  await api.passages({ ...ENGLISH, difficulty: 9 }).expect(400);
  await api.quiz(SENTENCE).expect(200);
  await api.call('POST /quiz', { body: `{"text":"${SENTENCE}` }).expect(400);
  expect([await api.everythingStored(), api.logLines]).toEqual(before);
});
