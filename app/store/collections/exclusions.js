import * as z from 'zod'

export const exclusionsCollection = {
  name: 'exclusions',
  version: 1,
  schema: z.array(z.object({ kind: z.enum(['ingredient', 'tag']), value: z.string() })),
  defaultValue: [],
}
