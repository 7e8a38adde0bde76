export const touchTarget = 48
export const tabBarHeight = 60
/** From the top of the bottom safe area to the first point that is clear of the tab bar. */
export const tabBarClearance = 84
