import { createConstantSegment } from '../../../../dev/motion/syntheticMotion';
import {
  buildCleanJump,
  countJumps,
  findEventTimesMs,
  REST,
  sampleMotion,
} from './motionBuilders';

describe.each([
  {
    difficulty: 'forgiving',
    minFreeFallMs: 60,
    minSampleCount: 3,
    landingPeakG: 1.6,
  },
  {
    difficulty: 'balanced',
    minFreeFallMs: 90,
    minSampleCount: 5,
    landingPeakG: 2.0,
  },
  {
    difficulty: 'strict',
    minFreeFallMs: 120,
    minSampleCount: 6,
    landingPeakG: 2.4,
  },
] as const)(
  'a clean trace on $difficulty',
  ({ difficulty, minFreeFallMs, minSampleCount, landingPeakG }) => {
    it.each([
      [0.34, 1],
      [0.35, 0],
    ])('with a fall at %d g counts %d', (freeFallG, expectedCount) => {
      const samples = sampleMotion(buildCleanJump({ freeFallG }));

      expect(countJumps(samples, difficulty)).toBe(expectedCount);
    });

    it.each([
      [minSampleCount - 1, 0],
      [minSampleCount, 1],
    ])(
      'with %d free-fall samples at 50 Hz counts %d',
      (sampleCount, expectedCount) => {
        const samples = sampleMotion(
          buildCleanJump({ freeFallMs: sampleCount * 20 }),
        );

        expect(countJumps(samples, difficulty)).toBe(expectedCount);
      },
    );

    it.each([
      [minFreeFallMs - 10, 0],
      [minFreeFallMs, 1],
    ])(
      'with %d ms of free fall at 100 Hz counts %d',
      (freeFallMs, expectedCount) => {
        const samples = sampleMotion(buildCleanJump({ freeFallMs }), 10);

        expect(countJumps(samples, difficulty)).toBe(expectedCount);
      },
    );

    it.each([
      [0, 0],
      [0.01, 1],
    ])(
      'with a landing %d g above the threshold counts %d',
      (excessG, expectedCount) => {
        const samples = sampleMotion(
          buildCleanJump({ landingG: landingPeakG + excessG }),
        );

        expect(countJumps(samples, difficulty)).toBe(expectedCount);
      },
    );

    it.each([
      [600, 1],
      [620, 0],
    ])(
      'with a landing sample %d ms after free fall counts %d',
      (elapsedMs, expectedCount) => {
        const samples = sampleMotion(
          buildCleanJump({ landingDelayMs: elapsedMs - 20 }),
        );

        expect(countJumps(samples, difficulty)).toBe(expectedCount);
      },
    );

    it.each([
      [240, 1],
      [250, 2],
    ])(
      'with two landings %d ms apart counts %d',
      (spacingMs, expectedCount) => {
        const jump = buildCleanJump({ freeFallMs: 120 });
        const pause = createConstantSegment(1, spacingMs - 180);

        const samples = sampleMotion([...jump, pause, ...jump], 10);

        expect(countJumps(samples, difficulty)).toBe(expectedCount);
      },
    );

    it('counts with every value at its limit', () => {
      const jump = buildCleanJump({
        freeFallG: 0.34,
        freeFallMs: minSampleCount * 20,
        landingDelayMs: 580,
        landingG: landingPeakG + 0.01,
      });

      expect(countJumps(sampleMotion(jump), difficulty)).toBe(1);
    });

    it('does not add up two short falls', () => {
      const freeFallMs = (minSampleCount - 1) * 20;
      const samples = sampleMotion([
        createConstantSegment(0.1, freeFallMs),
        createConstantSegment(1, 20),
        ...buildCleanJump({ freeFallMs }),
      ]);

      expect(countJumps(samples, difficulty)).toBe(0);
    });

    it('counts one jump for a fall followed by two impacts', () => {
      const samples = sampleMotion([
        ...buildCleanJump(),
        createConstantSegment(1, 300),
        createConstantSegment(3, 60),
      ]);

      expect(countJumps(samples, difficulty)).toBe(1);
    });

    it('reports the jump on the first landing sample', () => {
      const samples = sampleMotion(buildCleanJump({ freeFallMs: 200 }));

      expect(findEventTimesMs(samples, 'jump', difficulty)).toEqual([
        REST.durationMs + 220,
      ]);
    });
  },
);
