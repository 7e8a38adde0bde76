import * as z from 'zod'
import jsonSchemas from '../generated/apiSchemas.json'

/** @param {keyof typeof jsonSchemas} schemaName A schema of the server's OpenAPI file. */
export function createApiValidator(schemaName) {
  return z.fromJSONSchema({ $defs: jsonSchemas, $ref: `#/$defs/${schemaName}` })
}
