import * as z from 'zod'

export const cookingProgressCollection = {
  name: 'cookingProgress',
  version: 1,
  schema: z.array(
    z.object({
      recipeId: z.string(),
      servings: z.int(),
      stepIndex: z.int(),
      checkedRowIndexes: z.array(z.int()),
      updatedAtMs: z.number(),
    }),
  ),
  defaultValue: [],
}
