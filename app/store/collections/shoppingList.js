import * as z from 'zod/mini'

const recipeQuantitySchema = z.object({
  recipeId: z.string(),
  recipeName: z.string(),
  planDate: z.nullable(z.iso.date()),
  quantity: z.nullable(z.number()),
  isScaled: z.boolean(),
})

const lineSchema = z.object({
  id: z.string(),
  ingredientId: z.nullable(z.string()),
  label: z.string(),
  aisle: z.string(),
  unit: z.nullable(z.string()),
  checked: z.boolean(),
  recipeQuantities: z.array(recipeQuantitySchema),
})

export const shoppingListCollection = {
  name: 'shoppingList',
  version: 1,
  schema: z.array(lineSchema),
  defaultValue: [],
}
