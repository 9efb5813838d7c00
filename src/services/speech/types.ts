import type { Language } from '@lamplit/core';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

export type RecogniserError = ExpoSpeechRecognitionErrorCode;

interface RecogniserResult {
  isFinal: boolean;
  results: { transcript: string }[];
}

interface Subscription {
  remove(): void;
}

/** The part of expo-speech-recognition that the app uses. */
export interface Recogniser {
  start(options: ExpoSpeechRecognitionOptions): void;
  stop(): void;
  abort(): void;
  addListener(name: 'start' | 'end', listener: () => void): Subscription;
  addListener(name: 'result', listener: (event: RecogniserResult) => void): Subscription;
  addListener(name: 'error', listener: (event: { error: RecogniserError }) => void): Subscription;
  getMicrophonePermissionsAsync(): Promise<{ granted: boolean; canAskAgain: boolean }>;
  requestMicrophonePermissionsAsync(): Promise<{ granted: boolean }>;
}

export interface SpeechModels {
  isOnDevice(locale: string): Promise<boolean>;
}

/** What stands between a child and the microphone. Each needs something different from a parent. */
type SpeechObstacle = 'microphoneDenied' | 'dictationOff' | 'modelMissing';

/** `interrupted` is a call, another app taking the microphone, or `cancel`: never a failed reading. */
export type ListeningEnd = 'finished' | 'interrupted' | SpeechObstacle;

export interface ListeningHandlers {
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
  /** What can be known without prompting or opening the microphone. */
  findObstacle(language: Language): Promise<SpeechObstacle | null>;
  listen(language: Language, handlers: ListeningHandlers): Listening;
}
