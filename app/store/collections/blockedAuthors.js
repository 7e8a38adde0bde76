import * as z from 'zod'

export const blockedAuthorsCollection = {
  name: 'blockedAuthors',
  version: 1,
  schema: z.array(z.object({ authorId: z.string(), authorName: z.string() })),
  defaultValue: [],
}
