import { getCoveredIngredientIds } from '../exclusions/getCoveredIngredientIds'
import { isWholeName, matchNames } from './matchNames'
import { MatchQuality } from './matchWord'
import { tokenizeQuery } from './query/tokenizeQuery'

// Between equally close spellings, "rice" means rice before it means rice vinegar.
const WHOLE_NAME_BONUS = 0.5

function listIngredientMatches({ vocabularyByWord }, tokens) {
  return [...matchNames(vocabularyByWord, tokens)]
    .filter(([name]) => name.ingredient)
    .map(([name, quality]) => ({ name, quality, isWhole: isWholeName(name, tokens, quality) }))
}

/**
 * Any word of an ingredient's own name matches. An alias matches only where it is the best reading of the term, or
 * "ribs" would find "celery rib", and "mexic" would find "Mexican oregano".
 */
function selectNameMatches(searchIndex, term) {
  const matches = listIngredientMatches(searchIndex, term.tokens)
  const ownMatches = matches.filter(({ name }) => !name.isAlias)
  if (term.names.length === 0) {
    return ownMatches.length > 0 ? ownMatches : matches
  }
  const aliasMatches = matches.filter(({ name }) => name.isAlias && term.names.includes(name))
  return term.filters.length > 0 ? ownMatches : [...ownMatches, ...aliasMatches]
}

/** A respelling finds what the own name finds: "chilli" reaches chili flakes as "chili" does. */
function listRespellingMatches(searchIndex, { name, isWhole }) {
  const isRespelling = name.isAlias && isWhole && name.words.length === 1 && name.text[0] === name.ingredient.name[0]
  const tokens = isRespelling ? tokenizeQuery(searchIndex, name.ingredient.name) : []
  return tokens.length === 1 ? listIngredientMatches(searchIndex, tokens).filter(match => !match.name.isAlias) : []
}

/** "Nuts" and "dairy" stand for the carriers of an allergen, and "meat" for an aisle. */
function listGroupMemberIds(catalog, { names, isComplete }) {
  const groupNames = isComplete ? names.filter(name => name.allergenId || name.aisle) : []
  return groupNames.flatMap(({ aisle, exclusion }) =>
    aisle
      ? catalog.ingredients.filter(ingredient => ingredient.aisle === aisle).map(({ id }) => id)
      : [...getCoveredIngredientIds(exclusion, catalog)],
  )
}

/**
 * An ingredient's name also matches its descendants: "cheese" finds cheddar.
 *
 * @param {import('./createSearchIndex').SearchIndex} searchIndex
 * @param {import('./query/segmentQuery').Segment} term
 * @returns {Map<string, number>} How closely each ingredient id matches term, on the scale of MatchQuality.
 */
export function matchIngredients(searchIndex, term) {
  const closenessById = new Map()
  const addMatch = (id, closeness) => closenessById.set(id, Math.max(closeness, closenessById.get(id) ?? 0))

  const nameMatches = selectNameMatches(searchIndex, term)
  const respellingMatches = nameMatches.flatMap(match => listRespellingMatches(searchIndex, match))
  for (const { name, quality, isWhole } of [...nameMatches, ...respellingMatches]) {
    const closeness = isWhole ? quality + WHOLE_NAME_BONUS : quality
    searchIndex.ingredientsByAncestorId.get(name.ingredient.id).forEach(({ id }) => addMatch(id, closeness))
  }

  // "Milk" is an allergen too, but stands for the ingredient of that name.
  if (!nameMatches.some(({ name, isWhole }) => isWhole && !name.isAlias)) {
    listGroupMemberIds(searchIndex.catalog, term).forEach(id => addMatch(id, MatchQuality.NONE))
  }
  return closenessById
}
