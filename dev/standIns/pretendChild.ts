import { usePhone, useSystem } from '../phone';
import type { SoundSource } from './recogniser';

const SHARE = { all: 1, most: 0.65, half: 0.5 };
/** iOS closes a segment whenever the reader takes a breath. */
const WORDS_PER_BREATH = 8;

/** Like a real child, it reads what the screen shows, and goes on after the last word that is lit. */
function wordsToSay(): string[] {
  const { reader, typedWords } = usePhone.getState();
  if (reader === 'typed' || reader === 'microphone') return typedWords.split(/\s+/).filter(Boolean);

  const shown = [...document.querySelectorAll<HTMLElement>('[data-testid^="word-"]')];
  const from = shown.findLastIndex((word) => word.dataset.testid === 'word-heard') + 1;
  return shown.slice(from, Math.ceil(shown.length * SHARE[reader])).map((word) => word.innerText);
}

export const pretendChild: SoundSource = (locale, hear) => {
  // An open microphone would hear the phone's own voice too.
  const words = [...(useSystem.getState().saying?.split(/\s+/) ?? []), ...wordsToSay()];
  let breath: string[] = [];

  // Each wait begins after the last event was handled, so a busy browser never speeds the child up.
  let timer = setTimeout(wait);
  function wait() {
    timer = setTimeout(sayNext, usePhone.getState().msPerWord);
  }
  function sayNext() {
    const word = words.shift();
    if (word === undefined) return useSystem.setState({ childDone: true });
    breath.push(word.replace(/[.,;:!?“”«»，。；：！？、।॥]/g, ''));
    const isFinal = breath.length === WORDS_PER_BREATH;
    hear(breath.join(locale.startsWith('zh') ? '' : ' '), isFinal);
    if (isFinal) breath = [];
    wait();
  }

  return () => {
    clearTimeout(timer);
    useSystem.setState({ childDone: false });
  };
};
