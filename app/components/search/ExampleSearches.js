import { StyleSheet } from 'react-native'
import { formatCount } from '../../domain/text'
import { useSearchPreviews } from '../../hooks/search/useSearchPreviews'
import { Section } from '../core/Section'
import { Tile, TileGrid } from '../core/Tile'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

// Each is run as typed text, so it also shows which query syntax is supported.
const EXAMPLE_QUERIES = ['Under 30 min', 'Spicy dinner', 'Grilled steak', 'Gluten-free soup']

export function ExampleSearches({ onSubmit }) {
  const previews = useSearchPreviews(EXAMPLE_QUERIES, 'recipe')

  if (previews.length === 0) {
    return null
  }
  return (
    <Section title='Try searching for'>
      <TileGrid>
        {previews.map(({ query, recipeCount, coverRecipe }) => (
          <Tile
            key={query}
            title={query}
            subtitle={formatCount(recipeCount, 'recipe')}
            onPress={() => onSubmit({ query })}
          >
            <CatalogPhoto item={coverRecipe} style={styles.photo} />
          </Tile>
        ))}
      </TileGrid>
    </Section>
  )
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2 },
})
