import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countWords, tokenise } from '.';

test.each([
  ['punctuation', '“Light it,” she said—twice; (then) rest…', 'Light|it|she|said|twice|then|rest'],
  ['apostrophes', "Don't touch Ali’s 'lamp'", "Don't|touch|Ali’s|lamp"],
  ['Turkish suffixes', "Ankara'nın ışığı İzmir’de", "Ankara'nın|ışığı|İzmir’de"],
  ['hyphenated names', 'Giê-su và Y-sơ-ra-ên - Beth-el', 'Giê-su|và|Y-sơ-ra-ên|Beth-el'],
  ['numbers', '144,000 lamps, 3.5 jars, 1, 2 and 12 000', '144,000|lamps|3.5|jars|1|2|and|12 000'],
  ['the maqaf', 'עַל־הַשֻּׁלְחָן נֵר׃', 'עַל|הַשֻּׁלְחָן|נֵר'],
  ['the geresh', 'תודה לַה׳ ה׳ ג׳ירפה תנ״ך', 'תודה|לַה׳|ה׳|ג׳ירפה|תנ״ך'],
  ['a typed geresh', `תודה ה' תנ"ך "נר"`, `תודה|ה'|תנ"ך|נר`],
  ['Uthmani marks', '۞ ٱلۡقَلَمُ ۖ لَهُۥ هَـٰذَاۚ ۩', 'ٱلۡقَلَمُ|لَهُۥ|هَـٰذَاۚ'],
  ['a mark on a thin space', 'قَرَ\u2009\u0670تُم', 'قَرَ\u2009\u0670تُم'],
  ['honorifics', 'The Prophet ﷺ smiled النبيﷺ', 'The|Prophet|smiled|النبي'],
  ['Gurmukhi', 'ੴਦੀਵਾ ਜਗਦਾ ਹੈ ॥੧॥੨॥', 'ੴ|ਦੀਵਾ|ਜਗਦਾ|ਹੈ'],
  ['Arabic verse numbers', 'قلم ۝١٢ باب ﴿٣﴾', 'قلم|باب'],
  ['Devanagari', 'ॐ दीपक क्\u200Dया जलता है।', 'ॐ|दीपक|क्\u200Dया|जलता|है'],
  ['Chinese', '点灯，　40天LED灯𠀀。', '点|灯|4|0|天|LED|灯|𠀀'],
])('handles %s', (_, text, words) => {
  expect(tokenise(text).map((word) => word.text)).toEqual(words.split('|'));
  expect(countWords(text)).toBe(words.split('|').length);
});

test('words are slices of the text, in order and apart', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (text) => {
      let reached = 0;
      for (const word of tokenise(text)) {
        expect(word.text).toBe(text.slice(word.start, word.end));
        expect(word.start).toBeGreaterThanOrEqual(reached);
        reached = word.end;
      }
    }),
  );
});
