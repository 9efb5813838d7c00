import type { Language } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useServices } from '../../hooks/useStores';
import { heardAs } from '../../services/speech/locales';
import type { ListeningEnd } from '../../services/speech/types';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface Props {
  problem: Exclude<ListeningEnd, 'finished'>;
  language: Language;
}

export function SpeechProblem({ problem, language }: Props) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  return (
    <Notice
      urgent
      icon={problem === 'interrupted' ? 'pause-circle-outline' : 'mic-off'}
      title={t(`reading.problem.${problem}`)}
      text={t(`reading.remedy.${problem}`, { language: LANGUAGE_NAMES[heardAs(language)] })}
    >
      {problem === 'microphoneDenied' && (
        <Button
          kind="secondary"
          size="small"
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
    </Notice>
  );
}
