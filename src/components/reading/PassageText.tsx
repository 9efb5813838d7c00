import { isRightToLeft, type Passage, type ReadingScore } from '@lamplit/core';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRoomy } from '../../hooks/useRoomy';
import { Text } from '../common/Text';
import { forDisplay } from './forDisplay';
import { layOutWords } from './layOutWords';
import { Word } from './Word';

/** Short passages are for the youngest readers, and have room for bigger type. */
const LARGE_UP_TO_WORDS = 20;

interface Props {
  passage: Passage;
  score: ReadingScore | null;
  markMissed: boolean;
  onSay?(word: string): void;
  onReach(view: View): void;
}

export function PassageText({ passage, score, markMissed, onSay, onReach }: Props) {
  const { language, wordCount, opening } = passage;
  const lines = useMemo(() => layOutWords(forDisplay(passage.text, passage)), [passage]);
  const variant = useRoomy() && wordCount <= LARGE_UP_TO_WORDS ? 'passageLarge' : 'passage';
  const { fontScale } = useWindowDimensions();
  // The space between words grows with the text. Chinese has none.
  const columnGap = language === 'zh' ? 1 : 4 * fontScale;
  const unheard = markMissed ? 'missed' : 'unread';

  return (
    <View
      testID="passage"
      className="gap-3"
      style={{ direction: isRightToLeft(language) ? 'rtl' : 'ltr' }}
    >
      {opening && (
        <Text color="muted" language={language} centred>
          {opening}
        </Text>
      )}
      {lines.map((line, number) => (
        <View key={number} className="flex-row flex-wrap gap-y-1" style={{ columnGap }}>
          {line.map((laid) => (
            <Word
              key={laid.index}
              laid={laid}
              state={score?.matched[laid.index] ? 'heard' : unheard}
              isNext={!markMissed && score?.position === laid.index}
              language={language}
              variant={variant}
              onSay={onSay}
              onReach={onReach}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
