import { cellKey, DIFFICULTIES, type Cell, type ChildProfile } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { useAction } from '../../hooks/useAction';
import { useFaithOptions } from '../../hooks/useFaithOptions';
import { usePassageDownload, useShelf } from '../../hooks/usePassages';
import { useStores } from '../../hooks/useStores';
import { Failure } from '../common/Failure';
import { Group } from '../common/Group';
import { Notice } from '../common/Notice';
import { SelectRow } from '../common/SelectRow';
import { Spinner } from '../common/Spinner';
import { PassageQuote } from '../reading/PassageQuote';
import { LanguageNotes } from './LanguageNotes';

function Sample({ cell }: { cell: Cell }) {
  const { t } = useTranslation();
  const { isError } = usePassageDownload();
  const [sample] = useShelf();
  const arrived = sample && cellKey(sample) === cellKey(cell);

  if (!arrived && isError)
    return <Notice icon="cloud-off" text={t(sample ? 'settings.keepingOld' : 'reading.empty')} />;
  return (
    <Group title={t('settings.sample')}>
      {arrived ? <PassageQuote passage={sample} /> : <Spinner />}
    </Group>
  );
}

export function PassageSettings({
  profile,
  disabled,
}: {
  profile: ChildProfile;
  disabled: boolean;
}) {
  const { t } = useTranslation();
  const { saved } = useStores();
  const { run, error } = useAction((change: Partial<Cell>) =>
    saved.update('profile', (latest) => latest && { ...latest, ...change }),
  );
  const levels = DIFFICULTIES.map((level) => ({
    value: level,
    label: t('settings.level', { level }),
    hint: t(`settings.levels.${level}`),
  }));

  return (
    <>
      <Group title={t('settings.passages')}>
        <SelectRow
          tiles
          icon="auto-stories"
          label={t('settings.faith')}
          options={useFaithOptions()}
          value={profile.faith}
          onChange={(faith) => run({ faith })}
          disabled={disabled}
        />
        <SelectRow
          tiles
          icon="translate"
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={profile.language}
          onChange={(language) => run({ language })}
          disabled={disabled}
        />
        <SelectRow
          icon="signal-cellular-alt"
          label={t('settings.difficulty')}
          options={levels}
          value={profile.difficulty}
          onChange={(difficulty) => run({ difficulty })}
          disabled={disabled}
        />
      </Group>
      <Failure error={error} />
      <LanguageNotes faith={profile.faith} language={profile.language} />
      <Sample cell={profile} />
    </>
  );
}
