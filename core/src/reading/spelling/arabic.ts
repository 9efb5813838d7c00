import { bareLetters, DOUBLED_LETTER, rewrite, swapper } from './spelling';
import type { Rules, Spelling } from './spelling';

const DAGGER_ALEF = /\u0670/g;
const SHORT_VOWEL = /[\u064B-\u0650]/;

/** Where Uthmani script writes another letter than standard spelling does. */
const UTHMANI: Rules = [
  // A waw or an inner alef maqsura that only carries a dagger alef is read as that alef.
  [/و\u0670|ى\u0670(?=\p{M}*\p{Lo})/gu, 'ا'],
  [/ى\u0670/g, 'ى'],
  // Small letters inside a word are full letters in standard spelling.
  [/[\u06E6\u06E7](?=\p{M}*\p{Lo})/gu, 'ي'],
  [/\u06E5(?=\p{M}*\p{Lo})/gu, 'و'],
  [/\u06E8/g, 'ن'],
];

/** Hamza on a seat goes with the marks. Recognisers write the rest of these interchangeably. */
const sameSounds = swapper('ٱ:ا ىی:ي ة:ه ک:ك ء:');

/** Some surahs open with letters that are read out by name. */
const OPENING_LETTERS = /^(?:الم[صر]?|الر|كهيعص|طه|طسم?|يس|حم|عسق|[صقن])$/;
const letterNames = swapper(
  'ا:الف ل:لام م:ميم ص:صاد ر:را ك:كاف ه:ها ي:يا ع:عين ط:طا س:سين ح:حا ق:قاف ن:نون',
);

const plain = (word: string) => sameSounds(bareLetters(word)).replace(...DOUBLED_LETTER);

export const arabic: Spelling = {
  fold(word) {
    const standard = rewrite(word, UTHMANI);
    const short = plain(standard);
    if (OPENING_LETTERS.test(short) && !SHORT_VOWEL.test(word)) return [short, letterNames(short)];
    // Standard spelling writes the dagger alef out in most words, but not in all.
    return [short, plain(standard.replace(DAGGER_ALEF, 'ا'))];
  },
  alike: 'تط ته ثسص دض ذزظ دذ ضظ قك حه حخ خغ اع اه اوي من',
  faint: 'اوي',
};
