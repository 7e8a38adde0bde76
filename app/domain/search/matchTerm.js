import { createFilterPredicate } from './facets'
import { matchIngredients } from './matchIngredients'
import { matchNames } from './matchNames'

/**
 * Why a recipe matches one term. A match on the recipe's own name or on a tag has neither optional field.
 *
 * @typedef {{ score: number, alias?: string, ingredientId?: string }} Match
 * @typedef {Map<import('../catalog').Recipe, Match>} TermMatches
 */

// A score is its base plus less than 10 for closeness, so the bases decide the order of the kinds of match.
const BASE_SCORES = { recipeName: 1010, recipeAlias: 1000, tag: 20, ingredient: 10 }
// Of two recipe names that match equally well, the shorter is closer to the query.
const PENALTY_PER_NAME_WORD = 0.1
const MIN_TAG_PREFIX_LENGTH = 3

function keepBestMatch(matches, recipe, match) {
  if (match.score > (matches.get(recipe)?.score ?? 0)) {
    matches.set(recipe, match)
  }
}

function addIngredientMatches(matches, searchIndex, term) {
  matchIngredients(searchIndex, term).forEach((closeness, ingredientId) => {
    const match = { score: BASE_SCORES.ingredient + closeness, ingredientId }
    searchIndex.recipesByIngredientId.get(ingredientId)?.forEach(recipe => keepBestMatch(matches, recipe, match))
  })
}

function addRecipeNameMatches(matches, { recipeNamesByWord }, { tokens }) {
  matchNames(recipeNamesByWord, tokens).forEach((quality, { recipe, text, words, isAlias }) => {
    const base = isAlias ? BASE_SCORES.recipeAlias : BASE_SCORES.recipeName
    const score = base + quality - words.length * PENALTY_PER_NAME_WORD
    keepBestMatch(matches, recipe, { score, alias: isAlias ? text : undefined })
  })
}

/** A phrase that is unfinished ("mexic") or part of a recipe name ("roast") still matches the recipes with its tag. */
function addTagMatches(matches, { catalog }, { tokens, names }) {
  if (tokens[0].word.length < MIN_TAG_PREFIX_LENGTH) {
    return
  }
  const match = { score: BASE_SCORES.tag }
  const filters = names.filter(name => name.filter && !name.isKeyword).map(name => name.filter)
  for (const filter of filters) {
    catalog.recipes.filter(createFilterPredicate(filter)).forEach(recipe => keepBestMatch(matches, recipe, match))
  }
}

/**
 * @param {import('./createSearchIndex').SearchIndex} searchIndex
 * @param {import('./query/segmentQuery').Segment[]} alternatives One term, or several that the query joins with "or".
 * @param {'recipe' | 'ingredient'} searchMode
 * @returns {TermMatches} The best match of each recipe that matches any of the alternatives.
 */
export function matchTerm(searchIndex, alternatives, searchMode) {
  const matches = new Map()
  for (const term of alternatives) {
    addIngredientMatches(matches, searchIndex, term)
    if (searchMode === 'recipe') {
      addRecipeNameMatches(matches, searchIndex, term)
      addTagMatches(matches, searchIndex, term)
    }
  }
  return matches
}
