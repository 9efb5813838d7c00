import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from './Confirm';

/** Asks before Back throws away what was typed. A form that has saved leaves with `popTo`. */
export function LeaveGuard({ dirty }: { dirty: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : setHeld(action),
  );

  if (!held) return null;
  return (
    <Confirm
      title={t('common.discardTitle')}
      label={t('common.discard')}
      action={async () => navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
