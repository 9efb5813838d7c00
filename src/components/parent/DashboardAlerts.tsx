import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useSaved, useStores } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/routes';
import { hasLapsed } from '../../stores/selectors';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { LapsedNotice } from '../settings/LapsedNotice';

export function DashboardAlerts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lock } = useStores();
  const outOfStep = useStore(lock, (state) => state.outOfStep);
  const sync = useAction(lock.sync);
  const { access, signedIn, damaged, lapsed } = useSaved((saved) => ({
    access: saved.access?.status,
    signedIn: saved.session !== null,
    damaged: saved.damaged.length > 0,
    lapsed: hasLapsed(saved),
  }));

  return (
    <>
      {access !== 'granted' && (
        <Notice
          urgent
          tone="danger"
          icon="gpp-bad"
          title={t('dashboard.revokedTitle')}
          text={t('dashboard.revoked')}
        >
          <Button
            kind="danger"
            label={t('dashboard.repair')}
            onPress={() =>
              navigation.navigate(access === 'regranted' ? 'AppSelection' : 'Permission')
            }
          />
        </Notice>
      )}
      {outOfStep && (
        <Notice urgent tone="danger" icon="sync-problem" text={t('dashboard.outOfStep')}>
          <Button kind="danger" label={t('common.tryAgain')} busy={sync.busy} onPress={sync.run} />
        </Notice>
      )}
      {damaged && <Notice tone="child" icon="warning-amber" text={t('dashboard.damaged')} />}
      {lapsed && <LapsedNotice />}
      {!signedIn && <Notice text={t('dashboard.signedOut')} />}
    </>
  );
}
