import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { InlineError } from '../../../components/InlineError';
import type { Credentials } from '../../../models/Account';
import { useDeleteAccount } from '../hooks/useDeleteAccount';
import { formatAccountError } from '../services/formatAccountError';

interface DeleteAccountDialogProps {
  visible: boolean;
  credentials: Credentials;
  onCancel: () => void;
  onHidden: () => void;
}

export function DeleteAccountDialog({
  visible,
  credentials,
  onCancel,
  onHidden,
}: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const { error, isError, isPending, mutate, reset } =
    useDeleteAccount(credentials);

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t(
        isError ? 'account.deletion.failedTitle' : 'account.deletion.title',
      )}
      body={t(
        isError ? 'account.deletion.failedBody' : 'account.deletion.body',
      )}
      confirmLabel={t(isError ? 'common.retry' : 'common.delete')}
      // A request that has been sent cannot be cancelled.
      cancelLabel={isPending ? undefined : t('common.cancel')}
      loading={isPending}
      onConfirm={() => mutate({ isRetry: isError })}
      onCancel={() => {
        if (!isPending) {
          onCancel();
        }
      }}
      onHidden={() => {
        reset();
        onHidden();
      }}
    >
      {error && <InlineError message={formatAccountError(error, t)} />}
    </ConfirmDialog>
  );
}
