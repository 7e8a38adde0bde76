import * as fonts from './fonts'

export const display = { fontFamily: fonts.title, fontSize: 32, lineHeight: 36 }
export const title = { fontFamily: fonts.title, fontSize: 25, lineHeight: 30 }
export const heading = { fontFamily: fonts.title, fontSize: 20, lineHeight: 23 }
export const body = { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 }
export const reading = { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 }
export const caption = { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 }
export const small = { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 }
export const label = { ...small, fontFamily: fonts.bold, letterSpacing: 0.8, textTransform: 'uppercase' }
export const step = { fontFamily: fonts.regular, fontSize: 30, lineHeight: 40 }
