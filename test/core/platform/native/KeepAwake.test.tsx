import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { render } from '@testing-library/react-native';

import { KeepAwake } from '../../../../src/core/platform/native/KeepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it('keeps the screen on when mounted', () => {
  render(<KeepAwake />);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('lets the screen turn off after unmounting', () => {
  render(<KeepAwake />).unmount();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('keeps the screen on while another instance is mounted', () => {
  render(<KeepAwake />);

  render(<KeepAwake />).unmount();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
