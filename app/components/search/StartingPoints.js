import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { addFilters } from '../../domain/search/filters'
import { listFacetOptions } from '../../domain/search/listFacetOptions'
import { formatCount } from '../../domain/text'
import { useSearchPreviews } from '../../hooks/search/useSearchPreviews'
import { useCatalog } from '../../hooks/useCatalog'
import * as spacing from '../../style/spacing'
import { Chip, ChipGroup } from '../core/Chip'
import { Deferred } from '../core/Deferred'
import { ScrollContent } from '../core/ScrollContent'
import { Section } from '../core/Section'
import { TextButton } from '../core/TextButton'
import { ExampleSearches } from './ExampleSearches'
import { RecentSearches } from './RecentSearches'
import { SearchToolbar } from './SearchToolbar'

const INGREDIENT_QUERIES = {
  'Start with a cut': [
    'Ground beef',
    'Chuck',
    'Sirloin',
    'Flank steak',
    'Ribeye',
    'Skirt steak',
    'Brisket',
    'Short ribs',
    'Tenderloin',
  ],
  'Or what you have': [
    'Potatoes',
    'Rice',
    'Pasta',
    'Noodles',
    'Eggs',
    'Tomatoes',
    'Bell peppers',
    'Carrots',
    'Mushrooms',
    'Cheese',
    'Ginger',
    'Coconut milk',
  ],
}

/** @param {{ options: { label: string, recipeCount: number }[] }} props */
function ChipSection({ title, options, onSelect }) {
  if (options.length === 0) {
    return null
  }
  return (
    <Section title={title}>
      <ChipGroup>
        {options.map(option => (
          <Chip
            key={option.label}
            aria-label={`${option.label}, ${formatCount(option.recipeCount, 'recipe')}`}
            label={option.label}
            count={option.recipeCount}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipGroup>
    </Section>
  )
}

function IngredientSection({ title, queries, onSubmit }) {
  const options = useSearchPreviews(queries, 'ingredient').map(preview => ({ ...preview, label: preview.query }))
  return <ChipSection title={title} options={options} onSelect={({ query }) => onSubmit({ query })} />
}

function CuisineSection({ facetCounts, onSubmit }) {
  const options = listFacetOptions('cuisine', { catalog: useCatalog(), filters: {}, facetCounts }).filter(
    ({ recipeCount }) => recipeCount > 0,
  )
  const handleSelect = ({ filter }) => onSubmit({ query: '', filters: addFilters({}, [filter]) })

  return <ChipSection title='By cuisine' options={options} onSelect={handleSelect} />
}

/**
 * What the Search screen shows before there is a query or a filter.
 *
 * @param {{ search: import('../../hooks/search/useSearch').Search }} props
 */
export function StartingPoints({ search, onSubmit }) {
  const navigation = useNavigation()

  return (
    <ScrollContent keyboardDismissMode='on-drag' contentStyle={styles.content}>
      <SearchToolbar search={search} style={styles.toolbar}>
        <TextButton label='All recipes' onPress={() => navigation.navigate('RecipeList', {})} />
      </SearchToolbar>
      <RecentSearches onSubmit={onSubmit} />
      {search.criteria.searchMode === 'recipe' ? (
        <>
          <ExampleSearches onSubmit={onSubmit} />
          <Deferred>
            <CuisineSection facetCounts={search.result.facetCounts} onSubmit={onSubmit} />
          </Deferred>
        </>
      ) : (
        Object.entries(INGREDIENT_QUERIES).map(([title, queries]) => (
          <IngredientSection key={title} title={title} queries={queries} onSubmit={onSubmit} />
        ))
      )}
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  toolbar: { marginBottom: -spacing.gutter },
})
