import * as z from 'zod'

const recipeQuantitySchema = z.object({
  recipeId: z.string(),
  recipeName: z.string(),
  planDate: z.iso.date().nullable(),
  quantity: z.number().nullable(),
  isScaled: z.boolean(),
})

const lineSchema = z.object({
  id: z.string(),
  ingredientId: z.string().nullable(),
  label: z.string(),
  aisle: z.string(),
  unit: z.string().nullable(),
  checked: z.boolean(),
  recipeQuantities: z.array(recipeQuantitySchema),
})

export const shoppingListCollection = {
  name: 'shoppingList',
  version: 1,
  schema: z.array(lineSchema),
  defaultValue: [],
}
