import { bareLetters, DOUBLED_LETTER, rewrite, swapper, table } from './spelling';
import type { Rules, Spelling } from './spelling';

/** Letters that Unicode does not split into a base and an accent. */
const plainLetters = swapper('ß:ss œ:oe æ:ae ø:o ł:l ı:i đ:d');

/** Jewish readers say one of these for another, whatever language they read in. */
const DIVINE_NAMES = table(`
  hashem:adonai adonai:hashem elohim:elokim elokim:elohim eloheinu:elokeinu elokeinu:eloheinu
`);

/** In the rules, ʃ stands for the sound in "ship", ʧ for that in "chip" and θ for that in "thin". */
const ALIKE = 'ae eiy ao ouw bp bvw fv dt gk mn lr szʃ ʃʧj jy';

export function unaccented(word: string): string {
  return /^[a-z]*$/.test(word) ? word : plainLetters(bareLetters(word));
}

/** A language in Latin letters. `variants` gives a word's other spoken forms, in its own spelling. */
export function latin(rules: Rules, variants: (word: string) => string[] = () => []): Spelling {
  const allRules = [...rules, DOUBLED_LETTER];
  const foldWord = (word: string) => rewrite(unaccented(word), allRules);
  return {
    alike: ALIKE,
    faint: 'aeiouh',
    fold: (word) =>
      [word, ...(DIVINE_NAMES.get(unaccented(word)) ?? []), ...variants(word)].map((form) =>
        form.split(' ').map(foldWord).join(''),
      ),
  };
}

export const german = latin([
  [/t?sch/g, 'ʃ'],
  [/chs|x/g, 'ks'],
  [/ch/g, 'x'],
  [/ph|v/g, 'f'],
  [/qu/g, 'kw'],
  [/c/g, 'k'],
  [/th|dt|d$/g, 't'],
  [/t[sz]/g, 'z'],
  [/([aeiou])h/g, '$1'],
  [/[ae][iy]/g, 'ai'],
  [/ie|y/g, 'i'],
]);

export const turkish = latin([[/x/g, 'ks']], (word) =>
  // Soft g only lengthens the vowel before it.
  word.includes('ğ') ? [word.replace(/ğ/g, '')] : [],
);

export const indonesian = latin([
  [/kh|q/g, 'k'],
  [/s[hy]/g, 'ʃ'],
  [/dz/g, 'z'],
  [/([dt])h/g, '$1'],
  [/c/g, 'ʧ'],
  [/v/g, 'f'],
  [/ng/g, 'n'],
]);

/** Tones go with the accents. The first sounds merged here are the same in northern speech. */
export const vietnamese: Spelling = {
  ...latin(
    [
      [/^(?:tr|ch)/, 'ʧ'],
      [/^gi(?=[aeou])|^r|^g(?=i)/, 'z'],
      [/^x/, 's'],
      [/^ph/, 'f'],
      [/^th/, 'θ'],
      [/^kh/, 'x'],
      [/ngh?|nh$/g, 'ŋ'],
      [/^gh/, 'g'],
      [/ch$|[cq]/g, 'k'],
      [/y/g, 'i'],
    ],
    (word) => (word.startsWith('d') ? [`z${word.slice(1)}`] : []),
  ),
  alike: `${ALIKE} nŋ tθ kx kt`,
  syllabic: true,
};
