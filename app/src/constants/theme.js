/**
 * A tone is a set of three colours: `text` reads on `tint`, on the page and on a surface;
 * `shape` is for icons, bars and lines.
 */
const lightTheme = {
  isDark: false,
  colors: {
    page: '#FAFAFA',
    surface: '#FFFFFF',
    border: '#E5E7EB',
    inputBorder: '#8B93A1',
    text: '#111827',
    textSecondary: '#4B5563',
    placeholder: '#6B7280',
    brandFill: '#BE185D',
    dangerFill: '#B91C1C',
    onFill: '#FFFFFF',
    wave: '#9D174D',
    inverseSurface: '#1F2937',
    inverseText: '#F9FAFB',
    inverseAccent: '#F9A8D4',
    scrim: 'rgba(17, 24, 39, 0.5)',
  },
  tones: {
    brand: { text: '#BE185D', tint: '#FDF2F8', strongTint: '#FBCFE8', shape: '#E91E63' },
    neutral: { text: '#4B5563', tint: '#F3F4F6', shape: '#9CA3AF' },
    info: { text: '#1E40AF', tint: '#DBEAFE', shape: '#3B82F6' },
    success: { text: '#065F46', tint: '#D1FAE5', shape: '#10B981' },
    warning: { text: '#92400E', tint: '#FEF3C7', shape: '#F59E0B' },
    danger: { text: '#991B1B', tint: '#FEE2E2', shape: '#EF4444' },
  },
};

const darkTheme = {
  isDark: true,
  colors: {
    page: '#0F1115',
    surface: '#1A1D24',
    border: '#2E333D',
    inputBorder: '#697282',
    text: '#F3F4F6',
    textSecondary: '#AEB6C2',
    placeholder: '#8B94A3',
    brandFill: '#BE185D',
    dangerFill: '#B91C1C',
    onFill: '#FFFFFF',
    wave: '#9D174D',
    inverseSurface: '#F3F4F6',
    inverseText: '#111827',
    inverseAccent: '#BE185D',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    brand: { text: '#F9A8D4', tint: '#33192A', strongTint: '#61203F', shape: '#F0508A' },
    neutral: { text: '#AEB6C2', tint: '#272B34', shape: '#697282' },
    info: { text: '#A5C8FE', tint: '#172B52', shape: '#4F93F7' },
    success: { text: '#86EFC0', tint: '#0F382C', shape: '#10B981' },
    warning: { text: '#FCD577', tint: '#3F2D0E', shape: '#F59E0B' },
    danger: { text: '#FDB0B0', tint: '#481B1E', shape: '#F25C5C' },
  },
};

export const THEMES = { light: lightTheme, dark: darkTheme };

export const SPACING = { none: 0, xs: 4, sm: 8, compact: 12, md: 16, lg: 24, xl: 32, xxl: 48 };

export const RADIUS = { sm: 8, md: 12, lg: 18, xl: 26, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

export const SHADOWS = {
  card: '0 1px 3px rgba(0, 0, 0, 0.04)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.22)',
};

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 42, lineHeight: 48, ...tabularFigures },
  title: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  heading: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figure: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, ...tabularFigures },
  subheading: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
};
