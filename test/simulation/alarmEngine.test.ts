import fc from 'fast-check';

import { loadHistory } from '../../src/core/storage/history';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import {
  NIGHTS_PER_SCENARIO,
  type Scenario,
  scenarioArbitrary,
} from './scenario';
import {
  type Invariant,
  SimulatedPhone,
  type Violation,
} from './SimulatedPhone';
import { simulateNight } from './simulateNight';

const NIGHT_COUNT = Number(process.env.NIGHT_COUNT ?? 300);
const TIMEOUT_PER_NIGHT_MS = 1000;

async function runScenario({ start, isAndroid, nights }: Scenario) {
  setTimeZone('Europe/Berlin');
  const phone = new SimulatedPhone(start, isAndroid);
  for (const night of nights) {
    await simulateNight(phone, night);
  }

  // An alarm that could not ring must at least be reported as missed.
  const sessionIds = (await loadHistory(phone.device.keyValueStore)).map(
    ({ id }) => id,
  );
  phone.model.expectedIds.forEach(id =>
    phone.checkInvariant(
      'lostAlarm',
      sessionIds.includes(id),
      `${id} has no session`,
    ),
  );
  return phone;
}

describe(`over ${NIGHT_COUNT} random nights`, () => {
  const violations: (Violation & { scenarioIndex: number })[] = [];
  let dueCount = 0;

  beforeAll(async () => {
    const scenarios = fc.sample(scenarioArbitrary, {
      seed: PROPERTY_OPTIONS.seed,
      numRuns: NIGHT_COUNT / NIGHTS_PER_SCENARIO,
      unbiased: true,
    });
    for (const [scenarioIndex, scenario] of scenarios.entries()) {
      const phone = await runScenario(scenario);
      violations.push(
        ...phone.violations.map(violation => ({ ...violation, scenarioIndex })),
      );
      dueCount += phone.model.dueIds.size;
    }
  }, NIGHT_COUNT * TIMEOUT_PER_NIGHT_MS);

  it('an alarm is due on most nights', () => {
    expect(dueCount).toBeGreaterThan(NIGHT_COUNT / 2);
  });

  it.each<[string, Invariant]>([
    ['no due alarm is lost without the user being told', 'lostAlarm'],
    ['no alarm rings twice', 'repeatedAlarm'],
    ['no disabled, skipped or locked alarm rings', 'unexpectedAlarm'],
    ['every sound has a task that stops it', 'soundWithoutTask'],
    ['no sound stops without its task', 'stopWithoutTask'],
  ])('%s', (_description, invariant) => {
    expect(
      violations.filter(violation => violation.invariant === invariant),
    ).toEqual([]);
  });
});
