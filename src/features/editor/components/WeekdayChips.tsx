import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { firstDayOfWeekAtom } from '../../../atoms/deviceStatusAtoms';
import { formatWeekday, listWeekdays } from '../../../core/time/weekdays';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../../theme/spacing';
import { MAX_HEADING_FONT_SCALE } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

interface WeekdayChipsProps {
  repeatDays: number[];
  onChange: (repeatDays: number[]) => void;
}

export function WeekdayChips({
  repeatDays,
  onChange,
}: WeekdayChipsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const firstDayOfWeek = useAtomValue(firstDayOfWeekAtom);

  function toggleWeekday(weekday: number): void {
    onChange(
      repeatDays.includes(weekday)
        ? repeatDays.filter(repeatDay => repeatDay !== weekday)
        : [...repeatDays, weekday].sort(),
    );
  }

  return (
    <View role="group" aria-label={t('editor.repeatLabel')} style={styles.row}>
      {listWeekdays(firstDayOfWeek).map(weekday => {
        const isSelected = repeatDays.includes(weekday);
        const color = isSelected ? colors.onPrimary : colors.onSurfaceVariant;
        const backgroundColor = isSelected
          ? colors.primary
          : colors.surfaceVariant;
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'long')}
            hitSlop={spacing.xs}
            onPress={() => toggleWeekday(weekday)}
            style={({ pressed }) => [
              styles.chip,
              pressed && styles.pressed,
              { backgroundColor },
            ]}
          >
            <Text
              variant={isSelected ? 'titleSmall' : 'bodyLarge'}
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              style={{ color }}
            >
              {formatWeekday(weekday, 'narrow')}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a chip at 36 points, or 44 with its hit slop, on a 320-point screen.
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs / 2,
    marginHorizontal: -spacing.xs,
  },
  chip: {
    flex: 1,
    maxWidth: MIN_TOUCH_TARGET,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.6 },
});
