import type { TimeWheelProps } from '../../../../src/core/platform/TimeWheel';

export function buildTimeWheelProps(
  overrides: Partial<TimeWheelProps> = {},
): TimeWheelProps {
  return {
    isVisible: true,
    time: '06:30',
    uses24HourClock: true,
    isDark: false,
    confirmLabel: 'Set time',
    cancelLabel: 'Keep time',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}
