import type { SkyName } from '../../theme/sky';

export interface SkyComposition {
  sky: SkyName;
  /** The horizon's y, as a fraction of the height. */
  horizonRatio: number;
  /** The y of the sun's center, as a fraction of the height. A change animates. */
  sunYRatio: number;
  /** The sun's radius, as a fraction of the width. */
  sunRadiusRatio: number;
  /** Multiplies the height of the hills, which is proportional to the width. */
  hillScale?: number;
  hasMotionLines?: boolean;
}

export const skyPresets = {
  paywall: {
    sky: 'dawn',
    horizonRatio: 0.71,
    sunYRatio: 0.6,
    sunRadiusRatio: 0.092,
  },
  shareCard: {
    sky: 'dawn',
    horizonRatio: 0.62,
    sunYRatio: 0.582,
    sunRadiusRatio: 0.122,
  },
  emptyState: {
    sky: 'dawn',
    horizonRatio: 0.68,
    sunYRatio: 0.6,
    sunRadiusRatio: 0.186,
    hillScale: 1.9,
  },
  appMark: {
    sky: 'dawn',
    horizonRatio: 0.8,
    sunYRatio: 0.39,
    sunRadiusRatio: 0.21,
    hillScale: 1.4,
    hasMotionLines: true,
  },
} satisfies Record<string, SkyComposition>;
