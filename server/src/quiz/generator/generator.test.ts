import { buildCatalogue } from '@lamplit/content';
import { countWords, LANGUAGES, QUIZ, quizSchema } from '@lamplit/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { makeQuiz } from '.';
import { LANGUAGE_FILES } from './languages';
import { analyse } from './reading';
import { keyOf, withoutVowels } from './spelling';
import { BLANK } from './word-questions';

const catalogue = await buildCatalogue();

/** Park and Miller's generator, so that a failure repeats. */
const seeded = (seed) => () => (seed = (seed * 48271) % 2147483647) / 2147483647;

const plain = (text, language) =>
  keyOf(text, language)
    .replace(/[^\p{L}\p{M}\p{N}'’-]+|(?<![\p{L}\p{M}])['’-]|['’-](?!\p{L})/gu, ' ')
    .trim()
    .replace(/^| +|$/g, language === 'zh' ? '' : ' ');

const kindOf = ({ prompt }, language) =>
  Object.entries(LANGUAGE_FILES[language].prompts).find(
    ([, wording]) => wording === prompt.split('\n')[0],
  )[0];

/** The options that someone with the text in front of them would accept. */
function solve(question, { text, language }) {
  const about = question.prompt.split('\n')[1];
  const whole = plain(text, language);
  const at = (phrase) => whole.indexOf(plain(phrase, language));
  const isRight = {
    word: (option) => at(option) >= 0,
    otherWord: (option) => at(option) >= 0,
    firstWord: (option) => at(option) === 0,
    lastWord: (option) => whole.endsWith(plain(option, language)),
    first: (option) => at(option) === Math.min(...question.options.map(at)),
    next: (option) => at(`${about} ${option}`) >= 0,
    missing: (option) => at(about.replace(BLANK, option)) >= 0,
  }[kindOf(question, language)];
  return question.options.filter(isRight);
}

const isHoly = (text, language) =>
  analyse({ text, language }).words.some(({ role }) => role === 'holy');

const isWellFormed = (quiz) =>
  quizSchema.safeParse(quiz).success &&
  new Set(quiz.map(({ prompt }) => prompt)).size === QUIZ.questions &&
  quiz.every(({ options }) => new Set(options).size === QUIZ.options && !options.includes(''));

function faultsOf(quiz, request) {
  const { language } = request;
  const faults = quiz.flatMap((question) => {
    const { options, correctIndex } = question;
    const neverHoly = question.prompt.includes(BLANK)
      ? options
      : options.toSpliced(correctIndex, 1);
    const isMixed = (trait) => new Set(options.map(trait)).size > 1;
    const found = {
      'not exactly one right option': solve(question, request).join() !== options[correctIndex],
      'a holy name': isHoly(neverHoly.join('\n'), language),
      'mixed case': isMixed((option) => /^\p{Ll}/u.test(option)),
      'mixed vowels':
        !['first', 'next'].includes(kindOf(question, language)) &&
        isMixed((option) => option === withoutVowels(option)),
    };
    return Object.keys(found).flatMap((fault) => (found[fault] ? { fault, ...question } : []));
  });
  return isWellFormed(quiz) ? faults : [{ fault: 'malformed', quiz }];
}

describe.each(LANGUAGES)('in %s', (language) => {
  const random = seeded(7);
  const quizzes = catalogue
    .filter((passage) => passage.language === language)
    .map((passage) => ({ passage, quiz: makeQuiz(passage, random) }));
  const questions = quizzes.flatMap(({ quiz }) => quiz);
  const { words, gurbaniWords = '', functionWords, holyNames } = LANGUAGE_FILES[language];

  it('every passage gets three sound questions', () => {
    expect(quizzes.length).toBeGreaterThan(0);
    expect(quizzes.flatMap(({ passage, quiz }) => faultsOf(quiz, passage))).toEqual([]);
  });

  it.each([
    ['first', () => 0],
    ['longest', (lengths) => lengths.indexOf(Math.max(...lengths))],
    ['shortest', (lengths) => lengths.indexOf(Math.min(...lengths))],
  ])('always taking the %s option does no better than chance', (_name, guess) => {
    const won = questions.filter(
      ({ options, correctIndex }) => guess(options.map(({ length }) => length)) === correctIndex,
    );
    const standardError = Math.sqrt((0.25 * 0.75) / questions.length);
    expect(won.length / questions.length).toBeLessThan(0.25 + 4 * standardError);
  });

  it('asks about words, a gap and the order', () => {
    const kinds = new Set(questions.map((question) => kindOf(question, language)));
    expect([...kinds]).toEqual(expect.arrayContaining(['word', 'missing', 'first', 'next']));
  });

  it('lists no holy name as a wrong option', () => {
    const listed = `${words} ${gurbaniWords} ${functionWords}`.split(/\s+/);
    expect(listed.filter((word) => isHoly(word, language))).toEqual([]);
  });

  const first = (list) => `${list.trim().split(/[\s*]/)[0]} `;
  it.each([
    ['one word four times', first(words).repeat(4)],
    ['one word up to the limit', first(words).repeat(1500).slice(0, QUIZ.textMax)],
    ['one holy name four times', first(holyNames).repeat(4)],
    ['only holy names', holyNames.replaceAll('*', '')],
    ['only function words', functionWords],
    ['every listed word', words + functionWords],
    ['digits', '1 22 333 4444'],
    ['very long words', ['a', 'b', 'c', 'd'].map((letter) => letter.repeat(700)).join(' ')],
  ])('makes a sound quiz of %s', (_name, text) => {
    expect(faultsOf(makeQuiz({ text, language }, seeded(3)), { text, language })).toEqual([]);
  });
});

it.each([
  ['en', 'LORD’s Allah Waheguru Hashem Buddhas Krishna’s'],
  ['fr', 'l’Éternel d’Allah Jésus-Christ'],
  ['de', 'Gottes HERRN Buddhas'],
  ['ru', 'Господу Аллахом Будде Кришны'],
  ['tr', 'Allah’ın Rabbimiz İsa’ya TANRI'],
  ['id', 'Tuhanku Bapa-Ku'],
  ['ar', 'لِلَّهِ وَٱللَّهُ بِرَبِّكُمْ ٱلرَّحۡمَٰنِ لِلْمَسِيحِ'],
  ['he', 'ה׳ לַה׳ וֵאלֹהֵינוּ בְּיֵשׁוּעַ'],
  ['hi', 'परमेश्वर श्रीकृष्ण अल्लाह'],
  ['pa', 'ੴ ਪ੍ਰਭੁ ਸਤਿਗੁਰਿ ਨਾਨਕਾ'],
  ['zh', '天主 阿弥陀佛 真主的'],
  ['ko', '하느님께서 부처님을 알라의'],
])('knows holy names in %s with their prefixes and endings', (language, names) => {
  expect(names.split(' ').filter((name) => !isHoly(name, language))).toEqual([]);
});

it('makes a well-formed quiz of any text of four words, in any language', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(...' \n-’,_$&ßİ主的山ੴ׳ـۖ7', 'God', 'the', 'River', 'ה׳', 'ٱللَّهِ'),
  );
  const texts = fc
    .array(piece, { minLength: 4, maxLength: 60, size: 'max' })
    .map((pieces) => pieces.join(''))
    .filter((text) => countWords(text) >= 4);
  const seeds = fc.integer({ min: 1, max: 1e9 });
  fc.assert(
    fc.property(texts, fc.constantFrom(...LANGUAGES), seeds, (text, language, seed) => {
      expect(makeQuiz({ text, language }, seeded(seed))).toSatisfy(isWellFormed);
    }),
    { numRuns: 2000 },
  );
});
