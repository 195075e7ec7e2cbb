import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { PillButton } from '../../../components/PillButton';
import { MIN_TOUCH_TARGET } from '../../../theme/spacing';
import { tabularDigits } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds';

interface ResendButtonProps {
  /** Until then, a countdown replaces the button. */
  resendAt: Date;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ResendButton({
  resendAt,
  ...buttonProps
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const seconds = useRemainingSeconds(resendAt);

  if (seconds === 0) {
    return (
      <PillButton
        {...buttonProps}
        label={t('account.code.resend')}
        variant="text"
        size="small"
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text
        variant="bodyLarge"
        style={[styles.text, { color: colors.onSurfaceVariant }]}
      >
        {t('account.code.resendCountdown', { seconds })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  text: { ...tabularDigits, textAlign: 'center' },
});
