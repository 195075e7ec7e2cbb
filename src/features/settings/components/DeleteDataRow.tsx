import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOutAtom } from '../../../atoms/accountAtoms';
import { refreshEntitlementAtom } from '../../../atoms/billingActions';
import { eraseAlarmDataAtom } from '../../../atoms/settingsActions';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { useReportError } from '../../../hooks/useReportError';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  const reportError = useReportError();
  const eraseAlarmData = useSetAtom(eraseAlarmDataAtom);
  const signOut = useSetAtom(signOutAtom);
  const refreshEntitlement = useSetAtom(refreshEntitlementAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteLocalData(): Promise<void> {
    // Erasing leaves Settings, so sign-out goes first: after a failure the user can still retry here.
    await signOut();
    await eraseAlarmData();
    // A purchase belongs to the store account, so it comes back.
    await refreshEntitlement();
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    deleteLocalData().catch(reportError);
  }

  return (
    <>
      <ListRow
        destructive
        icon="delete-outline"
        title={t('settings.deleteData.row')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('settings.deleteData.title')}
        body={t('settings.deleteData.body')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
