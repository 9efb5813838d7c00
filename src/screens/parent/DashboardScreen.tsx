import { useTranslation } from 'react-i18next';
import { Group } from '../../components/common/Group';
import { Row } from '../../components/common/Row';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { AccountGroup } from '../../components/parent/AccountGroup';
import { AttemptRow } from '../../components/parent/AttemptRow';
import { DashboardAlerts } from '../../components/parent/DashboardAlerts';
import { LockCard } from '../../components/parent/LockCard';
import { TodayTiles } from '../../components/parent/TodayTiles';
import { useSaved, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { LATEST_ATTEMPTS } from '../../stores/history';
import { isAccessLost } from '../../stores/selectors';

const SETTINGS = [
  { route: 'AppSelection', icon: 'apps', label: 'apps.title' },
  { route: 'Schedule', icon: 'schedule', label: 'schedule.title' },
  { route: 'ReadingSettings', icon: 'tune', label: 'settings.title' },
  { route: 'FamilyPassages', icon: 'favorite-border', label: 'family.title' },
  { route: 'Sources', icon: 'menu-book', label: 'sources.title' },
] as const;

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const { gate } = useStores();
  const { attempts, pageCount } = useSaved((saved) => saved.ledger);
  const accessLost = useSaved(isAccessLost);

  return (
    <Screen title={t('dashboard.title')} onBack={gate.close}>
      <DashboardAlerts />
      {!accessLost && <LockCard />}
      <TodayTiles />
      <Group title={t('history.title')}>
        {attempts.length === 0 && (
          <EmptyState
            icon="auto-stories"
            title={t('history.empty')}
            hint={t('history.emptyHint')}
          />
        )}
        {attempts.slice(0, LATEST_ATTEMPTS).map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
        {(attempts.length > LATEST_ATTEMPTS || pageCount > 0) && (
          <Row
            icon="history"
            label={t('history.all')}
            onPress={() => navigation.navigate('History')}
          />
        )}
      </Group>
      <Group title={t('dashboard.settings')}>
        {SETTINGS.map(({ route, icon, label }) => (
          <Row
            key={route}
            icon={icon}
            label={t(label)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Group>
      <AccountGroup />
    </Screen>
  );
}
