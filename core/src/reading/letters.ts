import type { Lexicon } from './lexicon';
import type { Sound } from './sounds';

// A lost or a different letter costs its weight, and a similar one, such as p for b, half of it.
/** A letter too many costs less than a lost one, since all of the word may still be there. */
const EXTRA_COST = 0.55;
/** The start of a word waits for its end unless more than this share of it is misheard. */
const SPLIT_TOLERANCE = 0.8;

// Evidence is counted in letters: a long word is less likely than a short one to be heard by chance.
/** What any word is worth on top of its letters. */
const WORD_EVIDENCE = 2;
/** Letters beyond these add nothing, so that no single word outweighs a phrase. */
const MAX_LETTER_EVIDENCE = 6;
/** Taken off for finding two words in one token, so that a plainer explanation wins. */
const MERGE_COST = 1.5;
/** Likewise for finding one word in two tokens. */
const SPLIT_COST = 1;

/** A word of the passage that is partly heard. */
export interface Progress {
  word: number;
  sound: Sound;
  /** The edit distance from what was heard to the word's first 0, 1, 2… letters. */
  costs: readonly number[];
  /** From the earlier words that ran into this one with no space between. */
  evidence: number;
}

/** Told what a token turned out to be. */
export interface Listener {
  /** The token ends with a word, and `end` is the index after that word. */
  finished(end: number, evidence: number): void;
  /** The token ends inside a word, which the next token may complete. */
  unfinished(progress: Progress): void;
}

/** A word that is only just recognisable is no evidence: it counts only in a reading's company. */
function evidenceFor(sound: Sound, cost: number): number {
  const full = WORD_EVIDENCE + Math.min(sound.codes.length, MAX_LETTER_EVIDENCE);
  return full * (1 - cost / sound.allowance);
}

/** The evidence if the token is exactly the word, or 0. Such a token lends no letters to another. */
export function exactEvidence(word: readonly Sound[], token: readonly Sound[]): number {
  let evidence = 0;
  for (let i = 0; i < word.length; i++) {
    const sound = word[i]!;
    for (let j = 0; j < token.length; j++) {
      if (sound.letters === token[j]!.letters) evidence = Math.max(evidence, evidenceFor(sound, 0));
    }
  }
  return evidence;
}

/** Moves `costs` on by one heard letter, and returns the lowest of them. */
function hearLetter(costs: number[], sound: Sound, heard: Sound, at: number): number {
  const { codes, groups, weights } = sound;
  const code = heard.codes[at]!;
  const group = heard.groups[at]!;
  const heardWeight = heard.weights[at]!;
  const extra = Math.round(heardWeight * EXTRA_COST);
  let diagonal = costs[0]!;
  let cost = (costs[0] = diagonal + extra);
  let lowest = cost;
  // The hottest loop, and Hermes has no JIT to inline Math.min.
  for (let i = 0; i < codes.length; i++) {
    const weight = weights[i]!;
    if (codes[i] !== code) {
      diagonal += groups[i]! & group ? weight >> 1 : weight > heardWeight ? weight : heardWeight;
    }
    cost += weight;
    if (diagonal < cost) cost = diagonal;
    diagonal = costs[i + 1]!;
    if (diagonal + extra < cost) cost = diagonal + extra;
    costs[i + 1] = cost;
    if (cost < lowest) lowest = cost;
  }
  return lowest;
}

/** By the offset in a token at which a word ended, the best evidence up to there. */
type Merges = Map<number, number>;

function hearWord(
  progress: Progress,
  heard: Sound,
  from: number,
  listener: Listener,
  merges?: Merges,
): Merges | undefined {
  const { word, sound, evidence } = progress;
  const costs = progress.costs.slice();
  const whole = sound.codes.length;
  const last = heard.codes.length - 1;
  for (let at = from; at <= last; at++) {
    const before = costs[whole]!;
    const lowest = hearLetter(costs, sound, heard, at);
    if (lowest > sound.allowance) break;
    const cost = costs[whole]!;
    if (cost <= sound.allowance) {
      const total = evidence + evidenceFor(sound, cost);
      if (at === last) listener.finished(word + 1, total);
      else if (cost < before && total > (merges?.get(at + 1) ?? -Infinity)) {
        (merges ??= new Map()).set(at + 1, total);
      }
    }
    if (
      at === last &&
      lowest < cost &&
      lowest <= sound.unheard[costs.lastIndexOf(lowest)]! * SPLIT_TOLERANCE
    ) {
      listener.unfinished({ word, sound, costs, evidence: evidence - SPLIT_COST });
    }
  }
  return merges;
}

/**
 * Hears one token as the rest of a word, and as the words after it while letters are left over.
 * Every letter of the token is charged to a word that counts, so "a" is not found in "banana".
 */
export function hearToken(
  words: Lexicon['words'],
  progress: Progress,
  token: readonly Sound[],
  listener: Listener,
): void {
  for (let i = 0; i < token.length; i++) {
    const heard = token[i]!;
    let merges = hearWord(progress, heard, 0, listener);
    for (let word = progress.word + 1; merges && word < words.length; word++) {
      if (exactEvidence(words[word]!, token) > 0) break;
      const starts = merges;
      merges = undefined;
      for (const [from, evidence] of starts) {
        for (const sound of words[word]!) {
          const next = { word, sound, costs: sound.unheard, evidence: evidence - MERGE_COST };
          merges = hearWord(next, heard, from, listener, merges);
        }
      }
    }
  }
}
