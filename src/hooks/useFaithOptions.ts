import { FAITHS } from '@lamplit/core';
import { useTranslation } from 'react-i18next';

export function useFaithOptions() {
  const { t } = useTranslation();
  return FAITHS.map((faith) => ({ value: faith, label: t(`faith.${faith}`) }));
}
