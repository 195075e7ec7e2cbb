import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import type { DayStatus } from '../../../core/progress/days';
import { radius } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

interface DayMarkerProps {
  status: DayStatus;
}

/** A circle as wide as its parent. */
export function DayMarker({ status }: DayMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const appearanceByStatus = {
    woke: {
      icon: 'check-bold',
      color: colors.onAccent,
      style: { backgroundColor: colors.accent },
    },
    missed: {
      icon: 'close',
      color: colors.error,
      style: { borderWidth: 2, borderColor: colors.error },
    },
    neutral: {
      icon: 'circle-small',
      color: colors.onSurfaceVariant,
      style: { backgroundColor: colors.surfaceVariant },
    },
  } as const;
  const { icon, color, style } = appearanceByStatus[status];

  return (
    <View style={[styles.marker, style]}>
      <AppIcon name={icon} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
