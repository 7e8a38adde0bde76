import * as colors from './colors'

export const floating = `0 4px 18px ${colors.shadow}`
