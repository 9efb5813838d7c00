import { PAUSE_MINUTES } from '@lamplit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useLocale';
import { useStores } from '../../hooks/useStores';
import { Choices } from '../common/Choices';
import { Group } from '../common/Group';
import { MinuteStepper } from '../common/MinuteStepper';
import { Sheet } from '../common/Sheet';
import { Submit } from '../common/Submit';

const USUAL_MINUTES = [30, 60, 180, PAUSE_MINUTES.max];

export function PauseSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [minutes, setMinutes] = useState(30);
  const pause = useAction(useStores().locking.pause, onClose);
  const length = { label: t('dashboard.pauseLength'), value: minutes, onChange: setMinutes };

  return (
    <Sheet title={t('dashboard.pause')} onClose={onClose}>
      <Choices
        {...length}
        tiles
        options={USUAL_MINUTES.map((value) => ({ value, label: format.duration(value) }))}
      />
      <Group>
        <MinuteStepper {...length} range={PAUSE_MINUTES} step={5} />
      </Group>
      <Submit
        of={pause}
        label={t('dashboard.pauseFor', { duration: format.duration(minutes) })}
        onPress={() => pause.run(minutes)}
      />
    </Sheet>
  );
}
