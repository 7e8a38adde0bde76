import * as z from 'zod'
import { SPEECH_RATE_RANGE, STEP_DELAY_RANGE } from '../../domain/settings'

export const settingsCollection = {
  name: 'settings',
  version: 1,
  schema: z.object({
    units: z.enum(['metric', 'us']),
    speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max),
    autoAdvance: z.boolean(),
    stepDelaySec: z.int().min(STEP_DELAY_RANGE.min).max(STEP_DELAY_RANGE.max),
    voiceCommands: z.boolean(),
  }),
  defaultValue: { units: 'metric', speechRate: 1, autoAdvance: false, stepDelaySec: 5, voiceCommands: false },
}
