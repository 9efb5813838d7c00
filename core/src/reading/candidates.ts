import type { Link } from './chains';
import type { Lexicon } from './lexicon';
import type { Sound } from './sounds';

/** How many words ahead of the reading are tried however a token begins. */
const REACH = 3;
/** The reach grows with each token that fits nowhere, until this many show that reading stopped. */
const PATIENCE = 6;
/** A word that a passage keeps repeating is tried only at this many places on either side. */
const NEAREST_PLACES = 4;

/**
 * The words at which a token could begin: those just ahead of the reading, those that go on from
 * the token before, and those anywhere that begin like it, which finds a child who has jumped.
 */
export function candidateWords(
  lexicon: Lexicon,
  sounds: readonly Sound[],
  leader: Link,
  latest: readonly Link[],
  time: number,
): Set<number> {
  const words = new Set<number>();
  const lost = time - leader.time;
  const limit = Math.min(lexicon.words.length, leader.end + REACH + (lost > PATIENCE ? 0 : lost));
  for (let word = leader.end; word < limit; word++) words.add(word);
  for (const link of latest) if (link.end < lexicon.words.length) words.add(link.end);
  for (const sound of sounds) {
    const places = lexicon.placesOf(sound);
    if (!places) continue;
    let ahead = 0;
    while (ahead < places.length && places[ahead]! < leader.end) ahead++;
    const stop = Math.min(places.length, ahead + NEAREST_PLACES * 3);
    for (let i = Math.max(0, ahead - NEAREST_PLACES); i < stop; i++) words.add(places[i]!);
  }
  return words;
}
