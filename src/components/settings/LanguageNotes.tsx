import type { Faith, Language } from '@lamplit/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useStores';
import { Notice } from '../common/Notice';
import { SpeechProblem } from '../reading/SpeechProblem';

/** What a parent should know about a reading language at the moment of choosing it. */
export function LanguageNotes({ faith, language }: { faith?: Faith; language: Language }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { data: obstacle } = useQuery({
    queryKey: ['speechObstacle', language],
    queryFn: () => speech.findObstacle(language),
    staleTime: 0,
  });

  return (
    <>
      {obstacle && <SpeechProblem problem={obstacle} language={language} />}
      {language === 'pa' && <Notice text={t('settings.punjabi')} />}
      {language === 'ar' && faith === 'muslim' && <Notice text={t('settings.tajwid')} />}
    </>
  );
}
