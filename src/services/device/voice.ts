import * as Speech from 'expo-speech';
import type { Voice } from '../types';

/** Slow enough for a young child to say it back. */
const RATE = 0.85;

export const voice: Voice = {
  async speaks(language) {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.some((installed) => installed.language.split('-')[0] === language);
  },
  say: (text, language) =>
    new Promise((resolve) => {
      const done = () => resolve();
      Speech.speak(text, {
        language,
        rate: RATE,
        // Its own audio session is heard with the ring switch off, and after the recogniser's.
        useApplicationAudioSession: false,
        onDone: done,
        onStopped: done,
        onError: done,
      });
    }),
  hush: Speech.stop,
};
