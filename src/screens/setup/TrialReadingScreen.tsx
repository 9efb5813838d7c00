import type { Passage } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { Submit } from '../../components/common/Submit';
import { MicrophoneButton } from '../../components/reading/MicrophoneButton';
import { NoPassages } from '../../components/reading/NoPassages';
import { ReadingFrame } from '../../components/reading/ReadingFrame';
import { useAction } from '../../hooks/useAction';
import { useShelf } from '../../hooks/usePassages';
import { useReader } from '../../hooks/useReader';
import { useStores } from '../../hooks/useStores';

function Trial({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const { lock, gate, services } = useStores();
  const reader = useReader(passage);
  const arm = useAction(async () => {
    // Before iOS 26.5 the shield's button can only reach the app through a notification.
    await gate.whileBusy(services.askToNotify());
    await lock.arm();
    // The child has just read along, and may be the one holding the phone.
    gate.close();
  });

  const passed = reader.last?.outcome === 'passed';
  // A phone that cannot listen yet must not hold up setup: a parent can approve readings meanwhile.
  const tried = reader.last !== null || reader.problem !== null;

  const footer = passed ? (
    <Submit of={arm} icon="lock" label={t('trial.finish')} onPress={arm.run} />
  ) : (
    <>
      <MicrophoneButton reader={reader} onStart={() => void gate.whileBusy(reader.read())} />
      {tried && (
        <Submit
          of={arm}
          kind="link"
          size="small"
          label={t('trial.finishAnyway')}
          onPress={arm.run}
        />
      )}
    </>
  );

  return (
    <ReadingFrame reader={reader} title={t('trial.title')} footer={footer}>
      {passed && <Notice urgent tone="action" icon="check-circle" text={t('trial.works')} />}
      {!tried && <Notice text={t('trial.intro')} />}
    </ReadingFrame>
  );
}

export function TrialReadingScreen() {
  const { t } = useTranslation();
  const [shortest] = [...useShelf()].sort((a, b) => a.wordCount - b.wordCount);
  return shortest ? (
    <Trial key={shortest.text} passage={shortest} />
  ) : (
    <NoPassages title={t('trial.title')} />
  );
}
