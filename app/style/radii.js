export const tag = 5
export const control = 8
export const container = 12
export const sheet = 20
export const round = 999
