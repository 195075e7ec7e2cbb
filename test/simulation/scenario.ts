import fc from 'fast-check';

import {
  instantArbitrary,
  repeatDaysArbitrary,
  TIME_ZONES,
} from '../support/arbitraries';

export const NIGHTS_PER_SCENARIO = 10;

const FALLIBLE_CALLS = [
  'keyValueStore.getAllKeys',
  'keyValueStore.getMany',
  'keyValueStore.setMany',
  'keyValueStore.removeMany',
  'alarmScheduler.schedule',
  'alarmScheduler.cancel',
  'alarmScheduler.getPendingIds',
  'systemAlarm.replaceSchedule',
  'systemAlarm.getFiredOccurrences',
  'systemAlarm.sustainOccurrence',
  'systemAlarm.completeOccurrence',
];

/** Yields a value one time in five, and null otherwise. */
function createRareArbitrary<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary },
  );
}

const editArbitrary = fc.record({
  action: fc.constantFrom(
    ...([
      'save',
      'save',
      'save',
      'toggle',
      'delete',
      'skip',
      'undoSkip',
    ] as const),
  ),
  alarmId: fc.constantFrom('a', 'b', 'c', 'd'),
  time: fc.constantFrom('00:15', '01:30', '02:30', '06:30', '06:31', '07:15'),
  repeatDays: repeatDaysArbitrary,
  taskType: fc.constantFrom(...(['jump', 'code'] as const)),
  /** Kills the app at this call to the device during the edit. */
  fatalCallIndex: createRareArbitrary(fc.nat(12)),
});

const nightArbitrary = fc.record({
  notifications: createRareArbitrary(
    fc.constantFrom(...(['granted', 'denied'] as const)),
  ),
  authorization: createRareArbitrary(
    fc.constantFrom(...(['authorized', 'denied'] as const)),
  ),
  proDurationHours: createRareArbitrary(fc.constantFrom(0, 5, 40, 1000)),
  eveningFault: createRareArbitrary(fc.constantFrom(...FALLIBLE_CALLS)),
  edits: fc.array(editArbitrary, { maxLength: 3 }),
  overnightState: fc.constantFrom(
    ...(['appOpen', 'appKilled', 'appKilled', 'phoneOff'] as const),
  ),
  overnightTimeZone: createRareArbitrary(fc.constantFrom(...TIME_ZONES)),
  responseDelayMinutes: fc.constantFrom(0, 2, 45, 90),
  morningFault: createRareArbitrary(fc.constantFrom(...FALLIBLE_CALLS)),
  interruption: createRareArbitrary(
    fc.record({
      isReboot: fc.boolean(),
      durationMinutes: fc.constantFrom(1, 20, 70),
    }),
  ),
  morningTimeZone: createRareArbitrary(fc.constantFrom(...TIME_ZONES)),
});

export const scenarioArbitrary = fc.record({
  start: instantArbitrary,
  isAndroid: fc.boolean(),
  nights: fc.array(nightArbitrary, {
    minLength: NIGHTS_PER_SCENARIO,
    maxLength: NIGHTS_PER_SCENARIO,
  }),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Edit = ValueOf<typeof editArbitrary>;
export type Night = ValueOf<typeof nightArbitrary>;
export type Scenario = ValueOf<typeof scenarioArbitrary>;
