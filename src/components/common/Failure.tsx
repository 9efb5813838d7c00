import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api';
import type { Catalogue } from '../../i18n/catalogues';
import { StorageError } from '../../storage/record';
import { Refusal } from '../../stores/refusal';
import { Button } from './Button';
import { Notice } from './Notice';

function causeOf(error: Error): keyof Catalogue['failure'] {
  if (error instanceof StorageError) return 'notSaved';
  if (error instanceof Refusal) return error.kind;
  if (!(error instanceof ApiError)) return 'unknown';
  switch (error.kind) {
    // The forms rule these out, so there is nothing useful to tell a parent.
    case 'invalid':
    case 'notFound':
    case 'tooLarge':
    case 'passwordAlreadySet':
    case 'internal':
      return 'unknown';
    default:
      return error.kind;
  }
}

/** Says why an action failed, and draws nothing while it has not. */
export function Failure({ error, onRetry }: { error: Error | null; onRetry?(): void }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice urgent tone="danger" icon="error-outline" text={t(`failure.${causeOf(error)}`)}>
      {onRetry && (
        <Button kind="secondary" size="small" label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </Notice>
  );
}
