import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from './Confirm';

interface Props {
  dirty: boolean;
  title?: string;
  label?: string;
}

/** Asks before Back throws work away. A screen that has saved it leaves by any other action. */
export function LeaveGuard({ dirty, title, label }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP'
      ? setHeld(action)
      : navigation.dispatch(action),
  );

  // iOS can freeze when a sheet opens over a swipe that is springing back.
  useEffect(() => navigation.setOptions({ gestureEnabled: !dirty }), [navigation, dirty]);

  if (!held) return null;
  return (
    <Confirm
      title={title ?? t('common.discardTitle')}
      label={label ?? t('common.discard')}
      action={async () => navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
