import * as colors from '../../style/colors'

/** The colors of the timer bar and the timer chips, by timer status. */
export const TIMER_COLORS = {
  running: { backgroundColor: colors.darkSurface, color: colors.darkTextPrimary, iconColor: colors.darkAccent },
  paused: { backgroundColor: colors.darkSurface, color: colors.darkTextSecondary, iconColor: colors.darkTextSecondary },
  expired: { backgroundColor: colors.darkAccent, color: colors.darkBackground, iconColor: colors.darkBackground },
}
