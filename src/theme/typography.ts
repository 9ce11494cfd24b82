import type { TextStyle } from 'react-native';

export const fontSize = {
  xs: 11,
  sm: 13,
  base: 15,
  md: 17,
  lg: 20,
  xl: 26,
  xxl: 30,
  display: 40,
} as const;

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 2;
/** The largest scale for text of size `lg` or more, whose long words would otherwise break. */
export const MAX_HEADING_FONT_SCALE = 1.6;
/** The largest scale for text in a fixed row of columns, such as tabs and segments. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const textStyles = {
  display: { fontSize: fontSize.display, lineHeight: 46, fontWeight: '700', letterSpacing: -1 },
  screenTitle: { fontSize: fontSize.xxl, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  figure: { fontSize: fontSize.xl, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: fontSize.lg, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: fontSize.md, lineHeight: 22, fontWeight: '700' },
  lead: { fontSize: fontSize.md, lineHeight: 23 },
  bodyStrong: { fontSize: fontSize.base, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: fontSize.base, lineHeight: 21 },
  captionStrong: { fontSize: fontSize.sm, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: fontSize.sm, lineHeight: 18 },
  footnoteStrong: { fontSize: fontSize.xs, lineHeight: 15, fontWeight: '600' },
  footnote: { fontSize: fontSize.xs, lineHeight: 15 },
  overline: {
    fontSize: fontSize.xs,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
