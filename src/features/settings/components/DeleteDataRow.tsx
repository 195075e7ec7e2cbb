import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOutAtom } from '../../../atoms/accountAtoms';
import { refreshEntitlementAtom } from '../../../atoms/billingActions';
import { eraseAlarmDataAtom } from '../../../atoms/settingsActions';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useReportError } from '../../../hooks/useReportError';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  const reportError = useReportError();
  const eraseAlarmData = useSetAtom(eraseAlarmDataAtom);
  const signOut = useSetAtom(signOutAtom);
  const refreshEntitlement = useSetAtom(refreshEntitlementAtom);
  const { dialogProps, requestConfirmation } = useConfirmation();

  async function deleteLocalData(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteData.title'),
      body: t('settings.deleteData.body'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Erasing leaves Settings, so sign-out goes first: after a failure the user can still retry here.
    await signOut();
    await eraseAlarmData();
    // A purchase belongs to the store account, so it comes back.
    await refreshEntitlement();
  }

  return (
    <>
      <ListRow
        destructive
        icon="delete-outline"
        title={t('settings.deleteData.row')}
        onPress={() => {
          deleteLocalData().catch(reportError);
        }}
      />
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </>
  );
}
