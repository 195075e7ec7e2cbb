import { act, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import type * as TimeWheelModule from '../../../../src/core/platform/native/TimeWheel';
import { buildTimeWheelProps } from './buildTimeWheelProps';

// Jest resolves platform files for iOS, so these select the libraries' Android files.
jest.mock('react-native-modal-datetime-picker', () =>
  jest.requireActual(
    'react-native-modal-datetime-picker/src/DateTimePickerModal.android',
  ),
);
for (const name of ['datetimepicker', 'DateTimePickerAndroid']) {
  const modulePath = `@react-native-community/datetimepicker/src/${name}`;
  jest.doMock(modulePath, () => jest.requireActual(`${modulePath}.android`));
}
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  time: jest.requireActual(
    '@react-native-community/datetimepicker/src/timepicker.android',
  ).default,
}));

let resolveDialog: (result: object) => void;
const nativeDialog = {
  open: jest.fn(
    (_options: { value: number }) =>
      new Promise(resolve => {
        resolveDialog = resolve;
      }),
  ),
  dismiss: jest.fn(),
};
jest.replaceProperty(Platform, 'OS', 'android');
Object.assign(NativeModules, {
  RNCTimePicker: nativeDialog,
});
const {
  TimeWheel,
}: typeof TimeWheelModule = require('../../../../src/core/platform/native/TimeWheel');

function getDialogOptions() {
  return nativeDialog.open.mock.lastCall![0];
}

async function selectTime(hour: number, minute: number) {
  const timestamp = new Date(getDialogOptions().value).setUTCHours(
    hour,
    minute,
  );
  await act(async () =>
    resolveDialog({ action: 'timeSetAction', timestamp, utcOffset: 0 }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  // The modal passes the picker its deprecated `onChange` prop.
  jest.spyOn(console, 'warn').mockImplementation();
});

it('opens no dialog while hidden', () => {
  render(<TimeWheel {...buildTimeWheelProps({ isVisible: false })} />);

  expect(nativeDialog.open).not.toHaveBeenCalled();
});

it('opens a spinner at the given time', () => {
  render(<TimeWheel {...buildTimeWheelProps({ time: '02:30' })} />);

  expect(getDialogOptions()).toMatchObject({
    display: 'spinner',
    timeZoneName: 'UTC',
  });
  expect(new Date(getDialogOptions().value).toISOString()).toContain('T02:30');
});

it('labels the dialog buttons', () => {
  render(<TimeWheel {...buildTimeWheelProps()} />);

  expect(getDialogOptions()).toMatchObject({
    dialogButtons: {
      positive: { label: 'Set time' },
      negative: { label: 'Keep time' },
    },
  });
});

it.each([true, false])(
  'passes uses24HourClock %s to the dialog',
  uses24HourClock => {
    render(<TimeWheel {...buildTimeWheelProps({ uses24HourClock })} />);

    expect(getDialogOptions()).toMatchObject({ is24Hour: uses24HourClock });
  },
);

it('confirms the time that the user selected', async () => {
  const props = buildTimeWheelProps();
  render(<TimeWheel {...props} />);

  await selectTime(0, 5);

  expect(props.onConfirm).toHaveBeenCalledWith('00:05');
});

it('calls the latest callback after a render while the dialog is open', async () => {
  render(<TimeWheel {...buildTimeWheelProps()} />);
  const latestProps = buildTimeWheelProps();
  screen.rerender(<TimeWheel {...latestProps} />);

  await selectTime(7, 15);

  expect(latestProps.onConfirm).toHaveBeenCalledWith('07:15');
});

it('cancels when the dialog is dismissed', async () => {
  const props = buildTimeWheelProps();
  render(<TimeWheel {...props} />);

  await act(async () => resolveDialog({ action: 'dismissedAction' }));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount, so that it cannot cover a ringing alarm', () => {
  render(<TimeWheel {...buildTimeWheelProps()} />).unmount();

  expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1);
});
