import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOutAtom } from '../../../atoms/accountAtoms';
import { snackbarAtom } from '../../../atoms/snackbarAtoms';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { useReportError } from '../../../hooks/useReportError';
import type { Account } from '../../../models/Account';
import { CachedProfileNotice } from './CachedProfileNotice';
import { ProfileCard } from './ProfileCard';

interface AccountDetailsProps {
  account: Account;
  onDelete: () => void;
}

export function AccountDetails({
  account,
  onDelete,
}: AccountDetailsProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSetAtom(signOutAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const reportError = useReportError();

  function handleSignOut(): void {
    signOut()
      .then(() => showSnackbar({ text: t('account.profile.signedOut') }))
      .catch(reportError);
  }

  return (
    <>
      <CachedProfileNotice token={account.credentials.token} />
      <ProfileCard profile={account.profile} />
      <SectionCard title={t('account.profile.dataTitle')} variant="rows">
        <ListRow
          icon="cloud-outline"
          title={t('account.profile.onlineTitle')}
          description={t('account.profile.onlineBody')}
        />
        <ListRow
          icon="cellphone-lock"
          title={t('account.profile.localTitle')}
          description={t('account.profile.localBody')}
        />
      </SectionCard>
      <SectionCard variant="rows">
        <ListRow
          icon="logout"
          title={t('account.profile.signOut')}
          onPress={handleSignOut}
        />
        <ListRow
          destructive
          icon="account-remove-outline"
          title={t('account.deletion.action')}
          onPress={onDelete}
        />
      </SectionCard>
    </>
  );
}
