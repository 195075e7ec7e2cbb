import fc from 'fast-check';

import {
  createConstantSegment,
  createJumpSamples,
  createRestSamples,
  sampleSegments,
} from '../../../../dev/motion/syntheticMotion';
import type { AccelerometerSample } from '../../../../src/models/AccelerometerSample';
import {
  buildCleanJump,
  buildHandHeldJump,
  buildOscillation,
  countJumps,
  findEventTimesMs,
  REST,
  sampleMotion,
} from './motionBuilders';

const HOUR_MS = 3_600_000;

/** Turns samples whose motion is along z. */
function rotateSamples(
  samples: AccelerometerSample[],
  tiltDegrees: number,
  azimuthDegrees = 0,
) {
  const tilt = (tiltDegrees * Math.PI) / 180;
  const azimuth = (azimuthDegrees * Math.PI) / 180;
  return samples.map(({ timestampMs, z }) => ({
    timestampMs,
    x: z * Math.sin(tilt) * Math.cos(azimuth),
    y: z * Math.sin(tilt) * Math.sin(azimuth),
    z: z * Math.cos(tilt),
  }));
}

function shiftTimestamps(
  samples: AccelerometerSample[],
  afterMs: number,
  offsetMs: number,
) {
  return samples.map(sample =>
    sample.timestampMs > afterMs
      ? { ...sample, timestampMs: sample.timestampMs + offsetMs }
      : sample,
  );
}

describe('orientation', () => {
  it.each([
    [90, 0],
    [90, 270],
    [180, 0],
    [55, 130],
  ])(
    'reports a jump at the same time at tilt %d° and azimuth %d°',
    (tiltDegrees, azimuthDegrees) => {
      const samples = sampleMotion(buildHandHeldJump());
      const [expectedTimeMs] = findEventTimesMs(samples, 'jump');

      const rotatedSamples = rotateSamples(
        samples,
        tiltDegrees,
        azimuthDegrees,
      );

      expect(findEventTimesMs(rotatedSamples, 'jump')).toEqual([
        expectedTimeMs,
      ]);
    },
  );

  it.each([90, 180])(
    'counts a jump 300 ms after a turn of %d°',
    tiltDegrees => {
      const firstJump = sampleMotion(buildHandHeldJump());
      const turnMs = firstJump[firstJump.length - 1].timestampMs;
      const secondJump = sampleSegments(
        [createConstantSegment(1, 300), ...buildHandHeldJump()],
        turnMs,
      );

      const samples = [...firstJump, ...rotateSamples(secondJump, tiltDegrees)];

      expect(countJumps(samples)).toBe(2);
    },
  );

  it.each([100, 200, 300, 400])(
    'does not count an impact %d ms after the phone is turned over',
    delayMs => {
      const samples = sampleSegments([
        REST,
        createConstantSegment(-1, delayMs),
        createConstantSegment(-4, 60),
      ]);

      expect(countJumps(samples, 'forgiving')).toBe(0);
    },
  );
});

describe('timing', () => {
  it.each([10, 17, 25])('counts a jump sampled every %d ms', intervalMs => {
    expect(countJumps(sampleMotion(buildHandHeldJump(), intervalMs))).toBe(1);
  });

  it('counts a jump once whatever the jitter', () => {
    const samples = sampleMotion(buildHandHeldJump());
    const jitterPatterns = fc.array(fc.integer({ min: -5, max: 5 }), {
      minLength: 40,
    });

    fc.assert(
      fc.property(jitterPatterns, offsetsMs => {
        const jitteredSamples = samples.map((sample, index) => ({
          ...sample,
          timestampMs: sample.timestampMs + offsetsMs[index % offsetsMs.length],
        }));

        expect(countJumps(jitteredSamples)).toBe(1);
      }),
      { seed: 1 },
    );
  });

  it('counts a jump with every third sample dropped', () => {
    const samples = sampleMotion(buildHandHeldJump()).filter(
      (_, index) => index % 3 !== 0,
    );

    expect(countJumps(samples)).toBe(1);
  });

  it.each([
    [4.1, 3.5],
    [7.8, 2],
  ])(
    'does not count a shake at %d Hz and %d g with every third sample dropped',
    (frequencyHz, amplitudeG) => {
      const shake = sampleMotion(buildOscillation({ frequencyHz, amplitudeG }));

      const samples = shake.filter((_, index) => index % 3 !== 0);

      expect(countJumps(samples, 'forgiving')).toBe(0);
    },
  );

  it.each([60, 500, HOUR_MS, -HOUR_MS])(
    'does not lengthen a short fall by a time step of %d ms',
    offsetMs => {
      const shortFall = sampleMotion(buildCleanJump({ freeFallMs: 80 }));

      const samples = shiftTimestamps(
        shortFall,
        REST.durationMs + 40,
        offsetMs,
      );

      expect(countJumps(samples)).toBe(0);
    },
  );

  it.each([HOUR_MS, -HOUR_MS])(
    'does not join a fall and an impact across a clock step of %d ms',
    offsetMs => {
      const jump = sampleMotion(buildCleanJump({ freeFallMs: 200 }));

      const samples = shiftTimestamps(jump, REST.durationMs + 200, offsetMs);

      expect(countJumps(samples)).toBe(0);
    },
  );

  it.each([HOUR_MS, -HOUR_MS, -60])(
    'keeps counting after a clock step of %d ms',
    offsetMs => {
      const samples = [
        ...createJumpSamples(),
        ...createJumpSamples(1000 + offsetMs),
      ];

      expect(countJumps(samples)).toBe(2);
    },
  );

  it.each([
    [80, 0],
    [100, 1],
  ])(
    'with every sample repeated, a fall of %d ms counts %d',
    (freeFallMs, expectedCount) => {
      const samples = sampleMotion(buildCleanJump({ freeFallMs })).flatMap(
        sample => [sample, sample],
      );

      expect(countJumps(samples)).toBe(expectedCount);
    },
  );
});

describe.each([
  ['x', NaN],
  ['y', Infinity],
  ['z', -1e300],
  ['timestampMs', NaN],
  ['timestampMs', Infinity],
])('a sample whose %s is %d', (field, value) => {
  const invalidSample = { timestampMs: 220, x: 0, y: 0, z: 3, [field]: value };

  it('is not a landing', () => {
    const fall = sampleSegments([createConstantSegment(0.1, 200)]);

    expect(
      countJumps([...fall, invalidSample, ...createRestSamples(220)]),
    ).toBe(0);
  });

  it('does not stop later jumps from counting', () => {
    const jump = sampleSegments(buildHandHeldJump(), 220);

    expect(
      countJumps([...createRestSamples(0, 200), invalidSample, ...jump]),
    ).toBe(1);
  });
});

it('counts a jump after the sensor starts with zeros', () => {
  const samples = sampleSegments([
    createConstantSegment(0, 100),
    REST,
    ...buildHandHeldJump(),
  ]);

  expect(countJumps(samples)).toBe(1);
});
