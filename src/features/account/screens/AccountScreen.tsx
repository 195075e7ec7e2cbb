import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { accountAtom } from '../../../atoms/accountAtoms';
import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import { AccountDetails } from '../components/AccountDetails';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';
import { useReturnToSettings } from '../hooks/useReturnToSettings';

type DialogState = 'open' | 'closing' | 'closed';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  // Keeps the content in view while the screen closes after a sign-out.
  const [initialAccount] = useState(account);
  const displayedAccount = account ?? initialAccount;
  const [dialogState, setDialogState] = useState<DialogState>('closed');

  // iOS must dismiss a modal before the screen that presents it is removed.
  useReturnToSettings(account === null && dialogState === 'closed');

  return (
    <Screen header={<BackHeader title={t('account.title')} />}>
      {displayedAccount && (
        <>
          <AccountDetails
            account={displayedAccount}
            onDelete={() => setDialogState('open')}
          />
          <DeleteAccountDialog
            visible={dialogState === 'open' && account !== null}
            credentials={displayedAccount.credentials}
            onCancel={() => setDialogState('closing')}
            onHidden={() => setDialogState('closed')}
          />
        </>
      )}
    </Screen>
  );
}
