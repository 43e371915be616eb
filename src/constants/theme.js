export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radii = { control: 8, card: 12, sheet: 16, pill: 999 };

export const sizes = {
  touchTarget: 48,
  formMaxWidth: 640,
  dialogMaxWidth: 440,
  drawerWidth: 256,
  tabletMinShortSide: 540,
  tabletMinWidth: 768,
  permanentDrawerMinWidth: 1100,
};

// Android selects a bundled font by family name only, so each weight is its own family.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Text follows the system's size up to 200%. Beyond that, single words outgrow a phone. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

/** Colors that are equal in both themes: the brand, and whatever is drawn over a photo or camera. */
export const fixedColors = {
  brand: '#DC2626',
  onBrand: '#FFFFFF',
  brandHighlight: 'rgba(255, 255, 255, 0.14)',
  backdropStart: '#7F1D1D',
  backdropEnd: '#111827',
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaOverlay: 'rgba(17, 24, 39, 0.72)',
  mediaErrorOverlay: 'rgba(127, 29, 29, 0.84)',
  mediaControl: 'rgba(255, 255, 255, 0.2)',
};

export const lightColors = {
  ...fixedColors,
  header: '#DC2626',
  headerBorder: '#DC2626',
  drawer: '#B91C1C',
  accent: '#DC2626',
  accentSurface: '#FEE2E2',
  onAccentSurface: '#B91C1C',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#858D9A',
  text: '#111827',
  textSecondary: '#4B5563',
  neutral: '#374151',
  neutralSurface: '#E5E7EB',
  success: '#047857',
  successSurface: '#D1FAE5',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  info: '#1D4ED8',
  infoSurface: '#DBEAFE',
  danger: '#B91C1C',
  dangerSurface: '#FEE2E2',
};

export const darkColors = {
  ...fixedColors,
  header: '#1F2937',
  headerBorder: '#374151',
  drawer: '#1F2937',
  accent: '#F87171',
  accentSurface: '#4C1D24',
  onAccentSurface: '#FECACA',
  background: '#111827',
  surface: '#1F2937',
  surfaceMuted: '#2B3646',
  border: '#374151',
  inputBorder: '#7C8594',
  text: '#F9FAFB',
  textSecondary: '#D1D5DB',
  neutral: '#E5E7EB',
  neutralSurface: '#374151',
  success: '#6EE7B7',
  successSurface: '#064E3B',
  warning: '#FCD34D',
  warningSurface: '#54340F',
  info: '#93C5FD',
  infoSurface: '#1E3A6E',
  danger: '#FCA5A5',
  dangerSurface: '#5F1D1D',
};
