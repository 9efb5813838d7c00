import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createSpeech } from './createSpeech';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/**
 * Plays events to the real adapter. `i` is an interim result, `F` a final one and `~` a pause;
 * FINISH and CANCEL are the child's taps.
 */
async function play(
  script,
  { isOnDevice = async () => true, granted = true, language = 'en', region = null } = {},
) {
  const events = new EventEmitter();
  const heard = { transcript: '', microphoneOpen: false };
  const recogniser = {
    start: vi.fn(),
    stop: vi.fn(),
    abort: vi.fn(() => (heard.microphoneOpen = false)),
    addListener(name, listener) {
      events.on(`on-${name}`, listener);
      return { remove: () => events.off(`on-${name}`, listener) };
    },
    requestMicrophonePermissionsAsync: async () => ({ granted }),
  };
  const listening = createSpeech(recogniser, { isOnDevice }, region).listen(language, {
    onOpen() {},
    onTranscript: (text) => (heard.transcript = text),
  });

  for (const step of script.split('|')) {
    await vi.advanceTimersByTimeAsync(step === '~' ? 2500 : 200);
    const [name, value] = step.split(':');
    if (name === 'start' || name === 'end') heard.microphoneOpen = name === 'start';
    if (name === 'FINISH') listening.finish();
    else if (name === 'CANCEL') listening.cancel();
    else if (name === 'i' || name === 'F') {
      const results = value ? [{ transcript: value }, { transcript: 'another guess' }] : [];
      events.emit('on-result', { isFinal: name === 'F', results });
    } else events.emit(`on-${name}`, { error: value });
  }
  await vi.runAllTimersAsync();
  return { ...heard, end: await listening.ended, recogniser };
}

describe('no word is lost or doubled, and the microphone ends closed', () => {
  // prettier-ignore
  test.each([
    ['one segment, revised', 'start|i:A red kit|i:A red kite flies|FINISH|F:A red kite flies|end', 'A red kite flies'],
    ['text that restarts with no final', 'start|i:A red kite flies|~|i:Over|i:Over 3 hills|FINISH|F:Over 3 hills|end', 'A red kite flies Over 3 hills'],
    ['a restart with no pause to show it', 'start|i:A red kite flies|i:Over|i:Over hills|FINISH|end', 'A red kite flies Over hills'],
    ['a restart that opens with the same word', 'start|i:A red kite flies|~|i:A|i:A boy runs|FINISH|end', 'A red kite flies A boy runs'],
    ['a slow reader, one word a segment', 'start|i:Red|~|i:Kites|~|i:Fly|~|FINISH|F:Fly|end', 'Red Kites Fly'],
    ['a pause that restarts nothing', 'start|i:A red kit|~|i:A red kite flies|FINISH|end', 'A red kite flies'],
    ['a late final that rewrites numbers', 'start|i:twenty three red kites|~|FINISH|F:23 red kites|end', '23 red kites'],
    ['finals after pauses, and an empty last one', 'start|i:A red|F:A red kite flies|~|i: Over|F: Over 3 hills|FINISH|F|end', 'A red kite flies Over 3 hills'],
    ['a final sent twice', 'start|i:A red|F:A red kite|FINISH|F: A red kite|end', 'A red kite'],
    ['a line really said twice', 'start|i:Fly|F:Fly high|~|i: Fly|F: Fly high|FINISH|end', 'Fly high Fly high'],
    ['nomatch in place of a final', 'start|i:A red kite|FINISH|nomatch|end', 'A red kite'],
    ['silence', 'start|FINISH|error:no-speech|end', ''],
    ['a stop in mid-segment', 'audiostart|start|i:a red|F:a red kite|~|nomatch|i: flies high|FINISH|error:client|end', 'a red kite flies high'],
    ['two ends', 'start|i:a red|FINISH|F:a red kite|end|end', 'a red kite'],
    ['an end during a long pause, sent twice', 'start|i:A red kite|~|error:no-speech|end|end|start|i:Flies high|FINISH|end', 'A red kite Flies high'],
    ['a stop that is never answered', 'start|i:A red kite|FINISH', 'A red kite'],
    ['a call just after Finish', 'start|i:A red kite|FINISH|error:interrupted|end', 'A red kite'],
    ['a call', 'start|i:A red|error:interrupted|end', 'A red', 'interrupted'],
    ['leaving the screen', 'start|i:A|CANCEL|error:aborted|end', 'A', 'interrupted'],
    ['leaving before the start has come', 'CANCEL|error:aborted|end|start', '', 'interrupted'],
    ['a start that comes after we gave up', '~|~|~|start', '', 'interrupted'],
    ['Dictation switched off', 'start|error:service-not-allowed|end', '', 'dictationOff'],
    ['a model that turns out to be missing', 'start|error:language-not-supported|end', '', 'modelMissing'],
    ['a refusal with no end', 'error:not-allowed', '', 'microphoneDenied'],
  ])('%s', async (_name, script, transcript, end = 'finished') => {
    expect(await play(script)).toMatchObject({ transcript, end, microphoneOpen: false });
  });

  test('a recogniser that keeps ending is restarted a bounded number of times', async () => {
    const { recogniser, end } = await play(Array(40).fill('start|error:no-speech|end').join('|'));
    expect([recogniser.start.mock.calls.length, end]).toEqual([20, 'finished']);
  });
});

describe('audio stays on the phone', () => {
  test.each([
    ['says no', async () => false],
    ['fails', () => Promise.reject(new Error('no answer'))],
  ])('start is never called when the model check %s', async (_name, isOnDevice) => {
    const { recogniser, end } = await play('~', { isOnDevice });
    expect(end).toBe('modelMissing');
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test('a restart needs its own yes', async () => {
    const isOnDevice = vi.fn(async () => false).mockResolvedValueOnce(true);
    const { recogniser, end } = await play('start|i:A red|end|~', { isOnDevice });
    expect([recogniser.start.mock.calls.length, end]).toEqual([1, 'modelMissing']);
  });

  test.each([
    ['en', 'GB', 'en-GB'],
    ['en', 'DE', 'en-US'],
    ['pa', 'GB', 'hi-IN'],
    ['zh', 'HK', 'zh-CN'],
  ])(
    '%s on a phone in %s starts on-device as %s, and records nothing',
    async (language, region, lang) => {
      const isOnDevice = async (locale) =>
        ['en-GB', 'en-US', 'hi-IN', 'zh-HK', 'zh-CN'].includes(locale);
      const { recogniser } = await play('start|FINISH|end', { isOnDevice, language, region });
      const [[options]] = recogniser.start.mock.calls;
      expect(options).toMatchObject({ lang, requiresOnDeviceRecognition: true });
      expect(options.recordingOptions).toBeUndefined();
    },
  );

  test('a denied microphone starts nothing', async () => {
    const { recogniser, end } = await play('~', { granted: false });
    expect([recogniser.start.mock.calls.length, end]).toEqual([0, 'microphoneDenied']);
  });
});
