import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, fonts, lightColors, radii } from './theme';

function buildFonts(baseFonts) {
  return Object.fromEntries(
    Object.entries(baseFonts).map(([variant, font]) => [
      variant,
      {
        ...font,
        fontFamily: font.fontWeight === '500' ? fonts.semibold : fonts.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    ]),
  );
}

function buildTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    roundness: radii.control,
    fonts: buildFonts(baseTheme.fonts),
    colors: {
      ...colors,
      // Paper draws text and outlines in `primary`, so it takes the accent, not the brand fill.
      primary: colors.accent,
      onPrimary: colors.surface,
      primaryContainer: colors.accentSurface,
      onPrimaryContainer: colors.onAccentSurface,
      secondary: colors.textSecondary,
      onSecondary: colors.surface,
      secondaryContainer: colors.accentSurface,
      onSecondaryContainer: colors.onAccentSurface,
      tertiary: colors.info,
      onTertiary: colors.surface,
      tertiaryContainer: colors.infoSurface,
      onTertiaryContainer: colors.info,
      error: colors.danger,
      onError: colors.surface,
      errorContainer: colors.dangerSurface,
      onErrorContainer: colors.danger,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.neutralSurface,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.neutralSurface,
      onSurfaceDisabled: colors.inputBorder,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.accentSurface,
      shadow: colors.media,
      scrim: colors.media,
      backdrop: 'rgba(3, 7, 18, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors);
