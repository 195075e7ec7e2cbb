import { fireEvent, render, screen } from '@testing-library/react-native';

import { TimeWheel } from '../../../../src/core/platform/native/TimeWheel';
import type { TimeWheelProps } from '../../../../src/core/platform/TimeWheel';
import { buildTimeWheelProps } from './buildTimeWheelProps';

function renderTimeWheel(overrides: Partial<TimeWheelProps> = {}) {
  const props = buildTimeWheelProps(overrides);
  render(<TimeWheel {...props} />);
  return props;
}

function getNativePicker() {
  return screen.UNSAFE_root.find(
    node => String(node.type) === 'RNDateTimePicker',
  );
}

beforeEach(() => {
  // Europe/Berlin has no 02:30 on this date.
  jest.useFakeTimers({ now: new Date('2027-03-28T10:00:00Z') });
  // The modal passes the picker its deprecated `onChange` prop.
  jest.spyOn(console, 'warn').mockImplementation();
});

it('shows nothing while hidden', () => {
  renderTimeWheel({ isVisible: false });

  expect(screen.queryByText('Set time')).toBeNull();
});

it('shows a time spinner at the given time', () => {
  renderTimeWheel({ time: '06:30' });

  const { props } = getNativePicker();

  expect(props).toMatchObject({
    mode: 'time',
    displayIOS: 'spinner',
    timeZoneName: 'UTC',
  });
  expect(new Date(props.date).toISOString()).toContain('T06:30');
});

it.each([
  [true, 'en_GB'],
  [false, 'en_US'],
])(
  'with uses24HourClock %s uses the %s wheel',
  (uses24HourClock, expectedLocale) => {
    renderTimeWheel({ uses24HourClock });

    expect(getNativePicker().props.locale).toBe(expectedLocale);
  },
);

it.each([
  [true, 'dark'],
  [false, 'light'],
])('with isDark %s uses the %s wheel', (isDark, expectedVariant) => {
  renderTimeWheel({ isDark });

  expect(getNativePicker().props.themeVariant).toBe(expectedVariant);
});

it.each(['00:05', '02:30', '12:05', '23:59'])(
  'confirms %s unchanged on the day that daylight saving starts',
  time => {
    const { onConfirm } = renderTimeWheel({ time });

    fireEvent.press(screen.getByText('Set time'));

    expect(onConfirm).toHaveBeenCalledWith(time);
  },
);

it('confirms the time that the user selected', () => {
  const { onConfirm } = renderTimeWheel();
  const timestamp = new Date(getNativePicker().props.date).setUTCHours(19, 5);

  fireEvent(getNativePicker(), 'change', {
    nativeEvent: { timestamp, utcOffset: 0 },
  });
  fireEvent.press(screen.getByText('Set time'));

  expect(onConfirm).toHaveBeenCalledWith('19:05');
});

it('cancels without confirming', () => {
  const { onCancel, onConfirm } = renderTimeWheel();

  fireEvent.press(screen.getByText('Keep time'));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
