import { useTranslation } from 'react-i18next';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { useSaved, useStores } from '../../hooks/useStores';

export function ForgotPasscodeScreen() {
  const { t } = useTranslation();
  const { api, gate } = useStores();
  return (
    <CredentialsForm
      purpose="passcode"
      title={t('passcode.resetTitle')}
      intro={t('passcode.resetHint')}
      // A parent who hid their address from us at Apple has never seen the one that we hold.
      email={useSaved((saved) => saved.session?.account.email)}
      action={async (credentials) => gate.beginReset(await api.auth.signIn(credentials))}
    />
  );
}
