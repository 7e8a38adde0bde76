export const SPEECH_RATE_RANGE = { min: 0.5, max: 2, step: 0.25 }
export const STEP_DELAY_RANGE = { min: 0, max: 30, step: 5 }
