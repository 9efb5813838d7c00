import { useTranslation } from 'react-i18next';
import { useFormat } from './useLocale';
import { useLock } from './useStores';

/** The lock's state in words, the same for the child and the parent. */
export function useLockSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const { lock, now } = useLock();
  const endless = t(lock.state === 'locked' ? 'lock.always' : 'lock.unscheduled');

  return {
    lock,
    title: t(lock.reason === 'paused' ? 'lock.paused' : `lock.${lock.state}`),
    detail: lock.until ? t('lock.until', { time: format.upcoming(lock.until, now) }) : endless,
  };
}
