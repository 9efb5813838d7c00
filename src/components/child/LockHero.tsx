import type { LockState } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useLockSummary } from '../../hooks/useLockSummary';
import { useRoomy } from '../../hooks/useRoomy';
import { useLock, useSaved } from '../../hooks/useStores';
import { needsParent } from '../../stores/selectors';
import { Countdown } from '../common/Countdown';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { BobbingLamp } from '../lamp/BobbingLamp';
import { NightSky } from '../lamp/NightSky';

interface Scene {
  panel: string;
  ink: ColorName;
  brightness: number;
  badge: [icon: IconName, fill: string, color: ColorName];
}

/** A child who cannot read tells these apart by the sky, the lamp's face and the padlock. */
const SCENES: Record<LockState['state'] | 'broken', Scene> = {
  locked: {
    panel: 'bg-night',
    ink: 'night-on',
    brightness: 0,
    badge: ['lock', 'bg-night-on', 'night'],
  },
  unlocked: {
    panel: 'bg-child-tint',
    ink: 'ink',
    brightness: 1,
    badge: ['lock-open', 'bg-action', 'action-on'],
  },
  open: {
    panel: 'bg-action-tint',
    ink: 'ink',
    brightness: 0.6,
    badge: ['light-mode', 'bg-child', 'child-on'],
  },
  broken: {
    panel: 'bg-parent-tint',
    ink: 'ink',
    brightness: 0.1,
    badge: ['escalator-warning', 'bg-parent', 'parent-on'],
  },
};

export function LockHero() {
  const { t } = useTranslation();
  const { lock, title, detail } = useLockSummary();
  const { outOfStep } = useLock();
  const broken = useSaved(needsParent) || outOfStep;
  const roomy = useRoomy();
  const state = broken ? 'broken' : lock.state;
  const {
    panel,
    ink,
    brightness,
    badge: [icon, fill, color],
  } = SCENES[state];

  return (
    <View
      className={`grow items-center justify-center gap-1 overflow-hidden rounded-3xl p-4 ${panel}`}
    >
      {state === 'locked' && <NightSky />}
      <View className="mb-2">
        <BobbingLamp brightness={brightness} size={roomy ? 240 : 150} />
        <View className={`absolute -start-3 bottom-0 rounded-full p-3 ${fill}`}>
          <Icon name={icon} size={roomy ? 48 : 32} color={color} />
        </View>
      </View>
      <Text role="heading" variant="title" color={ink} centred>
        {broken ? t('home.askParent') : title}
      </Text>
      {state === 'unlocked' && lock.until && <Countdown until={lock.until} />}
      <Text color={ink} centred>
        {broken ? t('home.askParentHint') : detail}
      </Text>
    </View>
  );
}
