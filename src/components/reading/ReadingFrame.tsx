import { useCallback, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useFormat } from '../../hooks/useLocale';
import type { Reader } from '../../hooks/useReader';
import { CARD } from '../common/Group';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { Lamp } from '../lamp/Lamp';
import { PassageText } from './PassageText';
import { ReadingAids } from './ReadingAids';
import { SourceLine } from './SourceLine';
import { SpeechProblem } from './SpeechProblem';

/** The line being read stays this far below the top, so that the one before it is still in sight. */
const READING_LINE = 110;

interface Props extends PropsWithChildren {
  reader: Reader;
  title: string;
  footer: ReactNode;
}

/** The lamp, the passage and how the last try went: all that the real and the trial reading share. */
export function ReadingFrame({ reader, title, footer, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { passage, score, last, problem } = reader;
  const share = score ? score.matchPct / 100 : 0;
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

  const lamp = (
    <View className="flex-row items-center gap-3 rounded-3xl bg-child-tint py-1 pe-5 ps-2">
      <Lamp brightness={share} size={80} />
      <View className="flex-1 gap-2 py-1">
        <Text variant="strong">
          {t(`reading.status.${reader.speaking ? 'speaking' : reader.microphone}`)}
        </Text>
        <ProgressBar label={t('reading.progress')} value={share} />
      </View>
    </View>
  );

  return (
    <Screen title={title} pinned={lamp} footer={footer} scrollRef={scroll}>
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
        <ReadingAids reader={reader} />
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
