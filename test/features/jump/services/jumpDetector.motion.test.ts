import fc from 'fast-check';

import {
  createConstantSegment,
  createJumpSamples,
  createRampSegment,
  createRestSamples,
  createShakeSamples,
} from '../../../../dev/motion/syntheticMotion';
import { DIFFICULTIES } from '../../../../src/models/Task';
import {
  buildCleanJump,
  buildHandHeldJump,
  buildOscillation,
  countJumps,
  findEventTimesMs,
  REST,
  sampleMotion,
} from './motionBuilders';

describe.each(DIFFICULTIES)('counting on %s', difficulty => {
  it('counts every jump of a series, including the first', () => {
    const samples = [0, 1000, 2000].flatMap(startMs =>
      createJumpSamples(startMs),
    );

    expect(countJumps(samples, difficulty)).toBe(3);
  });

  it('counts a jump in which the arm pulls the phone down', () => {
    expect(countJumps(sampleMotion(buildHandHeldJump()), difficulty)).toBe(1);
  });

  it('counts a high jump with a soft landing', () => {
    const jump = buildHandHeldJump({
      pushG: 2.5,
      flightG: -0.1,
      flightMs: 300,
      landingG: 2.5,
    });

    expect(countJumps(sampleMotion(jump), difficulty)).toBe(1);
  });

  it.each([1, 3.5])(
    'does not count a push of %d g and a free fall that end in a smooth rise',
    pushG => {
      const samples = sampleMotion([
        createConstantSegment(pushG, 100),
        createConstantSegment(0.1, 200),
        createRampSegment(0.1, 3, 400),
        createRampSegment(3, 1, 400),
      ]);

      expect(countJumps(samples, difficulty)).toBe(0);
    },
  );

  it('does not count a wide, slow pump', () => {
    const pump = buildHandHeldJump({ landingG: 3.5, edgeMs: 300 });

    expect(countJumps(sampleMotion(pump), difficulty)).toBe(0);
  });

  it('does not count a phone that is driven down as hard as it is stopped', () => {
    const stroke = buildHandHeldJump({
      pushG: 8,
      flightG: -2.5,
      flightMs: 120,
    });

    expect(countJumps(sampleMotion(stroke), difficulty)).toBe(0);
  });

  it.each([
    [1, 1.5],
    [1.5, 1.2],
    [2, 1],
    [2, 2],
    [2.5, 2],
    [3, 3],
  ])(
    'does not count an even pump at %d Hz and %d g',
    (frequencyHz, amplitudeG) => {
      const samples = sampleMotion(
        buildOscillation({ frequencyHz, amplitudeG }),
      );

      expect(countJumps(samples, difficulty)).toBe(0);
    },
  );

  it('does not count a vigorous shake in any direction or at any sample rate', () => {
    const shakes = fc.record({
      frequencyHz: fc.integer({ min: 400, max: 800 }).map(value => value / 100),
      amplitudeG: fc.integer({ min: 20, max: 40 }).map(value => value / 10),
      tiltDegrees: fc.integer({ min: 0, max: 180 }),
    });

    fc.assert(
      fc.property(
        shakes,
        fc.integer({ min: 10, max: 25 }),
        (shake, intervalMs) => {
          expect(
            countJumps(
              sampleMotion(buildOscillation(shake), intervalMs),
              difficulty,
            ),
          ).toBe(0);
        },
      ),
      { seed: 1 },
    );
  });
});

it.each([
  ['forgiving', 1],
  ['balanced', 1],
  ['strict', 0],
] as const)(
  'a hand-held jump that lands at 2.3 g on %s counts %d',
  (difficulty, expectedCount) => {
    const samples = sampleMotion(buildHandHeldJump({ landingG: 2.3 }));

    expect(countJumps(samples, difficulty)).toBe(expectedCount);
  },
);

describe.each(DIFFICULTIES)('rejection on %s', difficulty => {
  it('rejects a shake within 1.5 s of its start', () => {
    const [firstRejectionMs] = findEventTimesMs(
      createShakeSamples(),
      'rejected',
      difficulty,
    );

    expect(firstRejectionMs).toBeLessThanOrEqual(1500);
  });

  it('repeats the rejection while the shake continues', () => {
    const samples = sampleMotion(buildOscillation({ durationMs: 3500 }));

    expect(findEventTimesMs(samples, 'rejected', difficulty)).toHaveLength(3);
  });

  it.each([
    [1.6, 0],
    [1.61, 1],
  ])('a lone peak of %d g gives %d rejections', (peakG, expectedCount) => {
    const samples = sampleMotion([createConstantSegment(peakG, 60)]);

    expect(findEventTimesMs(samples, 'rejected', difficulty)).toHaveLength(
      expectedCount,
    );
  });

  it('does not reject the take-off or the landing of a counted jump', () => {
    const samples = [...createJumpSamples(), ...createRestSamples(1000, 2000)];

    expect(findEventTimesMs(samples, 'rejected', difficulty)).toEqual([]);
  });

  it('does not reject a take-off push whose landing is late', () => {
    const samples = sampleMotion([
      createConstantSegment(2, 300),
      ...buildCleanJump({ landingDelayMs: 580 }),
    ]);

    expect(findEventTimesMs(samples, 'rejected', difficulty)).toEqual([]);
  });

  it('rejects a shake that follows a counted jump', () => {
    const samples = sampleMotion([
      ...buildHandHeldJump(),
      REST,
      ...buildOscillation({ durationMs: 1000 }),
    ]);

    expect(findEventTimesMs(samples, 'rejected', difficulty)).toHaveLength(1);
  });
});
