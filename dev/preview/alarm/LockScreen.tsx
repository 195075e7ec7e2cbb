import { format } from 'date-fns/format';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider, Text } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ListRow } from '../../../src/components/ListRow';
import { PillButton } from '../../../src/components/PillButton';
import { Screen } from '../../../src/components/Screen';
import { SectionCard } from '../../../src/components/SectionCard';
import { spacing } from '../../../src/theme/spacing';
import { darkTheme } from '../../../src/theme/themes';
import type { PreviewProps } from '../createPreviewServices';
import { useClockTime } from '../device/useClockTime';

const MAX_VISIBLE_COUNT = 4;

interface LockScreenProps extends PreviewProps {
  onLaunch: () => void;
}

/** What the phone shows and plays while the app is not running. */
export function LockScreen({
  services,
  onLaunch,
}: LockScreenProps): ReactElement {
  const { alarmScheduler, clock, previewPlayer, logger } = services;
  const now = useClockTime(clock);
  const triggers = alarmScheduler.deliveredTriggers
    .slice(-MAX_VISIBLE_COUNT)
    .reverse();

  useEffect(() => {
    const unsubscribe = alarmScheduler.deliveries.subscribe(
      ({ soundFileName }) => {
        if (soundFileName !== null) {
          previewPlayer
            .play(soundFileName)
            .catch(error =>
              logger.logError(`Failed to play ${soundFileName}`, error),
            );
        }
      },
    );
    return () => {
      unsubscribe();
      previewPlayer.stop();
    };
  }, [alarmScheduler, logger, previewPlayer]);

  return (
    <SafeAreaProvider>
      <PaperProvider theme={darkTheme}>
        <Screen
          footer={
            <PillButton
              variant="tonal"
              label="Open Jump Wake"
              onPress={onLaunch}
            />
          }
        >
          <Text variant="displayLarge" style={styles.time}>
            {format(now, 'HH:mm')}
          </Text>
          {triggers.map(trigger => (
            <SectionCard key={trigger.id} variant="rows">
              <ListRow
                icon="alarm"
                title={trigger.title}
                description={`${trigger.body} · ${format(trigger.timestampMs, 'HH:mm:ss')}`}
                onPress={() => {
                  alarmScheduler.tapNotification(trigger);
                  onLaunch();
                }}
              />
            </SectionCard>
          ))}
        </Screen>
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  time: { marginVertical: spacing.xxxl, textAlign: 'center' },
});
