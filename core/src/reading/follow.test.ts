import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { followReading, scoreReading, tokenise } from '.';
import { LANGUAGES } from '../passage';
import { soundsOf } from './sounds';

vi.mock('./sounds', { spy: true });

const PASSAGES = [
  ['en', "The lamp is lit, and the lamp won't fail for one hundred and forty thousand nights."],
  ['fr', 'L’huile de la lampe brûle-t-elle douze mille nuits ?'],
  ['he', 'תּוֹדָה לַה׳ עַל־הַנֵּר וְעַל הָאֹהֶל'],
  ['zh', '小灯亮了40天，小灯还亮着𠀀。'],
  ['pa', 'ੴ ਦੀਵਾ ਸਾਰੀ ਰਾਤਿ ਜਗਦਾ ਹੈ ॥੧॥'],
];
/** Pieces that change where a token ends. */
const ODDMENTS = [
  ...` ,.'"-*׳\u202F\u2009\u200D\u0301`,
  '140',
  '0',
  '000',
  'um',
  't',
  '\uD840',
  '\uDC00',
];

test.each(PASSAGES)('every update in %s agrees with scoring afresh', (language, text) => {
  const words = tokenise(text).flatMap((word) => [
    word.text,
    ` ${word.text}`,
    text.slice(word.start),
  ]);
  const piece = fc.oneof(fc.constantFrom(...words), fc.constantFrom(...ODDMENTS));
  const edit = fc.record({
    back: fc.oneof(fc.constant(0), fc.nat(6), fc.nat(200)),
    removed: fc.nat(12),
    added: fc.array(piece, { maxLength: 4 }),
  });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 15, size: 'max' }), (edits) => {
      const follower = followReading(text, language);
      let heard = '';
      const results = edits.map(({ back, removed, added }) => {
        const at = Math.max(0, heard.length - back);
        heard = heard.slice(0, at) + added.join('') + heard.slice(at + removed);
        return [follower.update(heard), scoreReading(text, language, heard)];
      });
      // Comparing at the end also shows that a later update changed no earlier result.
      for (const [followed, scored] of results) expect(followed).toEqual(scored);
    }),
  );
});

test('an update hears only the tokens that changed', () => {
  const [language, text] = PASSAGES[0];
  const follower = followReading(text, language);
  const long = `${text} `.repeat(100);
  follower.update(`${long}the lamb is`);
  vi.mocked(soundsOf).mockClear();
  follower.update(`${long}the lamp is lit`);
  expect(vi.mocked(soundsOf).mock.calls.map(([word]) => word)).toEqual(['lamp', 'is', 'lit']);
});

test('any text read exactly is matched in full, in any language', () => {
  const number = fc.bigInt({ min: 0n, max: 10n ** 12n }).map(String);
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[a-z0-9'.,-]+$/),
    number,
  );
  fc.assert(
    fc.property(fc.array(word), fc.constantFrom(...LANGUAGES), (words, language) => {
      const text = words.join(' ');
      expect(scoreReading(text, language, text).matched).not.toContain(false);
    }),
    { numRuns: 1000 },
  );
});
