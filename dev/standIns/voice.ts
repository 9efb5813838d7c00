import { countWords } from '@lamplit/core';
import type { Voice } from '../../src/services/types';
import { useSystem } from '../phone';

const MS_PER_WORD = 350;

let fallSilent: (() => void) | undefined;

/** Shows its words in the simulator's panel for as long as saying them would take. */
export const voice: Voice = {
  // iOS has a voice for every language of ours but this one.
  speaks: async (language) => language !== 'pa',
  say: (text) =>
    new Promise((resolve) => {
      useSystem.setState({ saying: text });
      const timer = setTimeout(() => fallSilent?.(), (countWords(text) + 2) * MS_PER_WORD);
      fallSilent = () => {
        clearTimeout(timer);
        useSystem.setState({ saying: null });
        resolve();
      };
    }),
  hush: async () => fallSilent?.(),
};
