import type { Recogniser, RecogniserError } from '../../src/services/speech/types';

/** Something that talks into an open microphone. It returns how to stop it. */
export type SoundSource = (
  locale: string,
  hear: (segment: string, isFinal: boolean) => void,
  end: (error?: RecogniserError) => void,
) => () => void;

interface Options {
  settings(): { microphoneAllowed: boolean; dictation: boolean };
  source: SoundSource;
  onMicrophone(open: boolean): void;
}

/** Stands in for the native speech module, and sends its events in the order that iOS does. */
export function createRecogniser({ settings, source, onMicrophone }: Options) {
  const listeners = new Set<{ name: string; listener(event: never): void }>();
  let silence: (() => void) | null = null;

  const emit = (name: string, event?: object) =>
    setTimeout(() =>
      [...listeners].forEach((entry) => entry.name === name && entry.listener(event as never)),
    );

  function end(error?: RecogniserError) {
    silence?.();
    silence = null;
    onMicrophone(false);
    if (error) emit('error', { error });
    emit('end');
  }

  const permission = async () => ({ granted: settings().microphoneAllowed, canAskAgain: false });

  const recogniser: Recogniser = {
    start({ lang = 'en-US' }) {
      emit('start');
      if (!settings().dictation) return end('service-not-allowed');
      onMicrophone(true);
      silence = source(
        lang,
        (transcript, isFinal) => emit('result', { isFinal, results: [{ transcript }] }),
        end,
      );
    },
    stop: () => end(),
    abort: () => end('aborted'),
    addListener(name: string, listener: (event: never) => void) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    getMicrophonePermissionsAsync: permission,
    requestMicrophonePermissionsAsync: permission,
  };
  return { ...recogniser, ring: () => end('interrupted') };
}
