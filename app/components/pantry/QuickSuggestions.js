import { getGenericName } from '../../domain/getGenericName'
import { getQuickSuggestions } from '../../domain/pantry/items'
import { capitalize } from '../../domain/text'
import { useCatalog } from '../../hooks/useCatalog'
import { Chip } from '../core/Chip'

/** @param {{ Container: React.ComponentType }} props Container lays out the chips and takes style. */
export function QuickSuggestions({ pantry, Container, ...containerProps }) {
  const ingredients = getQuickSuggestions(pantry.items, useCatalog().ingredientsById)

  if (ingredients.length === 0) {
    return null
  }
  return (
    <Container {...containerProps}>
      {ingredients.map(ingredient => (
        <Chip
          key={ingredient.id}
          icon='plus'
          label={capitalize(getGenericName(ingredient))}
          aria-label={`Add ${getGenericName(ingredient)}`}
          onPress={() => pantry.addIngredients([ingredient])}
        />
      ))}
    </Container>
  )
}
