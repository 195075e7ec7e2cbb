export type SkyName = 'night' | 'dawn' | 'day';

export interface SkyPalette {
  /** One color for each entry of SKY_GRADIENT_OFFSETS. */
  gradient: readonly [string, string, string, string];
  farHill: string;
  nearHill: string;
  halo: string;
  haloOpacity: number;
  hasStars: boolean;
}

/** Fractions of the distance from the top edge to the horizon. */
export const SKY_GRADIENT_OFFSETS = [0, 0.45, 0.8, 1] as const;

export const skyPalettes: Record<SkyName, SkyPalette> = {
  night: {
    gradient: ['#12112B', '#2C2270', '#8A3F8C', '#F0785A'],
    farHill: '#3A2569',
    nearHill: '#1B1544',
    halo: '#FFD978',
    haloOpacity: 0.11,
    hasStars: true,
  },
  dawn: {
    gradient: ['#241C66', '#5B34A0', '#D9588A', '#FFA65C'],
    farHill: '#5A2F7E',
    nearHill: '#2A1C5C',
    halo: '#FFD978',
    haloOpacity: 0.11,
    hasStars: true,
  },
  day: {
    gradient: ['#FFF3DC', '#FFE0AE', '#FFC38A', '#FF9F7A'],
    farHill: '#B9578A',
    nearHill: '#3D2A86',
    halo: '#FFFFFF',
    haloOpacity: 0.22,
    hasStars: false,
  },
};

export const skyColors = {
  sunTop: '#FFD978',
  sunBottom: '#FF9A3D',
  star: '#FFFFFF',
  motionLine: '#FFFFFF',
  /** Translucent container on a night or dawn sky, or on a camera preview. */
  darkOverlay: 'rgba(18, 17, 43, 0.66)',
  /** Translucent container on the day sky. */
  lightOverlay: 'rgba(255, 255, 255, 0.68)',
  /** Text on darkOverlay and on any near hill. */
  onDark: '#FFFFFF',
} as const;
