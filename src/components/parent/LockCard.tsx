import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLockSummary } from '../../hooks/useLockSummary';
import { useStores } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { Failure } from '../common/Failure';
import { CARD } from '../common/Group';
import { Row } from '../common/Row';
import { PauseSheet } from './PauseSheet';

export function LockCard() {
  const { t } = useTranslation();
  const { lock, title, detail } = useLockSummary();
  const [pausing, setPausing] = useState(false);
  const lockNow = useAction(useStores().locking.lockNow);
  const locked = lock.state === 'locked';

  return (
    <>
      <View className={CARD}>
        <Row
          icon={locked ? 'lock' : 'lock-open'}
          tone={locked ? 'parent' : 'action'}
          label={title}
          detail={locked && !lock.until ? t('schedule.always') : detail}
        />
        <View className="flex-row flex-wrap gap-2 px-4 pb-4">
          <Button
            kind="secondary"
            size="small"
            icon="pause"
            label={t('dashboard.pause')}
            onPress={() => setPausing(true)}
          />
          <Button
            kind="secondary"
            size="small"
            icon="lock-outline"
            label={t('dashboard.lockNow')}
            disabled={lock.reason !== 'paused' && lock.reason !== 'reward'}
            busy={lockNow.busy}
            onPress={lockNow.run}
          />
        </View>
      </View>
      <Failure error={lockNow.error} />
      {pausing && <PauseSheet onClose={() => setPausing(false)} />}
    </>
  );
}
