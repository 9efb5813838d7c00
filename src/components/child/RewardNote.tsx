import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useLocale';
import { useRewardOffer } from '../../hooks/useReward';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

/** Tells the child what a reading is worth before they start. */
export function RewardNote({ onlyIfCut }: { onlyIfCut?: boolean }) {
  const { t } = useTranslation();
  const { minutes, cutBy } = useRewardOffer();
  const earns = t('home.earns', { duration: useFormat().duration(minutes) });

  if (cutBy && minutes === 0)
    return <Notice icon="hourglass-bottom" text={t(`home.none.${cutBy}`)} />;
  if (cutBy) return <Notice icon="hourglass-top" title={earns} text={t(`home.cut.${cutBy}`)} />;
  if (onlyIfCut) return null;
  return (
    <Text color="muted" centred>
      {earns}
    </Text>
  );
}
