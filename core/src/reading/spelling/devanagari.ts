import { DOUBLED_LETTER, rewrite, swapper, table, type Rules, type Spelling } from './spelling';

/**
 * A vowel is the same sound as a letter or as a sign, so both become one Latin letter; capitals
 * are the long ones. The nasal marks become n. Nukta, virama and avagraha are not sounds.
 */
const sameSounds = swapper(`
  अ:a आाऑॉ:A इि:i ईी:I उु:u ऊू:U एेऍॅ:e ऐै:E ओो:o औौ:O ऋृॠॄ:रi
  \u0901\u0902:n \u0903:ह ण:न ष:श ॐ:oम \u093C\u094Dऽ\u0951\u0952\u200C\u200D'’:
`);

const BEFORE: Rules = [
  // A half nasal before a consonant is also written as a dot.
  [/[ङञणनम]\u094D(?=[क-भश-ह])/g, '\u0902'],
  [/ज\u094Dञ/g, 'गय'],
  [/क\u094Dख/g, 'ख'],
  [/च\u094Dछ/g, 'छ'],
  [/द\u094Dध/g, 'ध'],
];
/** The glide in गयी and लिये is optional. */
const AFTER: Rules = [[/(.)य(?=[Ie])/g, '$1'], DOUBLED_LETTER];

const SPOKEN = table('यह:ये वह:वो वे:वो न:ना');

export const foldDevanagari = (word: string): string =>
  rewrite(sameSounds(rewrite(word.normalize('NFD'), BEFORE)), AFTER);

export const hindi: Spelling = {
  fold: (word) => [word, ...(SPOKEN.get(word) ?? [])].map(foldDevanagari),
  alike: 'aA iI uU eE oO Ie Uo iय uव कखगघ चछजझ टठडढ तथदध टत डद डर पफबभ बव सश nनम',
  faint: 'aAiIuUeEoOnहय',
};
