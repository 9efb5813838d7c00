import { LANGUAGES } from '@lamplit/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinParts, joinVerses } from '../src/join';

it.each([
  ['en', 'we walk;\nwe sing,', 'We walk;\nwe sing.'],
  ['en', 'We walk', 'We walk.'],
  ['en', '“We walk to the river.', 'We walk to the river.'],
  ['en', 'We walk to the river.’ ”', 'We walk to the river.'],
  ['en', 'She said, “Tell them, ‘Come along.', 'She said, “Tell them, ‘Come along.’”'],
  ['en', 'She said, “Come.\n“Bring bread.”', 'She said, “Come.\nBring bread.”'],
  ['en', 'She said, “Come along,”', 'She said, “Come along.”'],
  ['en', 'Say, ‘Don’t take the ducks’ bread.’', 'Say, ‘Don’t take the ducks’ bread.’'],
  ['en', 'We call them ‘ducks’ here.', 'We call them ‘ducks’ here.'],
  ['en', 'Come." She said, "Bring bread.', 'Come. She said, "Bring bread."'],
  ['es', '¡vamos al río,', '¡Vamos al río!'],
  ['pt', 'Venha ao rio’.', 'Venha ao rio.'],
  ['it', 'Aspetta un po’.', 'Aspetta un po’.'],
  ['ko', '우리는 ‘오리’라고 불러요.', '우리는 ‘오리’라고 불러요.'],
  ['fr', 'Elle dit : « Viens à l’eau ;', 'Elle dit : « Viens à l’eau. »'],
  ['fr', 'Viens à l’eau ».', 'Viens à l’eau.'],
  ['de', 'Sie sagt: „Komm mit,', 'Sie sagt: „Komm mit.“'],
  ['de', 'Komm mit.“', 'Komm mit.'],
  ['tr', 'ırmağa iniyoruz,', 'Irmağa iniyoruz.'],
  ['tr', 'iki ördek var.', 'İki ördek var.'],
  ['zh', '她说：“我们去河边，', '她说：“我们去河边。”'],
  ['hi', 'हम नदी तक चलते हैं,', 'हम नदी तक चलते हैं।'],
  ['ar', 'نمشي إلى النهر،', 'نمشي إلى النهر.'],
  ['he', 'קראנו תנ"ך בבית."', 'קראנו תנ"ך בבית.'],
])('tidies %s: %s', (language, cut, tidy) => {
  expect(joinVerses(cut.split('\n'), language)).toBe(tidy);
});

it('leaves an untouched edition as it is', () => {
  expect(joinVerses(['نمشي', 'إلى النهر'], 'ar', { untouched: true })).toBe('نمشي\nإلى النهر');
});

it('puts no space between the parts of a Chinese verse', () => {
  expect(joinParts(['我们走，', '我们唱。'], 'zh')).toBe('我们走，我们唱。');
});

it('never adds, drops or changes a letter', () => {
  const verse = fc.string({ unit: fc.constantFrom(...'abs河 ,;.“”‘’«»„"()') });
  const letters = (text) => text.toLowerCase().replace(/\P{L}/gu, '');
  fc.assert(
    fc.property(fc.array(verse), fc.constantFrom(...LANGUAGES), (verses, language) => {
      expect(letters(joinVerses(verses, language))).toBe(letters(verses.join('')));
    }),
  );
});
