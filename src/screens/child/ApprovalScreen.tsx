import { useTranslation } from 'react-i18next';
import { PasscodeEntry } from '../../components/parent/PasscodeEntry';
import { useSubmitAttempt } from '../../hooks/useSubmitAttempt';
import type { ScreenProps } from '../../navigation/routes';

/** The passcode here approves one reading, and leaves the parent area closed. */
export function ApprovalScreen({ route: { params } }: ScreenProps<'Approval'>) {
  const { t } = useTranslation();
  const submit = useSubmitAttempt(params.passage);
  return (
    <PasscodeEntry
      title={t('approval.title')}
      question={t('approval.question')}
      hint={t('approval.hint')}
      submitLabel={t('approval.approve')}
      onVerified={() => submit(params.attempt)}
    />
  );
}
