import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  accountAtom,
  accountLoadStatusAtom,
  hasAccountServerAtom,
  signOutReasonAtom,
} from '../../../atoms/accountAtoms';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { useAppTheme } from '../../../theme/useAppTheme';

function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const hasAccountServer = useAtomValue(hasAccountServerAtom);
  const loadStatus = useAtomValue(accountLoadStatusAtom);
  const profile = useAtomValue(accountAtom)?.profile;
  const signOutReason = useAtomValue(signOutReasonAtom);

  if (!hasAccountServer) {
    return (
      <ListRow
        icon="account-off-outline"
        title={t('account.unavailable.title')}
        description={t('account.unavailable.body')}
      />
    );
  }
  if (loadStatus === 'loading') {
    return (
      <ListRow
        icon="account-circle-outline"
        title={t('common.loading')}
        trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    );
  }
  if (profile) {
    return (
      <ListRow
        showChevron
        icon="account-circle"
        title={
          profile.displayName ?? profile.email ?? t('account.profile.unnamed')
        }
        description={t(`account.profile.providers.${profile.provider}`)}
        onPress={() => navigation.navigate('Account')}
      />
    );
  }
  return (
    <ListRow
      showChevron
      icon="account-circle-outline"
      title={t('account.signIn.title')}
      description={t(
        signOutReason
          ? `account.signOutReasons.${signOutReason}`
          : 'account.signIn.hint',
      )}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <SectionCard title={t('account.title')} variant="rows">
      <AccountRow />
    </SectionCard>
  );
}
