import * as fonts from './fonts'

// Garamond's descenders extend below these line heights, where numberOfLines would clip them.
const serif = { fontFamily: fonts.title, paddingVertical: 2, marginVertical: -2 }

export const display = { ...serif, fontSize: 32, lineHeight: 36 }
export const title = { ...serif, fontSize: 25, lineHeight: 30 }
export const heading = { ...serif, fontSize: 20, lineHeight: 23 }
export const body = { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 }
export const reading = { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 }
export const caption = { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 }
export const small = { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 }
export const label = { ...small, fontFamily: fonts.bold, letterSpacing: 0.8, textTransform: 'uppercase' }
export const step = { fontFamily: fonts.regular, fontSize: 30, lineHeight: 40 }
