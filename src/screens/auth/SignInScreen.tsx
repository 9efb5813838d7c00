import { useTranslation } from 'react-i18next';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { Failure } from '../../components/common/Failure';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';

function AccountForm({ purpose }: { purpose: 'signUp' | 'signIn' }) {
  const { t } = useTranslation();
  const { api, account, services } = useStores();
  const apple = useAction(async () => {
    const session = await account.sessionFromApple();
    if (session) await account.adopt(session);
  });

  return (
    <CredentialsForm
      purpose={purpose}
      title={t(`auth.${purpose}`)}
      intro={t('auth.forParent')}
      action={async (credentials) => account.adopt(await api.auth[purpose](credentials))}
    >
      <services.appleSignIn.Button onPress={() => apple.run()} />
      <Failure error={apple.error} />
    </CredentialsForm>
  );
}

export const SignUpScreen = () => <AccountForm purpose="signUp" />;
export const SignInScreen = () => <AccountForm purpose="signIn" />;
