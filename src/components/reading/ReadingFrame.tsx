import { useCallback, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useFormat } from '../../hooks/useLocale';
import type { Reader } from '../../hooks/useReader';
import { CARD } from '../common/Group';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { PassageText } from './PassageText';
import { ReadingAids } from './ReadingAids';
import { ReadingLamp } from './ReadingLamp';
import { SourceLine } from './SourceLine';
import { SpeechProblem } from './SpeechProblem';

/** The line being read stays this far below the top, so that the one before it is still in sight. */
const READING_LINE = 110;

interface Props extends PropsWithChildren {
  reader: Reader;
  title: string;
  footer: ReactNode;
  /** Buttons for a child who is stuck. */
  help?: ReactNode;
}

/** The lamp, the passage and how the last try went: all that the real and the trial reading share. */
export function ReadingFrame({ reader, title, footer, help, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { passage, score, last, problem } = reader;
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const animated = !useReducedMotion();

  const follow = useCallback(
    (word: View) => {
      if (!content.current) return;
      word.measureLayout(content.current, (_x, y) =>
        scroll.current?.scrollTo({ y: Math.max(0, y - READING_LINE), animated }),
      );
    },
    [animated],
  );
  useEffect(() => {
    if (last || problem) scroll.current?.scrollTo({ y: 0, animated });
  }, [last, problem, animated]);

  return (
    <Screen
      title={title}
      pinned={<ReadingLamp reader={reader} />}
      footer={footer}
      scrollRef={scroll}
    >
      <View ref={content} collapsable={false} className="gap-3">
        {problem && <SpeechProblem problem={problem} language={passage.language} />}
        {last && last.outcome !== 'passed' && (
          <Notice
            urgent
            icon="hearing"
            title={t(`reading.${last.outcome}`)}
            text={`${t('reading.heard', { percent: format.percent(last.matchPct) })}\n${t(`reading.${last.outcome}Hint`)}`}
          />
        )}
        {children}
        <ReadingAids reader={reader}>{help}</ReadingAids>
        <View className={`p-3 ${CARD}`}>
          <PassageText
            passage={passage}
            score={score}
            markMissed={last?.outcome === 'incomplete'}
            onSay={reader.canSpeak ? reader.say : undefined}
            onReach={follow}
          />
        </View>
        <SourceLine passage={passage} />
        {passage.faith === 'sikh' && passage.kind === 'quotation' && (
          <Text variant="small" color="muted">
            {t('reading.coverHead')}
          </Text>
        )}
      </View>
    </Screen>
  );
}
