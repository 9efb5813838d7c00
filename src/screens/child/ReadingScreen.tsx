import { FAILS_BEFORE_HELP, type Passage, type ReadingAttempt } from '@lamplit/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RewardNote } from '../../components/child/RewardNote';
import { Button } from '../../components/common/Button';
import { Failure } from '../../components/common/Failure';
import { Screen } from '../../components/common/Screen';
import { MicrophoneButton } from '../../components/reading/MicrophoneButton';
import { NoPassages } from '../../components/reading/NoPassages';
import { ReadingFrame } from '../../components/reading/ReadingFrame';
import { useAction } from '../../hooks/useAction';
import { useDeal } from '../../hooks/usePassages';
import { useReader, type JudgedReading } from '../../hooks/useReader';
import { useSaved, useServices } from '../../hooks/useStores';
import { useSubmitAttempt } from '../../hooks/useSubmitAttempt';
import { useAppNavigation } from '../../navigation/routes';

function Reading({ passage, onAnother }: { passage: Passage; onAnother(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { crypto, now } = useServices();
  const reader = useReader(passage);
  const submit = useAction(useSubmitAttempt(passage));
  const [attempt, setAttempt] = useState<ReadingAttempt>();
  const stuck = useSaved((saved) => (saved.ledger.deal?.fails ?? 0) >= FAILS_BEFORE_HELP);

  // Most children of this age cannot read yet, so they hear it first and say it back.
  const playsFirst = useSaved((saved) => saved.profile?.ageBand === '4-6') && reader.canSpeak;
  const play = useEffectEvent(() => reader.microphone === 'off' && reader.say(passage.text));
  useEffect(() => void (playsFirst && play()), [playsFirst]);

  const toAttempt = (reading: JudgedReading | null): ReadingAttempt => ({
    id: crypto.randomId(),
    passageId: passage.id,
    title: passage.title,
    sourceRef: passage.sourceRef,
    startedAt: (reading?.startedAt ?? now()).toISOString(),
    durationSec: Math.round(reading?.durationSec ?? 0),
    matchPct: reading?.matchPct ?? 0,
    passed: reading?.outcome === 'passed',
    approvedByParent: false,
    quizScore: null,
    quizSkipped: null,
    rewardMinutes: null,
  });

  async function read() {
    const reading = await reader.read();
    if (!reading) return;
    const made = toAttempt(reading);
    setAttempt(made);
    submit.run(made);
  }

  function askParent() {
    const approved = { ...toAttempt(reader.last), passed: true, approvedByParent: true };
    navigation.navigate('Approval', { attempt: approved, passage });
  }

  const { problem, microphone } = reader;
  // A recogniser that is broken looks like an interruption every time, and would never reach three fails.
  const offerHelp = microphone === 'off' && (problem ? problem !== 'microphoneDenied' : stuck);
  const footer =
    submit.error && attempt ? (
      <Failure error={submit.error} onRetry={() => submit.run(attempt)} />
    ) : (
      <MicrophoneButton reader={reader} onStart={read} settling={submit.busy || attempt?.passed} />
    );

  const help = offerHelp && (
    <>
      {stuck && (
        <Button
          kind="secondary"
          size="small"
          icon="shuffle"
          label={t('reading.another')}
          onPress={onAnother}
        />
      )}
      <Button
        kind="secondary"
        size="small"
        icon="escalator-warning"
        label={t('reading.approve')}
        onPress={askParent}
      />
    </>
  );

  return (
    <ReadingFrame reader={reader} title={passage.title} footer={footer} help={help}>
      {!attempt && <RewardNote onlyIfCut />}
    </ReadingFrame>
  );
}

export function ReadingScreen() {
  const { t } = useTranslation();
  const { passage, error, retry, another } = useDeal();
  const title = t('reading.title');

  if (passage && !error) return <Reading key={passage.id} passage={passage} onAnother={another} />;
  if (passage === null) return <NoPassages title={title} />;
  return (
    <Screen title={title}>
      <Failure error={error} onRetry={retry} />
    </Screen>
  );
}
