import * as z from 'zod'

export const timersCollection = {
  name: 'timers',
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      recipeId: z.string(),
      recipeName: z.string(),
      stepIndex: z.int(),
      verb: z.string().nullable(),
      durationSec: z.int(),
      deadlineMs: z.number(),
      pausedAtMs: z.number().nullable(),
    }),
  ),
  defaultValue: [],
}
