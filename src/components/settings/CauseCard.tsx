import { SHARE_PCT, type Cause } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useLocale';
import { dotted } from '../../utils/bidi';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

/** The share that is given, and who gets it once a cause is chosen. */
export function CauseCard({ cause }: { cause: Cause | null }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!cause) {
    const text = t('subscription.giving', { share: format.percent(SHARE_PCT) });
    return <Notice tone="child" icon="volunteer-activism" text={text} />;
  }
  return (
    <View accessible className="items-center rounded-3xl bg-child-tint p-4">
      <Text variant="display" color="child-ink">
        {format.percent(cause.sharePct)}
      </Text>
      <Text centred>{t('giving.shareTo')}</Text>
      <Text variant="heading" centred>
        {cause.type === 'worship' ? dotted([cause.name, cause.city]) : t('giving.chosenNonprofit')}
      </Text>
      <Text variant="small" color="muted" centred className="mt-2">
        {t('giving.total', { amount: format.money(cause.totalCents, cause.currency) })}
      </Text>
    </View>
  );
}
