import type { RecogniserError } from '../../src/services/speech/types';
import type { SoundSource } from './recogniser';

interface BrowserRecognition {
  start(): void;
  abort(): void;
  onresult: ((event: { resultIndex: number; results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: RecogniserError }) => void) | null;
  onend: (() => void) | null;
}

type Pack = { langs: string[]; processLocally: true };

const { SpeechRecognition } = window as unknown as {
  SpeechRecognition?: {
    new (): BrowserRecognition;
    available(pack: Pack): Promise<'available' | 'downloadable' | 'downloading' | 'unavailable'>;
    install(pack: Pack): Promise<boolean>;
  };
};

// An older browser accepts `processLocally = true` and streams the audio anyway.
const Local =
  SpeechRecognition && 'processLocally' in SpeechRecognition.prototype ? SpeechRecognition : null;

export const canListenLocally = Local !== null;

export async function hasLocalModel(locale: string): Promise<boolean> {
  if (!Local) return false;
  const pack: Pack = { langs: [locale], processLocally: true };
  const state = await Local.available(pack);
  return state === 'available' || (state !== 'unavailable' && Local.install(pack));
}

export const localMicrophone: SoundSource = (lang, hear, end) => {
  if (!Local) throw new Error('This browser cannot keep speech on the device.');
  const recognition = Object.assign(new Local(), {
    lang,
    processLocally: true,
    continuous: true,
    interimResults: true,
  });

  recognition.onresult = ({ resultIndex, results }) => {
    const changed = Array.from(results).slice(resultIndex);
    for (const isFinal of [true, false]) {
      const pieces = changed.filter((result) => result.isFinal === isFinal);
      if (pieces.length > 0) hear(pieces.map((result) => result[0]?.transcript).join(' '), isFinal);
    }
  };
  recognition.onerror = ({ error }) => end(error);
  recognition.onend = () => end();
  recognition.start();

  return () => {
    recognition.onerror = recognition.onend = null;
    recognition.abort();
  };
};
