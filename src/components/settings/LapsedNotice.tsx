import { useTranslation } from 'react-i18next';
import { useSaved } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function LapsedNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signedIn = useSaved((saved) => saved.session !== null);
  return (
    <Notice
      tone="child"
      icon="event-busy"
      title={t('subscription.lapsedTitle')}
      text={t('subscription.lapsed')}
    >
      <Button
        kind="secondary"
        size="small"
        label={t('subscription.renew')}
        onPress={() => navigation.navigate(signedIn ? 'Subscription' : 'SignIn')}
      />
    </Notice>
  );
}
