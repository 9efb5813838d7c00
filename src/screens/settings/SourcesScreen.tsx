import { useTranslation } from 'react-i18next';
import { Group } from '../../components/common/Group';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { QUOTED_EDITIONS } from '../../constants/editions';

export function SourcesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('sources.title')}>
      <Notice title={t('sources.ownTitle')} text={t('sources.own')} />
      <Group title={t('sources.quoted')}>
        {QUOTED_EDITIONS.map(({ name, credit, licence }) => (
          <Row
            key={name}
            label={name}
            detail={credit}
            tag={<Pill text={licence ?? t('sources.publicDomain')} />}
          />
        ))}
      </Group>
    </Screen>
  );
}
