import fc from 'fast-check';

import { EVERY_DAY } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270114, numRuns: 100 };

/** Includes a 30-minute DST shift, a shift at midnight and a 45-minute offset. */
export const TIME_ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Asia/Kathmandu',
];

/** Three days before each DST transition of TIME_ZONES in 2027, and before the year's end. */
const START_DATES = [
  '2027-03-11',
  '2027-03-25',
  '2027-04-01',
  '2027-09-02',
  '2027-09-30',
  '2027-10-28',
  '2027-11-04',
  '2027-12-29',
];

export const instantArbitrary = fc
  .tuple(fc.constantFrom(...START_DATES), fc.nat(4 * 24 * 60 * 60))
  .map(
    ([date, offsetSeconds]) =>
      new Date(Date.parse(date) + offsetSeconds * 1000),
  );

export const timeArbitrary = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'));

export const weekdaysArbitrary = fc.subarray(EVERY_DAY, { minLength: 1 });

export const repeatDaysArbitrary = fc.oneof(
  fc.constant<number[]>([]),
  fc.constant(EVERY_DAY),
  weekdaysArbitrary,
);
