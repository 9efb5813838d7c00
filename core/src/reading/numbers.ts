import * as ar from 'n2words/ar-SA';
import * as de from 'n2words/de-DE';
import * as en from 'n2words/en-US';
import * as es from 'n2words/es-ES';
import * as fr from 'n2words/fr-FR';
import * as he from 'n2words/he-IL';
import * as hi from 'n2words/hi-IN';
import * as id from 'n2words/id-ID';
import * as it from 'n2words/it-IT';
import * as ko from 'n2words/ko-KR';
import * as pa from 'n2words/pa-IN';
import * as pt from 'n2words/pt-PT';
import * as ru from 'n2words/ru-RU';
import * as tr from 'n2words/tr-TR';
import * as vi from 'n2words/vi-VN';
import * as zh from 'n2words/zh-Hans-CN';

import type { Language } from '../passage';
import { table } from './spelling/spelling';

type Wording = (value: number) => string | string[];

/** Forms that depend on gender, case or what is counted, which n2words does not give. */
function listed(entries: string): Wording {
  const forms = table(entries);
  return (value) => forms.get(String(value)) ?? [];
}

const KOREAN_TENS = ',열,스물,서른,마흔,쉰,예순,일흔,여든,아흔'.split(',');
const KOREAN_UNITS = ',한,두,세,네,다섯,여섯,일곱,여덟,아홉'.split(',');
const nativeKorean: Wording = (n) =>
  n < 100 ? `${KOREAN_TENS[Math.floor(n / 10)]}${KOREAN_UNITS[n % 10]}` : [];

/** Years are read digit by digit, and 两 stands for 二 before a measure. */
const chinese: Wording = (n) => {
  const plain = zh.toCardinal(n, { formal: false }).replace(/^一十/, '十');
  const digits = String(n).replace(/\d/g, (digit) => zh.toCardinal(digit, { formal: false }));
  return [plain, plain.replace(/^二(?!十)/, '两'), digits].map((form) => [...form].join(' '));
};

const english: Wording = (n) => {
  const british = en.toCardinal(n, { and: true });
  const isYear = n > 1100 && n < 2100 && n % 100 >= 10;
  const year = isYear ? [`${en.toCardinal(Math.floor(n / 100))} ${en.toCardinal(n % 100)}`] : [];
  return [en.toCardinal(n), british, british.replace(/^one /, 'a '), ...year];
};

/** The first wording of each language is its plain cardinal. */
const WORDINGS: Record<Language, readonly [Wording, ...Wording[]]> = {
  en: [english, en.toOrdinal],
  es: [
    es.toCardinal,
    es.toOrdinal,
    (n) => es.toCardinal(n, { gender: 'feminine' }),
    listed('1:un'),
  ],
  fr: [fr.toCardinal, fr.toOrdinal, listed('1:une')],
  de: [de.toCardinal, de.toOrdinal, listed('1:ein,eine 100:hundert 1000:tausend')],
  it: [it.toCardinal, it.toOrdinal, listed('1:un,una')],
  pt: [pt.toCardinal, pt.toOrdinal, listed('1:uma 2:duas')],
  ru: [
    ru.toCardinal,
    ru.toOrdinal,
    (n) => ru.toCardinal(n, { gender: 'feminine' }).replace(/^одна /, ''),
    listed('1:одного 2:двух,двое 3:трёх,трое 4:четырёх 100:ста'),
  ],
  tr: [tr.toCardinal, tr.toOrdinal],
  ar: [
    ar.toCardinal,
    ar.toOrdinal,
    (n) => ar.toCardinal(n, { gender: 'feminine' }),
    (n) => ar.toCardinal(n).replace(/[وا]ن(?= |$)/g, 'ين'),
  ],
  he: [
    he.toCardinal,
    he.toOrdinal,
    listed(`1:אחד 2:שניים,שני,שתי 3:שלושה,שלושת 4:ארבעה 5:חמישה 6:שישה,ששת 7:שבעה,שבעת
      9:תשעה 10:עשרה,עשרת 12:שניםעשר`),
  ],
  hi: [hi.toCardinal, hi.toOrdinal],
  pa: [pa.toCardinal, pa.toOrdinal, hi.toCardinal],
  id: [id.toCardinal, id.toOrdinal],
  vi: [vi.toCardinal, (n) => vi.toCardinal(n).replace('nghìn', 'ngàn'), listed('1:nhất 4:tư')],
  zh: [chinese],
  ko: [ko.toCardinal, nativeKorean, listed('1:하나,첫 2:둘 3:셋 4:넷 20:스무')],
};

/** Longer runs of digits are not quantities, and are read one digit at a time. */
const MAX_DIGITS = 9;
const THOUSANDS_SEPARATOR = /[.,٬\s](?=\d{3}(?!\d))/g;
/** What follows the digits in 3rd, 1er, 2ème and 1º. */
const ORDINAL_ENDING = /^(?:st|nd|rd|th|er|[eè]?re|[eè]me|[eoa])$/;

function wordings(digits: string, language: Language): string[] {
  const all = WORDINGS[language];
  const value = Number(digits);
  if (value > 0 && digits.length <= MAX_DIGITS) return all.flatMap((wording) => wording(value));
  return [Array.from(digits, (digit) => [all[0](Number(digit))].flat()[0]).join(' ')];
}

/** The ways to say a word that holds ASCII digits, each as words with spaces between them. */
export function spellNumbers(word: string, language: Language): string[] {
  const [before, digits = '', ...rest] = word.replace(THOUSANDS_SEPARATOR, '').split(/(\d+)/);
  const after = rest.map((piece, i) => (i % 2 ? wordings(piece, language)[0] : piece)).join(' ');
  const endings = ORDINAL_ENDING.test(after) ? ['', after] : [after];
  return wordings(digits, language).flatMap((number) =>
    endings.map((ending) => `${before} ${number} ${ending}`),
  );
}
