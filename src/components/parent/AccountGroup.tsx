import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useLocale';
import { useSaved, useStores } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/routes';
import { Confirm } from '../common/Confirm';
import { Group } from '../common/Group';
import { Row } from '../common/Row';
import { Submit } from '../common/Submit';
import { Text } from '../common/Text';

export function AccountGroup() {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { account } = useStores();
  const email = useSaved((saved) => saved.session?.account.email);
  const status = useSaved((saved) => saved.entitlement?.status ?? 'none');
  const resetAt = useSaved((saved) => saved.passcode?.resetAt);
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const keepLocks = useAction(() => account.signOut({ removeLocks: false }));
  const close = () => setAsking(null);
  const leaveLabel = t(email ? 'dashboard.signOut' : 'dashboard.removeLocksOnly');

  return (
    <>
      <Group title={t('dashboard.account')}>
        {email && (
          <Row
            icon="card-membership"
            label={t('subscription.title')}
            detail={t(`subscription.status.${status}`)}
            onPress={() => navigate('Subscription')}
          />
        )}
        {email && (
          <Row
            icon="volunteer-activism"
            label={t('giving.title')}
            onPress={() => navigate('Giving')}
          />
        )}
        {!email && <Row icon="login" label={t('auth.signIn')} onPress={() => navigate('SignIn')} />}
        <Row
          icon="password"
          label={t('dashboard.changePasscode')}
          detail={
            resetAt ? t('dashboard.passcodeReset', { date: format.moment(resetAt) }) : undefined
          }
          onPress={() => navigate('NewPasscode')}
        />
        <Row icon="logout" label={leaveLabel} detail={email} onPress={() => setAsking('signOut')} />
        {email && (
          <Row
            icon="delete-outline"
            tone="danger"
            label={t('dashboard.deleteAccount')}
            onPress={() => setAsking('delete')}
          />
        )}
      </Group>

      {asking === 'signOut' && (
        <Confirm
          title={email ? t('dashboard.signOutQuestion') : leaveLabel}
          label={email ? t('dashboard.removeLocks') : leaveLabel}
          action={() => account.signOut({ removeLocks: true })}
          onClose={close}
        >
          {email && (
            <Submit of={keepLocks} label={t('dashboard.keepLocks')} onPress={keepLocks.run} />
          )}
        </Confirm>
      )}
      {asking === 'delete' && (
        <Confirm
          title={t('dashboard.deleteAccount')}
          label={t('dashboard.deleteAccount')}
          action={account.deleteAccount}
          onClose={close}
        >
          <Text>{t('dashboard.deleteWarning')}</Text>
        </Confirm>
      )}
    </>
  );
}
