import type { Language } from '../passage';
import { soundsOf, type Sound } from './sounds';

/** Words are looked up by this many opening letters, so a wrong ending or a merge still finds them. */
const KEY_LENGTH = 3;

const keyOf = (sound: Sound) => sound.letters.slice(0, KEY_LENGTH);

/** A passage's words as sounds. */
export interface Lexicon {
  /** For each word, the ways to say it. */
  words: readonly (readonly Sound[])[];
  /** The ways in which a token of the transcript may have been said. */
  soundsOfToken(token: string): readonly Sound[];
  /** The indexes of the words that begin like this sound, in order. */
  placesOf(sound: Sound): readonly number[] | undefined;
}

export function buildLexicon(printed: string[], language: Language): Lexicon {
  const words = printed.map((word) => soundsOf(word, language));
  const places = new Map<string, number[]>();
  words.forEach((sounds, index) => {
    for (const sound of sounds) {
      const key = keyOf(sound);
      const known = places.get(key);
      if (!known) places.set(key, [index]);
      else if (known.at(-1) !== index) known.push(index);
    }
  });

  function unmask(token: string): Sound[] {
    const shape = new RegExp(`^${token.replace(/\*/g, '.')}$`, 'iu');
    const fitting = new Set(printed.filter((word) => shape.test(word)));
    return [...fitting].flatMap((word) => soundsOf(word, language));
  }

  // A child's own words are remembered for this one reading only.
  const heard = new Map<string, readonly Sound[]>();
  return {
    words,
    soundsOfToken: (token) =>
      token.includes('*') ? unmask(token) : soundsOf(token, language, heard),
    placesOf: (sound) => places.get(keyOf(sound)),
  };
}
