import * as z from 'zod'

const itemSchema = z.object({ ingredientId: z.string(), name: z.string(), addedAt: z.iso.datetime() })

export const pantryCollection = { name: 'pantry', version: 1, schema: z.array(itemSchema), defaultValue: [] }
