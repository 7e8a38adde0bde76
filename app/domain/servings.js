export const SERVINGS_RANGE = { min: 1, max: 20 }
