import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button } from './Button';
import { Failure } from './Failure';
import { Sheet } from './Sheet';

interface Props extends PropsWithChildren {
  title: string;
  /** Names what cannot be undone. */
  label: string;
  action(): Promise<unknown>;
  onClose(): void;
}

export function Confirm({ title, label, action, onClose, children }: Props) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction(action);
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Failure error={error} />
      <Button kind="danger" label={label} busy={busy} onPress={run} />
      <Button kind="link" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
