import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { interpolate } from 'react-native-reanimated';

import { HorizonScreen } from '../../../components/HorizonScreen';
import { PillButton } from '../../../components/PillButton';
import { StatusPill } from '../../../components/StatusPill';
import type { TaskProps } from '../../../components/task/TaskDescriptor';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { spacing } from '../../../theme/spacing';
import { JumpCounter } from '../components/JumpCounter';
import { JumpHeader } from '../components/JumpHeader';
import { SensorFailureCard } from '../components/SensorFailureCard';
import { useJumpTask } from '../hooks/useJumpTask';
import { getJumpStage } from '../services/jumpStage';

/** The sun's altitude before the first jump and after the last one. */
const SUN_ALTITUDE_RANGE = [-0.03, 0.11];
/** Keeps every heading on one line, so that the counter does not move when it changes. */
const MAX_STAGE_FONT_SCALE = 1.3;

export function JumpTaskScreen(props: TaskProps<'jump'>): ReactElement {
  const { task, jumpsCounted, exitAction } = props;
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { isRejectionVisible, hasSensorFailed, restartSensor } =
    useJumpTask(props);
  const isPractice = exitAction !== undefined;

  return (
    <HorizonScreen
      scene={{
        sky: 'dawn',
        sunRadiusRatio: isShortWindow ? 0.115 : 0.144,
        sunAltitudeRatio: interpolate(
          jumpsCounted,
          [0, task.jumpGoal],
          SUN_ALTITUDE_RANGE,
        ),
      }}
      groundContent={
        <Text
          variant="bodyLarge"
          style={[styles.advice, isShortWindow && styles.compactAdvice]}
        >
          {hasSensorFailed && !isPractice
            ? t('ringing.lastResort')
            : t('jump.instruction')}
        </Text>
      }
      footer={
        hasSensorFailed && (
          <PillButton
            variant="accent"
            icon="refresh"
            label={t('common.retry')}
            onPress={restartSensor}
          />
        )
      }
    >
      <JumpHeader difficulty={task.difficulty} exitAction={exitAction} />
      <View style={styles.content}>
        {hasSensorFailed ? (
          <SensorFailureCard />
        ) : (
          <>
            <Text
              role="heading"
              variant={isShortWindow ? 'headlineMedium' : 'headlineLarge'}
              maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
              style={styles.heading}
            >
              {t(`jump.heading.${getJumpStage(jumpsCounted, task.jumpGoal)}`)}
            </Text>
            <JumpCounter jumpsCounted={jumpsCounted} jumpGoal={task.jumpGoal} />
          </>
        )}
      </View>
      <View style={[styles.sunArea, isShortWindow && styles.compactSunArea]}>
        {isRejectionVisible && (
          <StatusPill
            tone="sky"
            size={isShortWindow ? 'regular' : 'large'}
            icon="alert-circle-outline"
            label={t('jump.rejected')}
          />
        )}
      </View>
    </HorizonScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  heading: { textAlign: 'center' },
  // Each height fits the rejection message at 200% text size, so the counter never moves.
  sunArea: {
    flexGrow: 2,
    height: 128,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  compactSunArea: { height: 104 },
  advice: {
    alignSelf: 'center',
    maxWidth: 320,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    textAlign: 'center',
  },
  compactAdvice: { paddingTop: spacing.sm },
});
