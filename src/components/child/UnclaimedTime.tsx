import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useLocale';
import { useSaved, useStores } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { Failure } from '../common/Failure';
import { Notice } from '../common/Notice';

export function UnclaimedTime() {
  const { t } = useTranslation();
  const format = useFormat();
  const { rewards, lock } = useStores();
  const unclaimed = useSaved((saved) => saved.ledger.unclaimed);
  const firm = useStore(lock, (state) => state.lock.reason === 'firm');
  const claim = useAction(rewards.claim);

  if (!unclaimed) return null;
  return (
    <Notice
      urgent
      tone="child"
      icon="more-time"
      title={t('home.unclaimedTitle')}
      text={t('home.unclaimed', { duration: format.duration(unclaimed.minutes) })}
    >
      <Failure error={claim.error} />
      <Button label={t('home.claim')} disabled={firm} busy={claim.busy} onPress={claim.run} />
    </Notice>
  );
}
