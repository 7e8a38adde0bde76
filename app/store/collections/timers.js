import * as z from 'zod/mini'

export const timersCollection = {
  name: 'timers',
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      recipeId: z.string(),
      recipeName: z.string(),
      stepIndex: z.int(),
      verb: z.nullable(z.string()),
      durationSec: z.int(),
      deadlineMs: z.number(),
      pausedAtMs: z.nullable(z.number()),
    }),
  ),
  defaultValue: [],
}
