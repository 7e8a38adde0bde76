import * as z from 'zod'

export const bookmarksCollection = {
  name: 'bookmarks',
  version: 1,
  schema: z.array(z.object({ recipeId: z.string(), createdAt: z.iso.datetime() })),
  defaultValue: [],
}
