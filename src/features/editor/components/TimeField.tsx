import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { uses24HourClockAtom } from '../../../atoms/deviceStatusAtoms';
import { TimeText } from '../../../components/TimeText';
import { formatTime, formatTimeParts } from '../../../core/time/formatting';
import { useServices } from '../../../hooks/useServices';
import { radius } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

interface TimeFieldProps {
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
}

export function TimeField({ time, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { TimeWheel } = useServices();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [isWheelVisible, setIsWheelVisible] = useState(false);

  function openWheel(): void {
    Keyboard.dismiss();
    setIsWheelVisible(true);
  }

  function handleConfirm(selectedTime: string): void {
    setIsWheelVisible(false);
    onChange(selectedTime);
  }

  return (
    <View>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('editor.timeLabel', {
          time: formatTime(time, uses24HourClock),
        })}
        onPress={openWheel}
        style={[styles.field, { backgroundColor: colors.surfaceVariant }]}
      >
        <TimeText size="editor" time={formatTimeParts(time, uses24HourClock)} />
      </TouchableRipple>
      <TimeWheel
        isVisible={isWheelVisible}
        time={time}
        uses24HourClock={uses24HourClock}
        isDark={dark}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={handleConfirm}
        onCancel={() => setIsWheelVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', borderRadius: radius.md },
});
