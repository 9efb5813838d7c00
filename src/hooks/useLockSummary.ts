import { useTranslation } from 'react-i18next';
import { useFormat } from './useLocale';
import { useLock } from './useStores';

/** The lock's state in words, the same for the child and the parent. */
export function useLockSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const { lock, now } = useLock();
  const whileLocked = lock.reason === 'firm' ? 'schedule.legendFirm' : 'lock.always';
  const endless = t(lock.state === 'locked' ? whileLocked : 'lock.unscheduled');

  return {
    lock,
    title: t(lock.reason === 'paused' ? 'lock.paused' : `lock.${lock.state}`),
    detail: lock.until ? format.until(lock.until, now) : endless,
  };
}
