import { useTranslation } from 'react-i18next';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { useStores } from '../../hooks/useStores';

export function ForgotPasscodeScreen() {
  const { t } = useTranslation();
  const { api, gate } = useStores();
  return (
    <CredentialsForm
      purpose="passcode"
      title={t('passcode.resetTitle')}
      intro={t('passcode.resetHint')}
      action={async (credentials) => gate.beginReset(await api.auth.signIn(credentials))}
    />
  );
}
