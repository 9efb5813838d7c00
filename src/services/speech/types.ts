import type { Language } from '@lamplit/core';

/** What stands between a child and the microphone. Each needs something different from a parent. */
export type SpeechObstacle = 'microphoneDenied' | 'dictationOff' | 'modelMissing';

export type ListeningEnd =
  | { reason: 'finished'; transcript: string }
  /** A call, another app taking the microphone, or `cancel`. Never a failed reading. */
  | { reason: 'interrupted' }
  | { reason: SpeechObstacle };

export interface ListeningHandlers {
  /** Once, when the microphone first opens. */
  onOpen(): void;
  /** Everything heard so far, each time it changes. */
  onTranscript(transcript: string): void;
}

export interface Listening {
  /** Closes the microphone and waits for the recogniser's last words. */
  finish(): void;
  cancel(): void;
  /** Settles once the microphone is closed, and never rejects. */
  ended: Promise<ListeningEnd>;
}

export interface Speech {
  /** Whether this phone can recognise the language without sending audio anywhere. */
  hasModel(language: Language): Promise<boolean>;
  /** Asks for the microphone if need be, and finishes by itself after ten minutes. */
  listen(language: Language, handlers: ListeningHandlers): Listening;
}
