import { getGenericName, getIngredientTitle } from '../../domain/ingredientNames'
import { RowGroup } from '../core/RowGroup'
import { SuggestionRow } from './SuggestionRow'

/**
 * @param {object} props
 * @param {ReturnType<typeof import('../../domain/search/suggestions').suggestIngredients>} props.suggestions
 * @param {string[]} [props.addedIds] Ingredients to mark as already added.
 * @param {(ingredient: import('../../domain/catalog').Ingredient) => void} props.onSelect
 */
export function IngredientSuggestionList({ suggestions, addedIds = [], onSelect }) {
  if (suggestions.length === 0) {
    return null
  }
  return (
    <RowGroup>
      {suggestions.map(ingredient => (
        <SuggestionRow
          key={ingredient.id}
          aria-label={`Add ${getGenericName(ingredient)}`}
          label={getIngredientTitle(ingredient)}
          description={ingredient.matchedAlias && `Matches “${ingredient.matchedAlias}”`}
          isAdded={addedIds.includes(ingredient.id)}
          onPress={() => onSelect(ingredient)}
        />
      ))}
    </RowGroup>
  )
}
