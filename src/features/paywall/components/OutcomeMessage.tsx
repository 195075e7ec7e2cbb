import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { BillingOutcome } from '../../../atoms/billingActions';
import { InlineError } from '../../../components/InlineError';
import { StatusPill } from '../../../components/StatusPill';

const ERROR_OUTCOMES: BillingOutcome[] = ['offline', 'unavailable', 'failed'];

interface OutcomeMessageProps {
  outcome: BillingOutcome;
}

export function OutcomeMessage({ outcome }: OutcomeMessageProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`paywall.outcomes.${outcome}`);
  const isError = ERROR_OUTCOMES.includes(outcome);

  useEffect(() => {
    // InlineError announces itself.
    if (!isError) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isError, message]);

  return (
    <View style={styles.container}>
      {isError ? (
        <InlineError message={message} />
      ) : (
        <StatusPill icon="information-outline" label={message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', alignSelf: 'center' },
});
