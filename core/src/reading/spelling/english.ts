import { latin, unaccented } from './latin';
import { DOUBLED_LETTER, table, type Rules, type Spelling } from './spelling';

/** Old words, and the modern ones that a recogniser writes on hearing them. */
const ARCHAIC = `
  thee:the thy:the,thigh,they thou:though,now thine:nine,dine ye:yee,you,yeah yea:yay,yeah
  hath:has,have hast:has doth:does,duth dost:dust,does art:are shalt:shall wilt:will wast:was
  saith:seth,says,said spake:spoke shew:show shewed:showed unto:onto,into nigh:nye
`;

/** Words whose sound the rules below would not find, respelt as they are said. */
const RESPELT = `
  o:oh owe:oh eye:i aye:i one:won two:to too:to four:for eight:ate hour:our hours:ours our:are
  heir:air their:there theyre:there ewe:you u:you youre:your whole:hole wholly:holy sun:son
  sum:some would:wood read:red lead:led great:grate bear:bare wear:where sew:so soul:sole
  through:threw mr:mister mrs:missus dr:doctor st:saint ok:okay and:an
`;

const VARIANTS = table(ARCHAIC + RESPELT);

/** Endings with a second spoken or written form: contractions, and verbs like maketh and makest. */
const ENDINGS: Rules = [
  [/^can't$/, 'can not'],
  [/^won't$/, 'will not'],
  [/n't$/, ' not'],
  [/'m$/, ' am'],
  [/'re$/, ' are'],
  [/'ve$/, ' have'],
  [/'ll$/, ' will'],
  [/'d$/, ' would'],
  [/^let's$/, 'let us'],
  [/^(s?he|it|that|t?here|what|who)'s$/, '$1 is'],
  [/(..)eth$/, '$1es'],
  [/(...)eth$/, '$1s'],
];

const SOUNDS: Rules = [
  [/^[gk](?=n)|^w(?=r)|^p(?=s)/, ''],
  [/^wh/, 'w'],
  [/mb$/, 'm'],
  [/ph/g, 'f'],
  [/(.)gh|g(?=ns?$)/g, '$1'],
  [/th/g, 'θ'],
  [/sh|[st]i(?=on)/g, 'ʃ'],
  [/t?ch(?!r)/g, 'ʧ'],
  [/c(?=[eiy])|z/g, 's'],
  [/ch?|q/g, 'k'],
  [/x/g, 'ks'],
  [/d?g(?=e[ds]?$)/, 'j'],
  [/^([^aeiouy]*[aeiouy].*[^aeiou])e([ds]?)$/, '$1$2'],
  [/e[ae]|ie/g, 'i'],
  [/[ae][iy]/g, 'a'],
  [/o[aeuw]|oh$|a[uw](?![aeiouh])|al(?=k)/g, 'o'],
  [/(.)y/g, '$1i'],
];

function variants(written: string): string[] {
  const word = written.replace('’', "'");
  const endings = ENDINGS.filter((rule) => rule[0].test(word));
  return [
    ...(VARIANTS.get(word.replace("'", '')) ?? []),
    ...endings.map(([ending, other]) => word.replace(ending, other)),
  ];
}

const bySound = latin(SOUNDS, variants);

export const english: Spelling = {
  ...bySound,
  // No rules get all of English right, so the word as it is spelt stays among its forms.
  fold: (word) => [...bySound.fold(word), unaccented(word).replace(...DOUBLED_LETTER)],
  // English spelling says little about a vowel, and young children say f, s or d for th.
  alike: 'aeiou iy uw bp bv vw fv dt gk mn lr sʃ ʃʧj θf θs θdt',
};
