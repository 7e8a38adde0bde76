import * as z from 'zod'
import { MEAL_SLOTS } from '../../domain/plan/entries'

const entrySchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  slot: z.enum(MEAL_SLOTS),
  recipeId: z.string(),
  recipeName: z.string(),
  servings: z.int().positive(),
})

export const menuPlanCollection = { name: 'menuPlan', version: 1, schema: z.array(entrySchema), defaultValue: [] }
