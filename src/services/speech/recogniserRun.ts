import type { Recogniser, RecogniserError } from './types';

/** How long an event that is owed may take. The library sometimes sends no `end` at all. */
const PATIENCE_MS = { start: 6000, end: 3000 };

interface RunHandlers {
  onStart(): void;
  onResult(text: string, isFinal: boolean): void;
}

export interface Run {
  close(how: 'stop' | 'abort'): void;
  ended: Promise<RecogniserError | 'neverStarted' | null>;
}

/** One `start` of the recogniser, up to its `end`. */
export function startRun(recogniser: Recogniser, locale: string, handlers: RunHandlers): Run {
  let started = false;
  let over = false;
  let closing: 'stop' | 'abort' | null = null;
  let error: RecogniserError | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let settle: (cause: Awaited<Run['ended']>) => void;
  const ended: Run['ended'] = new Promise((resolve) => (settle = resolve));

  function end() {
    over = true;
    clearTimeout(timer);
    listeners.forEach((listener) => listener.remove());
    settle(error ?? (started ? null : 'neverStarted'));
  }

  function expect(event: keyof typeof PATIENCE_MS) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      end();
      recogniser.abort();
    }, PATIENCE_MS[event]);
  }

  // Closing before `start` has come makes iOS send `end` and then open the microphone.
  function closeOnceStarted() {
    if (!closing || !started || over) return;
    expect('end');
    recogniser[closing]();
  }

  // Events carry no run id, so those before our `start` may be an earlier run's stragglers.
  const listeners = [
    recogniser.addListener('start', () => {
      started = true;
      clearTimeout(timer);
      handlers.onStart();
      closeOnceStarted();
    }),
    recogniser.addListener('result', ({ results, isFinal }) => {
      if (started) handlers.onResult(results[0]?.transcript ?? '', isFinal);
    }),
    recogniser.addListener('error', (event) => {
      if (!started && event.error === 'aborted') return;
      error ??= event.error;
      expect('end');
    }),
    recogniser.addListener('end', () => {
      if (started || error) end();
    }),
  ];

  expect('start');
  recogniser.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    iosTaskHint: 'dictation',
  });

  return {
    ended,
    close(how) {
      if (closing) return;
      closing = how;
      closeOnceStarted();
    },
  };
}
