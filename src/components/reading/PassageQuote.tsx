import type { Passage } from '@lamplit/core';
import { View } from 'react-native';
import { Text, type TextVariant } from '../common/Text';
import { forDisplay } from './forDisplay';
import { SourceLine } from './SourceLine';

/** A passage to look at, not to read aloud. */
export function PassageQuote({ passage, variant }: { passage: Passage; variant?: TextVariant }) {
  return (
    <View className="gap-2 p-4">
      <Text variant={variant} language={passage.language}>
        {forDisplay(passage.text, passage)}
      </Text>
      <SourceLine passage={passage} />
    </View>
  );
}
