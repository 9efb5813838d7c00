import { pinyin } from 'pinyin-pro';

import { unaccented } from './latin';
import { rewrite, swapper, type Rules, type Spelling } from './spelling';

/** Scripture's reverent "you" is said like the everyday one; the dictionary has only a surname. */
const everyday = swapper('祢禰袮:你');

/** Differences that much of China does not make: zh and z, ch and c, sh and s, -ng and -n. */
const ACCENTS: Rules = [
  [/^([zcs])h/, '$1'],
  [/ng$/, 'n'],
];

/** A character folds to each of its readings without the tone, so homophones and both forms agree. */
export const chinese: Spelling = {
  fold(word) {
    if (/^[\0-\u2FFF]/.test(word)) return [unaccented(word)];
    const readings = pinyin(everyday(word), { toneType: 'none', multiple: true, type: 'array' });
    return readings.map((reading) => rewrite(unaccented(reading), ACCENTS));
  },
  alike: 'bp dt gk jq jz qc xs zc ln lr fh mn ae eo ei ou',
  faint: '',
  syllabic: true,
};
