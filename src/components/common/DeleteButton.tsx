import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Confirm } from './Confirm';

export function DeleteButton({ name, action }: { name: string; action(): Promise<unknown> }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const label = t('common.delete');
  return (
    <>
      <Button kind="danger" icon="delete-outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('common.deleteTitle', { name })}
          label={label}
          action={action}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
