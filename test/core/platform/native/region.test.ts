import { getCountry, uses24HourClock } from 'react-native-localize';

import { region } from '../../../../src/core/platform/native/region';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

it.each([
  ['US', 0],
  ['DE', 1],
  ['MV', 5],
  ['EG', 6],
  ['ZZ', 1],
])('starts the week in %s on day %i', (country, expectedDay) => {
  jest.mocked(getCountry).mockReturnValue(country);

  expect(region.getSettings().firstDayOfWeek).toBe(expectedDay);
});

it.each([true, false])(
  'follows the 24-hour setting %s of the device',
  setting => {
    jest.mocked(uses24HourClock).mockReturnValue(setting);

    expect(region.getSettings().uses24HourClock).toBe(setting);
  },
);
