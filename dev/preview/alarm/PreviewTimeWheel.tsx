import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../src/components/BottomSheet';
import { PillButton } from '../../../src/components/PillButton';
import type { TimeWheelProps } from '../../../src/core/platform/TimeWheel';
import { parseTime } from '../../../src/core/time/wallClock';
import { radius } from '../../../src/theme/spacing';
import { useAppTheme } from '../../../src/theme/useAppTheme';
import { injectFault } from '../device/faults';
import { ITEM_HEIGHT, WheelColumn } from './WheelColumn';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const HOURS_24 = Array.from({ length: 24 }, (_, hour) => padNumber(hour));
const MINUTES = Array.from({ length: 60 }, (_, minute) => padNumber(minute));
const DAY_PERIODS = ['AM', 'PM'];

/** Stands in for the system's time picker. */
export function PreviewTimeWheel({
  isVisible,
  time,
  uses24HourClock,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimeWheelProps): ReactElement {
  injectFault('rendering');
  const { colors } = useAppTheme();
  const [editedTime, setEditedTime] = useState<string | null>(null);
  const selectedTime = editedTime ?? time;
  const { hour, minute } = parseTime(selectedTime);
  const hours = uses24HourClock ? HOURS_24 : HOURS_12;
  const indexes = {
    hour: hour % hours.length,
    minute,
    dayPeriod: Math.floor(hour / hours.length),
  };

  function selectIndex(column: keyof typeof indexes, index: number): void {
    const next = { ...indexes, [column]: index };
    const nextHour = next.dayPeriod * hours.length + next.hour;
    setEditedTime(`${padNumber(nextHour)}:${padNumber(next.minute)}`);
  }

  return (
    <BottomSheet
      visible={isVisible}
      title="Alarm time"
      closeLabel={cancelLabel}
      onClose={onCancel}
      onHidden={() => setEditedTime(null)}
      footer={
        <PillButton
          label={confirmLabel}
          onPress={() => onConfirm(selectedTime)}
        />
      }
    >
      <View style={styles.wheels}>
        <View
          style={[
            styles.selection,
            { backgroundColor: colors.primaryContainer },
          ]}
        />
        <WheelColumn
          label="Hour"
          options={hours}
          selectedIndex={indexes.hour}
          onSelect={index => selectIndex('hour', index)}
        />
        <WheelColumn
          label="Minute"
          options={MINUTES}
          selectedIndex={indexes.minute}
          onSelect={index => selectIndex('minute', index)}
        />
        {!uses24HourClock && (
          <WheelColumn
            label="AM or PM"
            options={DAY_PERIODS}
            selectedIndex={indexes.dayPeriod}
            onSelect={index => selectIndex('dayPeriod', index)}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    top: 2 * ITEM_HEIGHT,
    width: '100%',
    height: ITEM_HEIGHT,
    borderRadius: radius.md,
  },
});
