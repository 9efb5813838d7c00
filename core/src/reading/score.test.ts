import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { scoreReading, tokenise } from '.';

const LINES = [
  'The keeper of the harbour climbs the stairs at dusk.',
  'She fills a lamp with oil and trims its wick.',
  'Every boat on the water looks up for that light,',
  'and no sailor is lost while it burns above us.',
];
const TEXT = LINES.join(' ');
const WORDS = tokenise(TEXT).map((word) => word.text);
const CHATTER =
  'can I have the tablet now because the game is on and all of my friends are in it with a new map';

const score = (...heard) => scoreReading(TEXT, 'en', heard.flat().join(' '));
function missed(...heard) {
  const { matched } = score(...heard);
  return WORDS.filter((_, i) => !matched[i]);
}

describe('a part of the passage earns its share', () => {
  test('each beginning', () => {
    for (let count = 0; count <= WORDS.length; count++) {
      expect(score(WORDS.slice(0, count))).toEqual({
        matchPct: count * 2.5,
        matchedCount: count,
        wordCount: 40,
        matched: WORDS.map((_, i) => i < count),
        position: count,
      });
    }
  });

  test.each([0, 1])('every other word, from word %i', (first) => {
    expect(score(WORDS.filter((_, i) => i % 2 === first)).matchPct).toBe(50);
  });

  test('any choice of words from a four-word passage', () => {
    fc.assert(
      fc.property(fc.subarray(['my', 'lamp', 'is', 'lit']), (said) => {
        expect(scoreReading('My lamp is lit.', 'en', said.join(' ')).matchPct).toBe(
          said.length * 25,
        );
      }),
    );
  });

  test.each([0, 1, 2, 3])('skipping line %i costs only that line', (line) => {
    const { matched } = score(LINES.filter((_, i) => i !== line));
    expect(matched).toEqual(WORDS.map((_, i) => Math.floor(i / 10) !== line));
  });

  test.each(['', 'banana'])('a word replaced by "%s" is the only one missed', (other) => {
    WORDS.forEach((word, i) => expect(missed(WORDS.with(i, other))).toEqual([word]));
  });

  test('a word lends no letters to its neighbour', () => {
    const { matched } = scoreReading('We saw a amber light', 'en', 'we saw amber light');
    expect(matched).toEqual([true, true, false, true, true]);
  });

  test('a repeated word has to be said each time', () => {
    expect(scoreReading('shine '.repeat(40), 'en', 'shine '.repeat(10)).matchPct).toBe(25);
    expect(scoreReading('shine '.repeat(40), 'en', 'shine '.repeat(40)).matchPct).toBe(100);
  });

  test('a passage without words scores 0', () => {
    expect(scoreReading('…', 'en', 'hello')).toMatchObject({ matchPct: 0, wordCount: 0 });
  });
});

describe('an honest reader loses nothing', () => {
  test.each([
    ['fillers', WORDS.flatMap((word) => ['um', 'uh', word])],
    ['a stray word before each word', WORDS.flatMap((word, i) => [`okay${i}`, word])],
    ['each word three times', WORDS.flatMap((word) => [word, word, word])],
    ['false starts', WORDS.flatMap((word) => [word.slice(0, 2), word])],
    ['each line twice', LINES.flatMap((line) => [line, line])],
    ['starting over', [LINES[0], LINES[1], TEXT]],
    ['going back for a skipped line', [LINES[0], LINES[2], ...LINES.slice(1)]],
    ['talk around and inside', [CHATTER, LINES[0], CHATTER, ...LINES.slice(1), CHATTER]],
    ['talk before the last word', [...WORDS.slice(0, -1), 'mum what does this say', 'us']],
    ['split words', [TEXT.replace('harbour', 'har bour').replace('above', 'a bove')]],
    ['merged words', [TEXT.replace('lamp with oil', 'lampwithoil')]],
  ])('for %s', (_, heard) => {
    expect(missed(heard)).toEqual([]);
  });

  test('for reading four short words amid talk', () => {
    const heard = `${CHATTER} my lamp is lit ${CHATTER}`;
    expect(scoreReading('My lamp is lit.', 'en', heard).matchPct).toBe(100);
  });
});

describe('a fake fails', () => {
  test('words in reverse', () => {
    expect(score(WORDS.toReversed()).matchPct).toBeLessThan(25);
  });

  test('words in any shuffled order', () => {
    const shuffled = fc.noBias(fc.shuffledSubarray(WORDS, { minLength: WORDS.length }));
    fc.assert(fc.property(shuffled, (words) => score(words).matchPct < 60));
  });

  test('half a reading and then talk', () => {
    expect(score(WORDS.slice(0, 20), CHATTER, CHATTER).matchPct).toBe(50);
  });

  test('half a reading and then talk that shares a few of its words', () => {
    const talk = 'is the water cold or can we go swimming with grandpa after lunch';
    expect(score(WORDS.slice(0, 20), talk).matchPct).toBe(50);
  });

  test('a television left on', () => {
    const television = `${CHATTER} `.repeat(50);
    expect(score(television).matchPct).toBeLessThan(10);
    expect(scoreReading('The lamp is a gift', 'en', television).matchPct).toBeLessThan(60);
  });

  test('one line over and over, when the others begin like it', () => {
    const text =
      'Give thanks for the morning, and give thanks for the bread, and give thanks for the rain.';
    const heard = 'give thanks for the morning '.repeat(3);
    expect(scoreReading(text, 'en', heard).matchedCount).toBe(5);
  });
});

describe('the position', () => {
  test.each([
    ['follows a jump ahead', [LINES[0], 'and no sailor is'], 34],
    ['follows a child who goes back', [...LINES.slice(0, 3), 'she fills a lamp'], 14],
    ['waits through talk', [LINES[0], CHATTER], 10],
  ])('%s', (_, heard, position) => {
    expect(score(heard).position).toBe(position);
  });
});
