import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRecogniser } from '../../dev/standIns/recogniser';
import { createSpeech } from '../services/speech/createSpeech';
import { createReaderStore } from './readerStore';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startReading() {
  const room = { microphoneOpen: false, openWhileSpeaking: false };
  const recogniser = createRecogniser({
    settings: () => ({ microphoneAllowed: true, dictation: true }),
    source: (_locale, hear) => ((room.say = hear), () => {}),
    onMicrophone: (open) => (room.microphoneOpen = open),
  });
  const voice = {
    hush: async () => {},
    async say() {
      room.openWhileSpeaking ||= room.microphoneOpen;
      await new Promise((resolve) => setTimeout(resolve, 1000));
      room.openWhileSpeaking ||= room.microphoneOpen;
    },
  };
  const speech = createSpeech(recogniser, { isOnDevice: async () => true }, null);
  const reader = createReaderStore(
    { speech, voice, now: () => new Date() },
    { text: 'Seven herons waded slowly home.', language: 'en' },
  );
  return { room, reader, reading: reader.read() };
}

test('a reading stops by itself after ten minutes, and the wait does not count', async () => {
  const { room, reading } = startReading();
  await vi.advanceTimersByTimeAsync(2000);
  room.say('seven herons waded', false);
  await vi.advanceTimersByTimeAsync(9 * 60_000);
  expect(room.microphoneOpen).toBe(true);

  await vi.advanceTimersByTimeAsync(60_000);
  expect(room.microphoneOpen).toBe(false);
  expect(await reading).toMatchObject({ matchedCount: 3, durationSec: 2 });
});

test.each([
  ['finish', { matchedCount: 2 }],
  ['interrupt', null],
])('%s while a word is being said leaves the microphone shut', async (action, result) => {
  const { room, reader, reading } = startReading();
  await vi.advanceTimersByTimeAsync(1000);
  room.say('seven herons', false);
  reader.say('waded');
  await vi.advanceTimersByTimeAsync(500);
  reader[action]();
  await vi.advanceTimersByTimeAsync(2000);

  expect({ result: await reading }).toMatchObject({ result });
  expect(room).toMatchObject({ microphoneOpen: false, openWhileSpeaking: false });
});
