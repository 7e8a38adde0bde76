import * as z from 'zod'

const formValuesSchema = z.object({
  photo: z.union([z.object({ fileName: z.string() }), z.object({ photoUri: z.string() })]).nullable(),
  isPickingPhoto: z.boolean(),
  name: z.string(),
  servings: z.int(),
  timeMin: z.string(),
  cookware: z.string(),
  courseTags: z.array(z.string()),
  tasteTags: z.array(z.string()),
  methodTags: z.array(z.string()),
  ingredients: z.array(z.object({ name: z.string(), quantity: z.string(), unit: z.string().nullable() })),
  steps: z.array(z.object({ text: z.string() })),
})

/** The OutboxItems of every account that has used this device. */
export const outboxCollection = {
  name: 'outbox',
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      authorId: z.string(),
      status: z.enum(['draft', 'queued', 'withdrawn']),
      revision: z.int().nullable(),
      values: formValuesSchema,
      refusal: z.object({ message: z.string(), fieldErrors: z.record(z.string(), z.string()) }).nullable(),
      updatedAt: z.iso.datetime(),
    }),
  ),
  defaultValue: [],
}
