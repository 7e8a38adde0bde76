import { DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3LightTheme } from 'react-native-paper'
import * as colors from './colors'
import * as fonts from './fonts'

export const componentTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accentStrong,
    background: colors.background,
    surface: colors.background,
    surfaceVariant: colors.border,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.textPrimary,
    inversePrimary: colors.darkAccent,
    backdrop: colors.backdrop,
  },
}

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.border,
  },
}
