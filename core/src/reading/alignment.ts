import { candidateWords } from './candidates';
import { Chains, OPENING, type Link, type Moment } from './chains';
import { endsSureRun, trimEnding } from './ending';
import { exactEvidence } from './letters';
import type { Lexicon } from './lexicon';
import { TokenSearch, type Findings } from './search';
import type { Sound } from './sounds';
import { endsInStumble } from './stumbles';

/** Stopping short costs this share of a gap: enough to keep a last word that follows a stumble. */
const ENDING_SHARE = 0.5;

/** What is known after a token. It depends on no later token, so a revision only drops steps. */
interface Step extends Moment, Findings {
  /** The end of the best chain so far. */
  leader: Link;
  /** The latest link that is surely the child reading, for the first time or again. */
  voice: Link;
}

/** Aligns a transcript with a passage one token at a time, and can take tokens back. */
export function createAlignment(lexicon: Lexicon) {
  const { words } = lexicon;
  const chains = new Chains(words.length);
  const tokens: string[] = [];
  const steps: Step[] = [
    { time: 0, talk: 0, links: [], splits: [], leader: OPENING, voice: OPENING },
  ];

  const follows = (link: Link, token: readonly Sound[]) =>
    link.end < words.length && exactEvidence(words[link.end]!, token) > 0;

  return {
    push(token: string): void {
      const before = steps[tokens.length]!;
      const time = tokens.push(token.toLowerCase());
      const talk = before.talk + (endsInStumble(tokens) ? 0 : 1);
      const sounds = lexicon.soundsOfToken(token);

      const search = new TokenSearch(words, chains, sounds, before, { time, talk });
      before.splits.forEach((split) => search.resume(split));
      // Most tokens are just the word that comes next, and then no mishearing needs looking for.
      const isExpected = follows(before.leader, sounds) || follows(before.voice, sounds);
      candidateWords(lexicon, sounds, before).forEach((word) => search.begin(word, isExpected));
      const { links, splits } = search.findings();
      links.forEach((link) => chains.add(link));

      const best = links[0];
      const leader = best && best.score > before.leader.score ? best : before.leader;
      const voice = links.find(endsSureRun) ?? before.voice;
      steps.push({ time, talk, links, splits, leader, voice });
    },

    /** Forgets all but the first `count` tokens. */
    rewind(count: number): void {
      for (; tokens.length > count; tokens.pop()) {
        steps.pop()!.links.forEach((link) => chains.remove(link));
      }
    },

    /** What was read if the reading ends here, and the word that comes next. */
    conclude(): { last: Link; position: number } {
      const now = steps[tokens.length]!;
      const { previous = OPENING } = chains.approach(words.length, now, ENDING_SHARE);
      const last = trimEnding(previous, steps, words.length);
      return { last, position: now.voice.time > last.time ? now.voice.end : last.end };
    },
  };
}
