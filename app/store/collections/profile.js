import * as z from 'zod'

/** The signed-in account, so that launch needs no request. Its token is in secure storage. */
export const profileCollection = {
  name: 'profile',
  version: 1,
  schema: z
    .object({ userId: z.string(), email: z.string(), displayName: z.string().nullable(), role: z.string() })
    .nullable(),
  defaultValue: null,
}
