import { usePhone, useSystem } from '../phone';
import { recogniser } from '../services';
import { canListenLocally } from '../standIns/localMicrophone';
import { Select, Switch } from './controls';

export function ReaderControls() {
  const { reader, typedWords } = usePhone();
  const { saying, microphoneOpen, childDone } = useSystem();
  const listening = childDone ? 'The child has stopped. Tap Finish.' : 'The microphone is open.';

  return (
    <section>
      <h2>Reader</h2>
      <Select
        name="reader"
        label="The child reads"
        options={[
          ['all', 'All of it'],
          ['most', '65%'],
          ['half', 'Half'],
          ['typed', 'What I type'],
          ...(canListenLocally ? [['microphone', 'My own microphone (on-device)'] as const] : []),
        ]}
      />
      {reader === 'typed' && (
        <textarea
          aria-label="Words to say"
          value={typedWords}
          onChange={({ target }) => usePhone.setState({ typedWords: target.value })}
        />
      )}
      <Select
        name="msPerWord"
        label="Pace"
        options={[
          [1500, 'Slow'],
          [450, 'A child’s'],
          [60, 'Too fast'],
        ]}
      />
      <p role="status">
        {saying
          ? `The phone says: ${saying}`
          : microphoneOpen
            ? listening
            : 'It starts when the microphone opens.'}
      </p>
      <Switch name="microphoneAllowed" label="Microphone allowed" />
      <Switch name="speechModel" label="Speech model on the phone" />
      <Switch name="dictation" label="Dictation on" />
      <button disabled={!microphoneOpen} onClick={recogniser.ring}>
        A call comes in
      </button>
    </section>
  );
}
