import { countWords } from '../reading';

/** Times a reading from the microphone opening to the last new word, so that waiting earns nothing. */
export function startStopwatch(openedAt: Date) {
  let best = 0;
  let previous = '';
  let lastWordAt = openedAt;

  return {
    hear(transcript: string, matchedCount: number, now: Date): void {
      // A recogniser corrects old words long after they were said. Those are not new words.
      if (matchedCount > best && countWords(transcript) > countWords(previous)) lastWordAt = now;
      best = Math.max(best, matchedCount);
      previous = transcript;
    },
    seconds: (): number => Math.max(0, lastWordAt.getTime() - openedAt.getTime()) / 1000,
  };
}
