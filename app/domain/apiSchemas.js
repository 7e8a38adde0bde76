import * as z from 'zod'
import jsonSchemas from '../generated/apiSchemas.json'

/** @typedef {import('../generated/apiTypes').components['schemas']} ApiSchemas */

/** @param {keyof typeof jsonSchemas} schemaName A schema of the server's OpenAPI file. */
export function createApiValidator(schemaName) {
  // Lazy, so that a validator declared by a module costs nothing at launch.
  return z.lazy(() => z.fromJSONSchema({ $defs: jsonSchemas, $ref: `#/$defs/${schemaName}` }))
}
