import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppIcon, type IconName } from '../AppIcon';
import type { ComponentAction } from '../ComponentAction';
import { PillButton } from '../PillButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { StatusPill } from '../StatusPill';
import type { CameraProblem } from './useCameraState';
import { useRecoveryAction } from './useRecoveryAction';

const ICON_BY_PROBLEM: Record<CameraProblem, IconName> = {
  requestable: 'camera-outline',
  denied: 'camera-lock-outline',
  unavailable: 'camera-off-outline',
  failed: 'camera-retake-outline',
};

interface CameraProblemScreenProps {
  problem: CameraProblem;
  onRetry: () => void;
  /** Absent while an alarm rings. */
  exitAction?: ComponentAction;
}

export function CameraProblemScreen({
  problem,
  onRetry,
  exitAction,
}: CameraProblemScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const recoveryAction = useRecoveryAction(problem, onRetry);
  const isRinging = exitAction === undefined;
  const isHardwareProblem = problem === 'unavailable' || problem === 'failed';
  const bodyStyle = [styles.text, { color: colors.onSurfaceVariant }];

  return (
    <Screen
      header={
        exitAction && (
          <ScreenHeader leadingAction={{ icon: 'close', ...exitAction }} />
        )
      }
      footer={<PillButton {...recoveryAction} variant="accent" size="large" />}
      contentStyle={styles.content}
    >
      <View style={[styles.halo, { backgroundColor: colors.surface }]}>
        <View style={[styles.halo, { backgroundColor: colors.surfaceVariant }]}>
          <AppIcon
            name={ICON_BY_PROBLEM[problem]}
            size={48}
            color={colors.accent}
          />
        </View>
      </View>
      <Text
        role="heading"
        variant="headlineMedium"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.text}
      >
        {t(`camera.problems.${problem}.title`)}
      </Text>
      <Text variant="bodyLarge" style={bodyStyle}>
        {t(`camera.problems.${problem}.body`)}
      </Text>
      {isRinging && (
        <StatusPill
          icon="bell-ring-outline"
          label={t('camera.keepsRinging')}
          style={styles.ringingNotice}
        />
      )}
      {isRinging && isHardwareProblem && (
        <Text variant="bodyMedium" style={[bodyStyle, styles.lastResort]}>
          {t('ringing.lastResort')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  halo: { padding: spacing.xl, borderRadius: radius.pill },
  text: { textAlign: 'center' },
  ringingNotice: { marginTop: spacing.sm },
  lastResort: { maxWidth: 272 },
});
