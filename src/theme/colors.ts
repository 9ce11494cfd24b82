export const colors = {
  screenBackground: '#151718',
  cardBackground: '#1E2024',
  controlBackground: '#282B31',
  controlSelected: '#33373E',
  switchTrack: '#4A4F57',
  destructiveBackground: '#B8433E',
  divider: 'rgba(255, 255, 255, 0.07)',
  outline: 'rgba(255, 255, 255, 0.18)',
  scrim: '#000000',
  transparent: 'transparent',

  brand: '#8DC28A',
  brandBorder: 'rgba(141, 194, 138, 0.3)',
  markBackground: '#22362A',

  textPrimary: '#FFFFFF',
  textSecondary: '#BDC3CB',
  textTertiary: '#969BA2',
  textError: '#F0817C',
  textWarning: '#F0B830',
  /** `seriesHealth`, lightened to the contrast that text needs. */
  textHealth: '#8FB0CC',
  textOnBrand: '#13201A',

  seriesWaist: '#8DC28A',
  seriesWeight: '#7FB0F2',
  seriesBodyFat: '#F0B830',
  seriesMeal: '#4ECDC4',
  seriesWorkout: '#B98AE6',
  seriesMood: '#EE9670',
  seriesHealth: '#5B7A95',
} as const;

export const measureColors = {
  weightKg: colors.seriesWeight,
  waistCm: colors.seriesWaist,
  bodyFatPct: colors.seriesBodyFat,
} as const;

export const phaseColors = { cut: '#7CCBE3', bulk: '#E9A3C3', maintain: '#BDC3CB' } as const;

export interface Gradient {
  /** Clockwise from the top, as in CSS. */
  angleDegrees: number;
  /** Evenly spaced colours. */
  stops: readonly string[];
}

export const gradients = {
  hero: { angleDegrees: 150, stops: ['#2F4A39', '#1C2A24', '#1B2120'] },
  metric: { angleDegrees: 135, stops: ['#27323C', '#1F2429'] },
} satisfies Record<string, Gradient>;

/** Returns the six-digit `hexColor` with `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
