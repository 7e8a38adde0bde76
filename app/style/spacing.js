export const xs = 4
export const sm = 8
export const md = 12
export const gutter = 16
export const lg = 24
export const xl = 32
