import { type ReactElement, useEffect, useRef } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from 'react-native-paper';

import type { TimeWheelProps } from '../TimeWheel';

// The picker edits a date in UTC, where every time exists exactly once and
// JavaScript and the system cannot disagree about the offset.
function convertTimeToDate(time: string): Date {
  return new Date(`2020-01-01T${time}:00Z`);
}

function convertDateToTime(date: Date): string {
  return [date.getUTCHours(), date.getUTCMinutes()]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

export function TimeWheel({
  isVisible,
  time,
  uses24HourClock,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimeWheelProps): ReactElement {
  const { colors } = useTheme();

  // The Android picker keeps the callbacks that it had when it opened.
  const callbacksRef = useRef({ onConfirm, onCancel });
  useEffect(() => {
    callbacksRef.current = { onConfirm, onCancel };
  }, [onConfirm, onCancel]);

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode="time"
      display="spinner"
      date={convertTimeToDate(time)}
      timeZoneName="UTC"
      onConfirm={date =>
        callbacksRef.current.onConfirm(convertDateToTime(date))
      }
      onCancel={() => callbacksRef.current.onCancel()}
      // Android
      is24Hour={uses24HourClock}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      // iOS, where the locale selects the 12- or 24-hour wheel
      locale={uses24HourClock ? 'en_GB' : 'en_US'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      buttonTextColorIOS={colors.primary}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
