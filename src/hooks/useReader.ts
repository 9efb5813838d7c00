import { judgeReading, maySynthesise, type Passage, type Verdict } from '@lamplit/core';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { createReaderStore, type HeardReading } from '../stores/readerStore';
import { settingsOf } from '../stores/selectors';
import { useSaved, useServices } from './useStores';

export type JudgedReading = HeardReading & Verdict;
export type Reader = ReturnType<typeof useReader>;

/** The microphone and the voice for one passage. Key the calling component by the passage. */
export function useReader(passage: Passage) {
  const services = useServices();
  const { tolerance } = useSaved(settingsOf);
  const [store] = useState(() => createReaderStore(services, passage));
  const [last, setLast] = useState<JudgedReading | null>(null);
  const { data: hasVoice = false } = useQuery({
    queryKey: ['voice', passage.language],
    queryFn: () => services.voice.speaks(passage.language),
  });

  useFocusEffect(
    useCallback(() => {
      void store.findObstacle();
      const stops = [
        store.interrupt,
        services.keepAwake(),
        // Coming back may mean that a parent has just mended something in Settings.
        services.onForegroundChange((inFront) =>
          inFront ? store.findObstacle() : store.interrupt(),
        ),
      ];
      return () => stops.forEach((stop) => stop());
    }, [services, store]),
  );

  return {
    ...useStore(store),
    passage,
    last,
    canSpeak: hasVoice && maySynthesise(passage),
    say: store.say,
    hush: store.hush,
    finish: store.finish,
    async read(): Promise<JudgedReading | null> {
      setLast(null);
      const heard = await store.read();
      const judged = heard && { ...heard, ...judgeReading(heard, passage.language, tolerance) };
      setLast(judged);
      return judged;
    },
  };
}
