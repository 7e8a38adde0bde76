import { createFilterPredicate } from './facets'
import { findFoodNames, hasSameLastWord, isWholeName, matchNames } from './matchNames'
import { tokenizeQuery } from './query/tokenizeQuery'

/**
 * An ingredient's own name, or any name of a tag, stands for just that. Other text stands for a kind of food: "noodles"
 * for every ingredient whose name ends in that word, and an unfinished word for every food whose name holds it.
 */
function findNegatedNames(searchIndex, text) {
  const tokens = tokenizeQuery(searchIndex, text)
  if (tokens.length === 0) {
    return []
  }
  const qualityByName = matchNames(searchIndex.vocabularyByWord, tokens)
  const names = [...qualityByName.keys()].filter(name => !name.isKeyword)
  const wholeNames = names.filter(name => isWholeName(name, tokens, qualityByName.get(name)))
  if (wholeNames.some(name => !name.ingredient || !name.isAlias)) {
    return wholeNames
  }

  const isOfKind = name => name.ingredient && !name.isAlias && hasSameLastWord(name, tokens)
  const kindNames = [...wholeNames, ...names.filter(isOfKind)]
  // The closest spelling decides, so "peppers" means bell peppers and not black pepper.
  const bestQuality = Math.max(...kindNames.map(name => qualityByName.get(name)))
  const closestNames = kindNames.filter(name => qualityByName.get(name) === bestQuality)
  return closestNames.length > 0 ? closestNames : findFoodNames(searchIndex, tokens)
}

/**
 * Applies the 'without' filter, which covers as much as an exclusion but lasts for one search.
 *
 * @param {import('./createSearchIndex').SearchIndex} searchIndex
 * @param {import('../catalog').Recipe[]} recipes
 * @param {string[]} negatedTexts
 * @returns {{ recipes: import('../catalog').Recipe[], unknownNegations: string[] }} unknownNegations are the
 *   negatedTexts that name nothing in the catalog, and so removed nothing.
 */
export function applyNegations(searchIndex, recipes, negatedTexts) {
  const namesPerText = negatedTexts.map(text => findNegatedNames(searchIndex, text))
  const names = namesPerText.flat()
  const exclusions = names.filter(name => name.exclusion).map(name => name.exclusion)
  const appliancePredicates = names.filter(name => !name.exclusion).map(name => createFilterPredicate(name.filter))
  const allowedRecipes = searchIndex.getRecipesAfterNegation(exclusions)
  const remainingRecipes = appliancePredicates.reduce(
    (remaining, usesAppliance) => remaining.filter(recipe => !usesAppliance(recipe)),
    recipes,
  )

  return {
    recipes: remainingRecipes.filter(recipe => allowedRecipes.has(recipe)),
    unknownNegations: negatedTexts.filter((_, index) => namesPerText[index].length === 0),
  }
}
