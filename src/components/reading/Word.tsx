import type { Language } from '@lamplit/core';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type View } from 'react-native';
import { Text, type TextVariant } from '../common/Text';
import type { LaidWord } from './layOutWords';

type WordState = 'unread' | 'heard' | 'missed';

// The underline and the dots tell the states apart for a child who cannot tell the colours apart.
const LOOKS: Record<WordState, string> = {
  unread: 'border-solid border-transparent bg-transparent',
  heard: 'border-solid border-transparent border-b-ink bg-child',
  missed: 'border-dotted border-parent bg-parent-tint',
};

interface Props {
  laid: LaidWord;
  state: WordState;
  /** The word that the child is about to read. */
  isNext: boolean;
  language: Language;
  variant: TextVariant;
  onSay?(word: string): void;
  onReach(view: View): void;
}

export const Word = memo(function Word({
  laid,
  state,
  isNext,
  language,
  variant,
  onSay,
  onReach,
}: Props) {
  const { t } = useTranslation();
  const view = useRef<View>(null);
  const { word, shown } = laid;

  useEffect(() => {
    if (isNext && view.current) onReach(view.current);
  }, [isNext, onReach]);

  const label =
    state === 'unread'
      ? word
      : t(state === 'heard' ? 'reading.wordHeard' : 'reading.wordMissed', { word });
  return (
    <Pressable
      ref={view}
      testID={`word-${state}`}
      role={onSay ? 'button' : 'img'}
      aria-label={label}
      accessibilityLanguage={language}
      hitSlop={{ left: 4, right: 4 }}
      onPress={() => onSay?.(word)}
      className={`max-w-full justify-center rounded-lg border-2 px-0.5 py-px active:opacity-70 ${LOOKS[state]}`}
    >
      <Text variant={variant} language={language} color={state === 'heard' ? 'child-on' : 'ink'}>
        {shown}
      </Text>
    </Pressable>
  );
});
