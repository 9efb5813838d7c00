import { bareLetters, DOUBLED_LETTER, rewrite, swapper } from './spelling';
import type { Rules, Spelling } from './spelling';

const sameSounds = swapper('ъь: э:е ы:и щ:ш');

const RULES: Rules = [[/тс|дс|тц/g, 'ц'], DOUBLED_LETTER];

export const russian: Spelling = {
  // Stress marks and the dots of ё go; й is a letter of its own, so it is set aside as j.
  fold: (word) => [rewrite(sameSounds(bareLetters(word.replace(/й/g, 'j'))), RULES)],
  alike: 'ао еия ая ую оу иj бп вф гкх дт жшч зсц мн лр',
  faint: 'аеиоуяюj',
};
