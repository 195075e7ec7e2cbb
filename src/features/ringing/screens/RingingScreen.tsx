import { format } from 'date-fns/format';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { uses24HourClockAtom } from '../../../atoms/deviceStatusAtoms';
import { nowAtom } from '../../../atoms/stateAtoms';
import {
  type HorizonScene,
  HorizonScreen,
} from '../../../components/HorizonScreen';
import { StatusPill } from '../../../components/StatusPill';
import { TimeText } from '../../../components/TimeText';
import { formatTimeParts } from '../../../core/time/formatting';
import { getLocalTime } from '../../../core/time/wallClock';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import type { OpenSession } from '../../../models/Session';
import { spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { PulsingButton } from '../components/PulsingButton';
import { TaskPrompt } from '../components/TaskPrompt';
import { useRingingStatuses } from '../hooks/useRingingStatuses';

const SCENE: HorizonScene = {
  sky: 'night',
  sunAltitudeRatio: -0.04,
  sunRadiusRatio: 0.195,
};

interface RingingScreenProps {
  session: OpenSession;
  onStart: () => void;
}

export function RingingScreen({
  session,
  onStart,
}: RingingScreenProps): ReactElement {
  const { t } = useTranslation();
  const now = useAtomValue(nowAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const isShortWindow = useIsShortWindow();
  const statuses = useRingingStatuses(session);

  return (
    <HorizonScreen
      scene={SCENE}
      footer={
        <>
          <TaskPrompt task={session.task} />
          <PulsingButton label={t('ringing.start')} onPress={onStart} />
        </>
      }
    >
      <View style={styles.topSpacer} />
      <View style={styles.content}>
        <Text
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={styles.date}
        >
          {format(now, t('time.longDateFormat'))}
        </Text>
        <TimeText
          size="ringing"
          time={formatTimeParts(getLocalTime(now), uses24HourClock)}
        />
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={[styles.label, isShortWindow && styles.compactLabel]}
        >
          {session.label || t('ringing.defaultLabel')}
        </Text>
        <View style={styles.statuses}>
          {statuses.map(status => (
            <StatusPill key={status.icon} tone="sky" {...status} />
          ))}
        </View>
      </View>
      <View style={styles.sunSpacer} />
    </HorizonScreen>
  );
}

const styles = StyleSheet.create({
  topSpacer: { flexGrow: 1, height: spacing.sm },
  sunSpacer: { flexGrow: 3, height: spacing.xxl },
  content: { alignItems: 'center', paddingHorizontal: spacing.lg },
  date: { fontSize: 18, textAlign: 'center' },
  label: {
    maxWidth: '100%',
    fontSize: 28,
    textAlign: 'center',
  },
  compactLabel: { fontSize: 22 },
  statuses: {
    alignSelf: 'stretch',
    minHeight: spacing.lg,
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
