import type { Language } from '@lamplit/core';
import { findOnDeviceLocale } from './locales';
import { startRun, type Run } from './recogniserRun';
import { createTranscript } from './transcript';
import type {
  Listening,
  ListeningEnd,
  ListeningHandlers,
  Recogniser,
  Speech,
  SpeechModels,
} from './types';

/** The recogniser gives up on a long pause, so it is started again: this often without a word. */
const MAX_SILENT_RUNS = 20;
const RESTART_DELAY_MS = 150;

/** What ends the listening. After any other error the recogniser is simply started again. */
const ENDINGS: Partial<Record<NonNullable<Awaited<Run['ended']>>, ListeningEnd>> = {
  'not-allowed': 'microphoneDenied',
  // iOS has one error for this and for a missing model, but the model was checked just before.
  'service-not-allowed': 'dictationOff',
  'language-not-supported': 'modelMissing',
  interrupted: 'interrupted',
  aborted: 'interrupted',
  neverStarted: 'interrupted',
};

export function createSpeech(
  recogniser: Recogniser,
  models: SpeechModels,
  phoneRegion: string | null,
): Speech {
  let previous: Listening | null = null;
  let running = false;

  // A start that we gave up on can still arrive, and would leave the microphone open.
  recogniser.addListener('start', () => {
    if (!running) recogniser.abort();
  });

  function listen(language: Language, handlers: ListeningHandlers): Listening {
    const transcript = createTranscript();
    const wish: { end?: 'finished' | 'interrupted' } = {};
    let run: Run | undefined;

    async function runOnce(locale: string) {
      running = true;
      run = startRun(recogniser, locale, {
        onStart: handlers.onOpen,
        onResult(text, isFinal) {
          transcript.add(text, isFinal, Date.now());
          handlers.onTranscript(transcript.text());
        },
      });
      const cause = await run.ended;
      running = false;
      transcript.close();
      return cause;
    }

    async function keepListening(earlier: Listening | null): Promise<ListeningEnd> {
      // A second `start` during a run kills both.
      earlier?.cancel();
      await earlier?.ended;
      const { granted } = await recogniser.requestMicrophonePermissionsAsync();
      if (!granted) return 'microphoneDenied';

      for (let silentRuns = 0; ;) {
        // The library drops its on-device flag for a locale with no model, and sends the audio to
        // Apple. So every start needs this yes.
        const locale = await findOnDeviceLocale(models, language, phoneRegion);
        if (wish.end) return wish.end;
        if (!locale) return 'modelMissing';

        const heardBefore = transcript.text();
        const cause = await runOnce(locale);
        const ending = wish.end ?? (cause && ENDINGS[cause]);
        if (ending) return ending;

        silentRuns = transcript.text() === heardBefore ? silentRuns + 1 : 0;
        // `audio-capture` to the last means that something else, such as a call, has the microphone.
        if (silentRuns === MAX_SILENT_RUNS) {
          return cause === 'audio-capture' ? 'interrupted' : 'finished';
        }
        await new Promise((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
      }
    }

    previous = {
      ended: keepListening(previous).catch(() => 'interrupted'),
      finish() {
        wish.end ??= 'finished';
        run?.close('stop');
      },
      cancel() {
        wish.end ??= 'interrupted';
        run?.close('abort');
      },
    };
    return previous;
  }

  return {
    listen,
    async findObstacle(language) {
      const { granted, canAskAgain } = await recogniser.getMicrophonePermissionsAsync();
      if (!granted && !canAskAgain) return 'microphoneDenied';
      return (await findOnDeviceLocale(models, language, phoneRegion)) ? null : 'modelMissing';
    },
  };
}
