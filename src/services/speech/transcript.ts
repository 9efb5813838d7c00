import { tokenise } from '@lamplit/core';

/** A silence this long is where iOS may begin its text again, with no final result to say so. */
const PAUSE_MS = 1000;
/** A fresh segment's first result has a word or two. */
const OPENING_WORDS = 2;

const wordsOf = (text: string) => tokenise(text.toLowerCase()).map((word) => word.text);

/** Whether `next` is new speech, and not a revision of `open`. */
function beginsAgain(open: string, next: string, afterPause: boolean): boolean {
  if (!afterPause && next.length * 2 > open.length) return false;

  const before = wordsOf(open);
  const after = wordsOf(next);
  const halved = after.length * 2 <= before.length;
  // Lines of scripture often open alike, so an equal first word alone proves nothing.
  const shrankToOpening = after.length <= OPENING_WORDS && after.length < before.length;
  if (!afterPause) {
    return halved && before.length > OPENING_WORDS && (after[0] !== before[0] || shrankToOpening);
  }
  const kept = before.filter((word) => after.includes(word)).length;
  return halved || shrankToOpening || kept * 2 < before.length;
}

/** Joins a recogniser's results, each of which replaces the open segment, into all that was said. */
export function createTranscript() {
  let closed = '';
  let open = '';
  let lastFinal: string | null = null;
  let changedAt = 0;

  const whole = () => `${closed} ${open}`.trim();

  function close(): void {
    closed = whole();
    open = '';
    lastFinal = null;
  }

  function add(result: string, isFinal: boolean, at: number): void {
    const text = result.trim();
    if (isFinal && text === lastFinal) return;
    if (text && text !== open) {
      // A final always comes after a pause, so there the pause tells nothing.
      if (beginsAgain(open, text, !isFinal && at - changedAt >= PAUSE_MS)) close();
      open = text;
      changedAt = at;
      lastFinal = null;
    }
    if (isFinal) {
      close();
      lastFinal = text;
    }
  }

  return { add, close, text: whole };
}
