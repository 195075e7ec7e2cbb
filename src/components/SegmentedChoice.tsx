import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET, radius, spacing } from '../theme/spacing';
import { fontFamilies } from '../theme/typography';
import { useAppTheme } from '../theme/useAppTheme';

interface SegmentedChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

/** Unlike Paper's SegmentedButtons, it wraps segments instead of truncating their labels. */
export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const minWidth = `${Math.floor(99 / options.length)}%` as const;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outlineVariant }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={[
              styles.segment,
              { minWidth },
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Text
              variant="labelLarge"
              style={
                isSelected && [
                  styles.selectedLabel,
                  { color: colors.onPrimaryContainer },
                ]
              }
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  selectedLabel: { fontFamily: fontFamilies.semiBold },
});
