import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palette';

type AppTheme = MD3Theme & { palette: Palette };

function themeFrom(base: MD3Theme, palette: Palette): AppTheme {
  return {
    ...base,
    palette,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.action,
      onPrimary: palette.onAction,
      background: palette.ground,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.hint,
      outlineVariant: palette.divider,
      error: palette.danger,
      inverseSurface: palette.text,
      inverseOnSurface: palette.ground,
      backdrop: 'rgba(0, 0, 0, 0.5)',
    },
  };
}

export const lightTheme = themeFrom(MD3LightTheme, lightPalette);
export const darkTheme = themeFrom(MD3DarkTheme, darkPalette);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
