import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { formatRecipeSummary } from '../../domain/recipeLabels'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import * as radii from '../../style/radii'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CatalogPhoto } from './CatalogPhoto'
import { RecipeSummary } from './RecipeSummary'

/** A recipe with its photo on top, for a grid or a carousel. */
export const RecipeCard = memo(function RecipeCard({ recipe, filters, style }) {
  const showRecipe = useShowRecipe()

  return (
    <Touchable
      aria-label={`${recipe.name}, ${formatRecipeSummary(recipe)}`}
      style={[styles.card, style]}
      onPress={() => showRecipe(recipe)}
    >
      <CatalogPhoto item={recipe} isThumbnail style={styles.photo} />
      <Text variant='heading' numberOfLines={2}>
        {recipe.name}
      </Text>
      <RecipeSummary recipe={recipe} filters={filters} isCompact />
    </Touchable>
  )
})

const styles = StyleSheet.create({
  card: { gap: 2 },
  photo: { aspectRatio: 4 / 3, marginBottom: 6, borderRadius: radii.container },
})
