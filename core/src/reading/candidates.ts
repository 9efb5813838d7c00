import type { Link } from './chains';
import type { Lexicon } from './lexicon';
import type { Sound } from './sounds';

/** How many words ahead of the reading are tried however a token begins. */
const REACH = 4;
/** The reach grows with each token that fits nowhere, until this many show that reading stopped. */
const PATIENCE = 6;
/** Amid other talk, one short word is too common a match to look for a mishearing after it. */
const PROMISING_RUN = 5;
/** A word that a passage keeps repeating is tried at this many places behind the reading… */
const PLACES_BEHIND = 4;
/** …and at this many ahead of it, where a skipped line has to be found. */
const PLACES_AHEAD = 16;

/**
 * The words at which a token could begin: those just ahead of the reading, those that go on from
 * the token before, and those anywhere that begin like it, which finds a child who has jumped.
 */
export function candidateWords(
  lexicon: Lexicon,
  sounds: readonly Sound[],
  { leader, links, time }: { leader: Link; links: readonly Link[]; time: number },
): Set<number> {
  const words = new Set<number>();
  const wordCount = lexicon.words.length;
  const lost = time - leader.time;
  const isReading = lost <= PATIENCE;
  const limit = Math.min(wordCount, leader.end + (isReading ? REACH + lost : 1));
  for (let word = leader.end; word < limit; word++) words.add(word);
  for (const { end, run } of links) {
    if (end < wordCount && (isReading || run > PROMISING_RUN)) words.add(end);
  }
  for (const sound of sounds) {
    const places = lexicon.placesOf(sound);
    if (!places) continue;
    let ahead = 0;
    while (ahead < places.length && places[ahead]! < leader.end) ahead++;
    const stop = Math.min(places.length, ahead + PLACES_AHEAD);
    for (let i = Math.max(0, ahead - PLACES_BEHIND); i < stop; i++) words.add(places[i]!);
  }
  return words;
}
