import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { PasscodeEntry } from '../../components/parent/PasscodeEntry';
import { useSaved, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { ForgotPasscodeScreen } from './ForgotPasscodeScreen';

export function PasscodePromptScreen({ navigation }: ScreenProps<'PasscodePrompt'>) {
  const { t } = useTranslation();
  const { gate } = useStores();

  // A phone restored from a backup can have its settings without its Keychain.
  if (useSaved((saved) => !saved.passcode)) return <ForgotPasscodeScreen />;
  return (
    <PasscodeEntry
      title={t('passcode.title')}
      question={t('passcode.enterTitle')}
      hint={t('passcode.enterHint')}
      submitLabel={t('common.continue')}
      onVerified={gate.open}
    >
      <Button
        kind="link"
        size="small"
        label={t('passcode.forgot')}
        onPress={() => navigation.navigate('ForgotPasscode')}
      />
    </PasscodeEntry>
  );
}
