import { splitSentences } from './sentences'

const VERBS =
  `air-fry bake baste beat blanch blend boil braise broil brown char chill cook cool deep-fry drain dry freeze
  fry grill grind heat knead leave marinate melt microwave mix parboil pickle poach preheat pressure-cook reduce
  refrigerate rest rise roast sauté sear shake simmer sit sizzle skim smoke soak soften stand steam steep stir-fry stir
  toast toss warm whip whisk`.split(/\s+/)
const REST_SYNONYMS = ['leave', 'sit', 'stand']

// Only a word that opens a clause counts, which excludes "the rest" and "with brown sugar".
const IMPERATIVE_VERB = new RegExp(
  String.raw`(?:^(?:\d+[.)] )?|[,;] |\b(?:and|then|to|let(?: the \w+)?|it|them|\w+ly) )(${VERBS.join('|')})(?![\w-]| (?:sugar|rice|beef))`,
  'gi',
)

/**
 * @param {string} precedingText A step's text up to a duration.
 * @returns {string | null} The last cooking verb of the duration's sentence, in lowercase.
 */
export function findTimerVerb(precedingText) {
  const verbMatches = [...splitSentences(precedingText).at(-1).matchAll(IMPERATIVE_VERB)]
  const verb = verbMatches.at(-1)?.[1].toLowerCase() ?? null
  return REST_SYNONYMS.includes(verb) ? 'rest' : verb
}
