import memoizeOne from 'memoize-one'
import SearchableMap from 'minisearch/SearchableMap'
import { getLineageIds, indexCatalog } from '../catalog'
import { applyExclusions } from '../exclusions/applyExclusions'
import { getRecipesByIngredientId } from '../getRecipesByIngredientId'
import { groupByKeys } from '../groupByKeys'
import { memoizeByCatalog } from '../memoizeByCatalog'
import { KEYWORDS } from './query/keywords'
import { splitWords } from './words'

/**
 * One way to write a recipe, ingredient, tag, appliance or keyword. The optional fields say what it refers to.
 *
 * @typedef {object} Name
 * @property {string} text
 * @property {string[]} words text, normalized by splitWords.
 * @property {boolean} isAlias
 * @property {import('../catalog').Recipe} [recipe]
 * @property {import('../catalog').Ingredient} [ingredient]
 * @property {string} [allergenId]
 * @property {import('./filters').Filter} [filter] What the name selects when it is a phrase of the query.
 * @property {import('../exclusions/applyExclusions').Exclusion} [exclusion] What the name hides when it is negated.
 * @property {boolean} [isKeyword]
 * @property {string} [role] The grammatical role of a keyword.
 * @property {string} [aisle] The aisle whose ingredients a keyword stands for.
 *
 * @typedef {ReturnType<typeof createSearchIndex>} SearchIndex
 */

function createNames(ownNames, aliases, referent) {
  return [...ownNames, ...aliases].map((text, index) => ({
    text,
    words: splitWords(text),
    isAlias: index >= ownNames.length,
    ...referent,
  }))
}

function createIngredientNames(ingredient) {
  const ownNames = [...new Set([ingredient.name, ingredient.pluralName])]
  return createNames(ownNames, ingredient.aliases, {
    ingredient,
    exclusion: { kind: 'ingredient', value: ingredient.id },
  })
}

function createTagNames({ id, group, name, aliases }) {
  const referent = group === 'allergen' ? { allergenId: id } : { filter: { facet: group, value: id } }
  return createNames([name], aliases, { ...referent, exclusion: { kind: 'tag', value: id } })
}

function createVocabulary({ ingredients, tags, appliances }) {
  return [
    ...tags.flatMap(createTagNames),
    ...ingredients.flatMap(createIngredientNames),
    ...appliances.flatMap(({ id, name }) => createNames([name], [], { filter: { facet: 'appliance', value: id } })),
    ...KEYWORDS.flatMap(({ text, ...referent }) => createNames([text], [], { ...referent, isKeyword: true })),
  ]
}

/** Exclusions stay the same from one keystroke to the next, so the last result is kept, keyed by their content. */
function createVisibleRecipesGetter(catalog) {
  const getVisibleRecipes = memoizeOne(
    exclusionsJson => new Set(applyExclusions(catalog.recipes, JSON.parse(exclusionsJson), catalog).recipes),
  )
  return exclusions => getVisibleRecipes(JSON.stringify(exclusions))
}

/**
 * Each distinct word enters MiniSearch's radix tree once, and each ingredient name is indexed once however many recipes
 * use it. Plain maps lead from a word to its names, and from an ingredient to its recipes.
 *
 * @param {import('../catalog').Catalog} rawCatalog
 */
export function createSearchIndex(rawCatalog) {
  const catalog = indexCatalog(rawCatalog)
  const recipeNames = catalog.recipes.flatMap(recipe => createNames([recipe.name], recipe.aliases, { recipe }))
  const recipeNamesByWord = groupByKeys(recipeNames, name => name.words)
  const vocabularyByWord = groupByKeys(createVocabulary(catalog), name => name.words)
  const words = new Set([...recipeNamesByWord.keys(), ...vocabularyByWord.keys()])

  return {
    catalog,
    wordTree: SearchableMap.from(words.entries()),
    recipeNamesByWord,
    vocabularyByWord,
    ingredientsByAncestorId: groupByKeys(catalog.ingredients, ({ id }) => getLineageIds(id, catalog.ingredientsById)),
    recipesByIngredientId: getRecipesByIngredientId(catalog),
    // One search applies two lists, the saved exclusions and the query's own, so each has its own cache.
    getVisibleRecipes: createVisibleRecipesGetter(catalog),
    getRecipesAfterNegation: createVisibleRecipesGetter(catalog),
  }
}

/** Returns the catalog's shared index, which is built by the first call and not at launch. */
export const getSearchIndex = memoizeByCatalog(createSearchIndex)
