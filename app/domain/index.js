export { parseQuantity } from './quantity/parseQuantity'
export { createSearchIndex } from './search/createSearchIndex'
export { searchRecipes } from './search/searchRecipes'
