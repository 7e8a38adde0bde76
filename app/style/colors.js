export const background = '#fafaf7'
export const surface = '#efede3'
export const surfaceElevated = '#ffffff'
export const border = '#e0dccd'

export const textPrimary = '#292521'
export const textSecondary = '#706b57'
export const textOnAccent = '#ffffff'

/** Decoration only: its contrast on background is 3.1:1. Text and fills use accentStrong. */
export const accent = '#d97757'
export const accentStrong = '#a94a2a'
export const accentTint = '#faebe3'

export const success = '#3f6b3c'
export const successTint = '#e6eedf'
export const warning = '#7d5500'
export const warningTint = '#fbefd0'
export const error = '#a82a22'
export const errorTint = '#fbe4e0'

export const darkBackground = '#1c1917'
export const darkSurface = '#2f2925'
export const darkBorder = '#48413b'
export const darkTextPrimary = '#f4f0e6'
export const darkTextSecondary = '#b5ad98'
export const darkAccent = '#eb9474'

export const backdrop = 'rgba(28, 25, 23, 0.55)'
export const shadow = 'rgba(41, 37, 33, 0.18)'
export const scrimGradient = ['rgba(250, 250, 247, 0.8)', 'rgba(250, 250, 247, 0)']
export const fadeGradient = ['rgba(250, 250, 247, 0)', background, background]
