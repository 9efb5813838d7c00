import { useTranslation } from 'react-i18next';
import type { Reader } from '../../hooks/useReader';
import { Button } from '../common/Button';

interface Props {
  reader: Reader;
  onStart(): void;
  /** The finished reading is still being dealt with. */
  settling?: boolean;
}

export function MicrophoneButton({
  reader: { microphone, last, finish },
  onStart,
  settling,
}: Props) {
  const { t } = useTranslation();
  if (microphone === 'off' && !settling) {
    return (
      <Button
        size="large"
        icon="mic"
        label={t(last ? 'common.tryAgain' : 'reading.start')}
        onPress={onStart}
      />
    );
  }
  return (
    <Button
      size="large"
      icon="check"
      label={t('reading.finish')}
      busy={microphone !== 'on'}
      onPress={finish}
    />
  );
}
