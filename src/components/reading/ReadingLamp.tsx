import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Reader } from '../../hooks/useReader';
import { useRoomy } from '../../hooks/useRoomy';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Lamp } from '../lamp/Lamp';

/** Brightens word by word, and shows a child who cannot read whose turn it is to speak. */
export function ReadingLamp({ reader: { score, speaking, microphone } }: { reader: Reader }) {
  const { t } = useTranslation();
  const share = score ? score.matchPct / 100 : 0;
  const status = speaking ? 'speaking' : microphone;
  const edge = status === 'on' ? 'border-action' : 'border-child-tint';

  return (
    <View
      className={`flex-row items-center gap-2 rounded-3xl border-2 bg-child-tint py-1 pe-4 ps-1 ${edge}`}
    >
      <Lamp brightness={share} size={useRoomy() ? 104 : 60} />
      <View className="flex-1 gap-2 py-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" className="flex-1">
            {t(`reading.status.${status}`)}
          </Text>
          {status === 'on' && <Icon name="mic" color="action-ink" />}
          {speaking && <Icon name="volume-up" color="parent-ink" />}
        </View>
        <ProgressBar label={t('reading.progress')} value={share} />
      </View>
    </View>
  );
}
