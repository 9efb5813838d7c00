import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMeaning } from '../../hooks/usePassages';
import type { Reader } from '../../hooks/useReader';
import { Button } from '../common/Button';
import { Group } from '../common/Group';
import { Sheet } from '../common/Sheet';
import { PassageQuote } from './PassageQuote';

/** Hearing the passage first, seeing what it means, and any buttons passed in. */
export function ReadingAids({ reader, children }: PropsWithChildren<{ reader: Reader }>) {
  const { t } = useTranslation();
  const { passage, speaking, canSpeak } = reader;
  const meaning = useMeaning(passage.id);
  const [explaining, setExplaining] = useState(false);
  const shared = {
    kind: 'secondary',
    size: 'small',
    disabled: reader.microphone !== 'off',
  } as const;

  if (!canSpeak && !meaning && !children) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {canSpeak && (
        <Button
          {...shared}
          icon={speaking ? 'stop' : 'volume-up'}
          label={t(speaking ? 'reading.stop' : 'reading.listen')}
          onPress={() => (speaking ? reader.hush() : reader.say(passage.text))}
        />
      )}
      {meaning && (
        <Button
          {...shared}
          icon="translate"
          label={t('reading.meaning')}
          onPress={() => setExplaining(true)}
        />
      )}
      {children}
      {meaning && explaining && (
        <Sheet title={meaning.title} onClose={() => setExplaining(false)}>
          <Group>
            <PassageQuote passage={meaning} variant="passage" />
          </Group>
        </Sheet>
      )}
    </View>
  );
}
