import * as z from 'zod'

/** Community recipes, as the server sent them, that a personal list refers to. */
export const recipeCopiesCollection = {
  name: 'recipeCopies',
  version: 1,
  schema: z.array(z.looseObject({ id: z.string(), name: z.string(), photoUri: z.string() })),
  defaultValue: [],
}
