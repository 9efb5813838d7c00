import {
  followReading,
  startStopwatch,
  type Passage,
  type Reading,
  type ReadingScore,
} from '@lamplit/core';
import { createStore } from 'zustand/vanilla';
import type { Listening, ListeningEnd } from '../services/speech/types';
import type { Services } from '../services/types';

const MAX_READING_MS = 10 * 60_000;

export interface HeardReading extends Reading {
  startedAt: Date;
}

interface ReaderState {
  microphone: 'off' | 'opening' | 'on' | 'closing';
  speaking: boolean;
  score: ReadingScore | null;
  /** Why the last try gave no reading, or why the next one cannot. */
  problem: Exclude<ListeningEnd, 'finished'> | null;
}

/** A reading under way. What was heard lives only inside `listenThrough`, and is never stored. */
interface Turn {
  listening?: Listening;
  wordToSay?: string;
  end?: 'finished' | 'interrupted';
}

// A voice would spell out the printed sign for the divine name.
const pronounceable = (text: string) => text.replace(/ה['׳]/g, 'הַשֵּׁם');

/** One passage being read aloud. The microphone and the voice take turns and are never on together. */
export function createReaderStore(
  { speech, voice, now }: Pick<Services, 'speech' | 'voice' | 'now'>,
  { text, language }: Pick<Passage, 'text' | 'language'>,
) {
  const store = createStore<ReaderState>(() => ({
    microphone: 'off',
    speaking: false,
    score: null,
    problem: null,
  }));
  let turn: Turn | null = null;
  let utterance = 0;

  function hush() {
    utterance += 1;
    store.setState({ speaking: false });
    return voice.hush();
  }

  async function speak(words: string) {
    const silence = hush();
    const mine = utterance;
    store.setState({ speaking: true });
    await silence;
    if (mine === utterance) await voice.say(pronounceable(words), language);
    if (mine === utterance) store.setState({ speaking: false });
  }

  async function listenThrough(current: Turn): Promise<HeardReading | ReaderState['problem']> {
    const follower = followReading(text, language);
    let score = follower.update('');
    let startedAt: Date | undefined;
    let stopwatch = startStopwatch(now());
    let heard = '';

    do {
      const earlier = heard;
      current.listening = speech.listen(language, {
        onOpen() {
          if (!startedAt) stopwatch = startStopwatch((startedAt = now()));
          if (!current.end) store.setState({ microphone: 'on' });
        },
        onTranscript(transcript) {
          heard = `${earlier} ${transcript}`;
          score = follower.update(heard);
          stopwatch.hear(heard, score.matchedCount, now());
          store.setState({ score });
        },
      });
      const end = await current.listening.ended;
      if (end !== 'finished') return end;
      if (!current.wordToSay || current.end) break;
      store.setState({ microphone: 'opening' });
      await speak(current.wordToSay);
      current.wordToSay = undefined;
    } while (!current.end);

    if (current.end === 'interrupted') return current.end;
    return { ...score, startedAt: startedAt ?? now(), durationSec: stopwatch.seconds() };
  }

  function finish() {
    if (!turn || turn.end) return;
    turn.end = 'finished';
    store.setState({ microphone: 'closing' });
    turn.listening?.finish();
  }

  return {
    ...store,
    hush,
    finish,

    /** Null when something got in the way, which `problem` then names. */
    async read(): Promise<HeardReading | null> {
      if (turn) return null;
      const current: Turn = (turn = {});
      const timeLimit = setTimeout(finish, MAX_READING_MS);
      store.setState({ microphone: 'opening', score: null, problem: null });
      await hush();
      const result = current.end ? 'interrupted' : await listenThrough(current);
      clearTimeout(timeLimit);
      turn = null;
      store.setState({ microphone: 'off' });
      if (typeof result !== 'string') return result;
      store.setState({ problem: result, score: null });
      return null;
    },

    /** During a reading the microphone closes for the word, and then the reading goes on. */
    say(words: string) {
      if (!turn) return void speak(words);
      if (turn.wordToSay || store.getState().microphone !== 'on') return;
      turn.wordToSay = words;
      turn.listening?.finish();
    },

    interrupt() {
      void hush();
      if (!turn || turn.end) return;
      turn.end = 'interrupted';
      turn.listening?.cancel();
    },

    async findObstacle() {
      const obstacle = await speech.findObstacle(language);
      const { problem } = store.getState();
      if (!turn && (obstacle || problem !== 'interrupted')) store.setState({ problem: obstacle });
    },
  };
}
