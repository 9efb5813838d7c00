import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Catalogue } from '../../i18n/catalogues';
import { Text } from './Text';

interface Props {
  /** What a schema in `core` reported. */
  cause?: string;
  hint?: string;
  max?: number;
}

/** The line under an input. It keeps its height while empty, so that nothing jumps. */
export function FieldNote({ cause, hint, max = 0 }: Props) {
  const { t } = useTranslation();
  const text = cause ? t(`invalid.${cause as keyof Catalogue['invalid']}`, { max }) : hint;
  return (
    <View className="min-h-5">
      {text && (
        <Text
          role={cause ? 'alert' : undefined}
          variant="small"
          color={cause ? 'danger-ink' : 'muted'}
        >
          {text}
        </Text>
      )}
    </View>
  );
}
