import type { Language } from '../passage';
import { toAsciiDigits } from '../text';
import { spellNumbers } from './numbers';
import { SPELLINGS, type Spelling } from './spelling';
import { HYPHENS } from './tokenise';

/** What a consonant weighs. Whole numbers keep the sums exact, and quick without a JIT. */
const LETTER_WEIGHT = 100;
/** A vowel or another faint letter says less about which word it is. */
const FAINT_WEIGHT = 80;
/** A word counts when its mishearings cost at most this share of its weight… */
const TOLERANCE = 0.45;
/** …less this, because short words resemble each other by chance: दी must not pass for दो. */
const CHANCE_WEIGHT = 30;
/** In a one-syllable word that leaves room for a similar sound, but not for a different one. */
const SYLLABLE_TOLERANCE = 0.24;
/** Folding is the slowest step and words recur, so this many are remembered per language. */
const REMEMBERED_WORDS = 8000;

/** One way to say a word. The lists have an entry for each letter. */
export interface Sound {
  letters: string;
  codes: number[];
  /** A bit for each group of similar letters that the letter is in. */
  groups: number[];
  weights: number[];
  /** The weight of the first 0, 1, 2… letters, which is the cost of having heard none of them. */
  unheard: number[];
  /** The most that mishearings may cost before this is no longer the word. */
  allowance: number;
}

function toSound(letters: string, spelling: Spelling): Sound {
  const alike = spelling.alike.split(' ');
  const sound: Sound = { letters, codes: [], groups: [], weights: [], unheard: [0], allowance: 0 };
  let total = 0;
  for (const letter of letters) {
    const weight = spelling.faint.includes(letter) ? FAINT_WEIGHT : LETTER_WEIGHT;
    sound.codes.push(letter.codePointAt(0)!);
    sound.groups.push(
      alike.reduce((bits, group, i) => (group.includes(letter) ? bits | (1 << i) : bits), 0),
    );
    sound.weights.push(weight);
    sound.unheard.push((total += weight));
  }
  sound.allowance = spelling.syllabic
    ? total * SYLLABLE_TOLERANCE
    : (total - CHANCE_WEIGHT) * TOLERANCE;
  return sound;
}

const PART = new RegExp(`[^ .,${HYPHENS}]+`, 'gu');

/** Parts fold one by one, as they would if a recogniser wrote them as separate words. */
function foldPhrase(phrase: string, spelling: Spelling): string[] {
  const parts = (phrase.match(PART) ?? []).map(spelling.fold);
  if (parts.length === 1) return parts[0]!;
  return [0, -1].map((choice) => parts.map((forms) => forms.at(choice)).join(''));
}

function fold(written: string, language: Language): Sound[] {
  const spelling = SPELLINGS[language];
  const word = toAsciiDigits(written.normalize('NFKC').toLowerCase());
  const phrases = /\d/.test(word) ? spellNumbers(word, language) : [word];
  const forms = phrases.flatMap((phrase) => foldPhrase(phrase, spelling)).filter(Boolean);
  return Array.from(new Set(forms.length > 0 ? forms : [word]), (form) => toSound(form, spelling));
}

const remembered: Partial<Record<Language, Map<string, readonly Sound[]>>> = {};

/** Every way to say a word. A new one is kept in `memory`, by default for as long as the app runs. */
export function soundsOf(
  word: string,
  language: Language,
  memory: Map<string, readonly Sound[]> = (remembered[language] ??= new Map()),
): readonly Sound[] {
  let sounds = remembered[language]?.get(word) ?? memory.get(word);
  if (!sounds) {
    if (memory.size >= REMEMBERED_WORDS) memory.clear();
    memory.set(word, (sounds = fold(word, language)));
  }
  return sounds;
}
