export interface TimeWheelProps {
  isVisible: boolean;
  /** HH:mm. */
  time: string;
  uses24HourClock: boolean;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}
