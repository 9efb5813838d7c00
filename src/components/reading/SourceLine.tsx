import type { Passage } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { citation, dotted } from '../../utils/bidi';
import { Text } from '../common/Text';

export function SourceLine({ passage: { sourceRef, kind, credit } }: { passage: Passage }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="muted">
      {dotted([citation(sourceRef), t(`reading.kind.${kind}`), credit])}
    </Text>
  );
}
