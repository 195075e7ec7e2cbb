import { getCountry, uses24HourClock } from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';

import type { Region } from '../Region';

export const region: Region = {
  getSettings: () => ({
    uses24HourClock: uses24HourClock(),
    // Hermes has no Intl.Locale, so the week data comes from a CLDR table.
    firstDayOfWeek: getWeekStartByRegion(getCountry()),
  }),
};
