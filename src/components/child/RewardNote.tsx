import { firmStateAt } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useLocale';
import { useRewardOffer } from '../../hooks/useReward';
import { useLock, useSaved } from '../../hooks/useStores';
import { blocksOf } from '../../stores/selectors';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

function FirmNote() {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, lock } = useLock();
  const { state, until } = firmStateAt(now, useSaved(blocksOf));
  // The lock itself may outlast the firm time. Only then is this a second thing to know.
  const title =
    state === 'locked' && until && until.getTime() !== lock.until?.getTime()
      ? format.until(until, now)
      : undefined;
  return <Notice icon="hourglass-bottom" title={title} text={t('home.none.firm')} />;
}

/** Tells the child what a reading is worth before they start. */
export function RewardNote({ onlyIfCut }: { onlyIfCut?: boolean }) {
  const { t } = useTranslation();
  const { minutes, cutBy } = useRewardOffer();
  const earns = t('home.earns', { duration: useFormat().duration(minutes) });

  if (cutBy === 'firm' && minutes === 0) return <FirmNote />;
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
