import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Group } from '../../components/common/Group';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { LapsedNotice } from '../../components/settings/LapsedNotice';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useSaved } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { hasLapsed } from '../../stores/selectors';

export function FamilyPassagesScreen({ navigation }: ScreenProps<'FamilyPassages'>) {
  const { t } = useTranslation();
  const passages = useSaved((saved) => saved.familyPassages);
  const readOnly = useSaved(hasLapsed);
  const edit = (id?: string) => navigation.navigate('FamilyPassageEditor', { id });

  return (
    <Screen
      title={t('family.title')}
      footer={
        <Button icon="add" label={t('family.add')} disabled={readOnly} onPress={() => edit()} />
      }
    >
      {readOnly && <LapsedNotice />}
      <Text color="muted">{t('family.intro')}</Text>
      <Group>
        {passages.length === 0 && <EmptyState icon="favorite-border" title={t('family.empty')} />}
        {passages.map(({ id, title, language }) => (
          <Row
            key={id}
            icon="favorite-border"
            label={title}
            detail={LANGUAGE_NAMES[language]}
            disabled={readOnly}
            onPress={() => edit(id)}
          />
        ))}
      </Group>
    </Screen>
  );
}
