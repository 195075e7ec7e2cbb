import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../../components/AppIcon';
import { spacing } from '../../../../theme/spacing';
import { useAppTheme } from '../../../../theme/useAppTheme';
import type { StepProps } from '../../hooks/useOnboardingSteps';
import { SAFETY_WARNINGS } from '../../services/safetyWarnings';
import { CardLayout } from '../CardLayout';
import { ShieldIllustration } from '../illustrations/ShieldIllustration';

export function SafetyStep({ controls }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <CardLayout
      cardNumber={3}
      controls={controls}
      scene={{ sky: 'night', sunAltitudeRatio: -1, sunRadiusRatio: 0.144 }}
      illustration={<ShieldIllustration />}
      title={t('onboarding.safety.title')}
    >
      {SAFETY_WARNINGS.map(({ id, icon }) => (
        <View key={id} style={styles.warning}>
          <AppIcon name={icon} color={colors.accent} />
          <Text variant="bodyMedium" style={styles.text}>
            {t(`onboarding.safety.warnings.${id}.body`)}
          </Text>
        </View>
      ))}
    </CardLayout>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  text: { flex: 1 },
});
