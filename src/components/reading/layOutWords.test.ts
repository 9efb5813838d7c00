import { countWords } from '@lamplit/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutWords } from './layOutWords';

test.each([
  [
    'She said, “Come in.”\n(Wipe your feet.)',
    [
      ['She', 'said,', '“Come', 'in.”'],
      ['(Wipe', 'your', 'feet.)'],
    ],
  ],
  ['Elle dit : « Entre donc ! »', [['Elle', 'dit :', '« Entre', 'donc ! »']]],
  ['Dijo: ¿vienes ya?', [['Dijo:', '¿vienes', 'ya?']]],
  ['Sie rief: „Komm!“ Dann', [['Sie', 'rief:', '„Komm!“', 'Dann']]],
  ['她说：“请进。”', [['她', '说：', '“请', '进。”']]],
  [
    'ਘਰ ਆਓ ॥\nਚਾਹ ਪੀਓ ॥',
    [
      ['ਘਰ', 'ਆਓ ॥'],
      ['ਚਾਹ', 'ਪੀਓ ॥'],
    ],
  ],
])('keeps each mark with its word: %j', (text, lines) => {
  expect(layOutWords(text).map((line) => line.map(({ shown }) => shown))).toEqual(lines);
});

test('shows every character, in as many pieces as the score has words', () => {
  const pieces = fc.array(
    fc.constantFrom('owl', 'בַּיִת', '灯', ' ', '\n', '“', '”', '« ', ',', '—', '־', 'ﷺ', '-'),
    { size: 'medium' },
  );
  fc.assert(
    fc.property(pieces, pieces, (before, after) => {
      const text = [...before, 'lamp', ...after].join('');
      const words = layOutWords(text).flat();
      expect(words).toHaveLength(countWords(text));
      expect(
        words
          .map(({ shown }) => shown)
          .join('')
          .replace(/\s/g, ''),
      ).toBe(text.replace(/\s/g, ''));
    }),
  );
});
