import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import type { IdentityProvider } from '../../../core/api/types';
import { useAppTheme } from '../../../theme/useAppTheme';

interface ProviderButtonsProps {
  /** While any sign-in is in progress, no other can start. */
  isBusy: boolean;
  pendingProvider: IdentityProvider | null;
  onPress: (provider: IdentityProvider) => void;
}

export function ProviderButtons({
  isBusy,
  pendingProvider,
  onPress,
}: ProviderButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const isAppleDisabled = isBusy && pendingProvider !== 'apple';

  return (
    <>
      <PillButton
        label={t('account.signIn.apple')}
        icon="apple"
        variant="white"
        loading={pendingProvider === 'apple'}
        disabled={isAppleDisabled}
        onPress={() => onPress('apple')}
        style={!dark && !isAppleDisabled && styles.appleOutline}
      />
      <PillButton
        label={t('account.signIn.google')}
        icon="google"
        variant="tonal"
        loading={pendingProvider === 'google'}
        disabled={isBusy && pendingProvider !== 'google'}
        onPress={() => onPress('google')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Apple requires a black outline around its white button on a light background.
  appleOutline: { borderWidth: 1, borderColor: '#000000' },
});
