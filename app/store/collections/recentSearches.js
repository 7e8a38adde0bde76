import * as z from 'zod'

/** Submitted searches, newest first. */
export const recentSearchesCollection = {
  name: 'recentSearches',
  version: 1,
  schema: z.array(z.object({ query: z.string(), searchMode: z.enum(['recipe', 'ingredient']) })),
  defaultValue: [],
}
