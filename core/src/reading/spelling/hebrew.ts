import { bareLetters, DOUBLED_LETTER, rewrite, swapper } from './spelling';
import type { Rules, Spelling } from './spelling';

/** Final letters, and letters that modern speech does not tell apart. */
const sameSounds = swapper('ך:כ ם:מ ן:נ ף:פ ץ:צ ט:ת ע:א');

/** Unpointed Hebrew writes a vav or a yod where pointed text has only a vowel point. */
const FULL_SPELLING: Rules = [
  [/[\u05B9\u05BB](?!\p{M}*[אה]$)/gu, 'ו'],
  [/\u05B4(?!\p{M}*[א-ת]\u05B0)/gu, 'י'],
];

/** The divine name as it is printed, after any one-letter prefixes. */
const DIVINE_NAME = /^(ו?ש?[בכלמ]?)(?:יהוה|יי|[הד][׳'’]|אדו?ני)$/;
/** What a reader says for it, and what a recogniser writes for that. */
const SAID_FOR_THE_NAME = ['אדוני', 'אדני', 'השם', 'יהוה'];
/** Outside prayer, many say Elokim and Elokeinu for Elohim and Eloheinu. */
const ELOHIM = /^([ובכלמשה]{0,3})אלו?[הק](?=י)/;

function spokenForms(word: string): string[] {
  const name = DIVINE_NAME.exec(word.replace(/\p{M}/gu, ''));
  const bare = bareLetters(word);
  if (name) return [bare, ...SAID_FOR_THE_NAME.map((said) => name[1] + said)];
  if (ELOHIM.test(bare)) return [bare.replace(ELOHIM, '$1אלוה'), bare.replace(ELOHIM, '$1אלוק')];
  return [bare, bareLetters(rewrite(word, FULL_SPELLING))];
}

export const hebrew: Spelling = {
  fold: (word) => spokenForms(word).map((form) => sameSounds(form).replace(...DOUBLED_LETTER)),
  alike: 'אה כח כק בו בפ סש סזצ דת גק מנ',
  faint: 'אהוי',
};
