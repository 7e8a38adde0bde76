import { getGenericName, getIngredientTitle } from '../../domain/ingredientNames'
import { getQuickSuggestions } from '../../domain/pantry/items'
import { useCatalog } from '../../hooks/useCatalog'
import { Chip, ChipGroup } from '../core/Chip'

export function QuickSuggestions({ pantry, style }) {
  const ingredients = getQuickSuggestions(pantry.items, useCatalog().ingredientsById)

  return (
    <ChipGroup style={style}>
      {ingredients.map(ingredient => (
        <Chip
          key={ingredient.id}
          icon='plus'
          label={getIngredientTitle(ingredient)}
          aria-label={`Add ${getGenericName(ingredient)}`}
          onPress={() => pantry.addIngredients([ingredient])}
        />
      ))}
    </ChipGroup>
  )
}
