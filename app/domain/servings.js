import jsonSchemas from '../generated/apiSchemas.json'

const { minimum, maximum } = jsonSchemas.SubmissionInput.properties.servings

export const SERVINGS_RANGE = { min: minimum, max: maximum }
