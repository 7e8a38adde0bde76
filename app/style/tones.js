import * as colors from './colors'

/** Pairs of a text color and the tint that it is legible on. */
export const TONES = {
  neutral: { color: colors.textSecondary, backgroundColor: colors.surface },
  elevated: { color: colors.textSecondary, backgroundColor: colors.surfaceElevated },
  accent: { color: colors.accentStrong, backgroundColor: colors.accentTint },
  success: { color: colors.success, backgroundColor: colors.successTint },
  warning: { color: colors.warning, backgroundColor: colors.warningTint },
  error: { color: colors.error, backgroundColor: colors.errorTint },
}
