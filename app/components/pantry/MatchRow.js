import { StyleSheet, View } from 'react-native'
import { getGenericName } from '../../domain/getGenericName'
import { getUnlistedRows } from '../../domain/pantry/rankRecipes'
import { useShoppingAdditions } from '../../hooks/shopping/useShoppingAdditions'
import { useShoppingLines } from '../../hooks/shopping/useShoppingLines'
import { useCatalog } from '../../hooks/useCatalog'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Chip } from '../core/Chip'
import { ProgressBar } from '../core/ProgressBar'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

function AddMissingButton({ match }) {
  const { addRecipe } = useShoppingAdditions()
  const rows = getUnlistedRows(match, useShoppingLines())

  if (rows.length === 0) {
    return <Chip icon='check' label='On your list' />
  }
  return (
    <Chip
      variant='tinted'
      icon='basket-plus-outline'
      label='Add to list'
      aria-label={`Add to list what ${match.recipe.name} is missing`}
      onPress={() => addRecipe(match.recipe, { rows })}
    />
  )
}

/** @param {{ match: import('../../domain/pantry/rankRecipes').PantryMatch }} props */
export function MatchRow({ match }) {
  const { ingredientsById } = useCatalog()
  const showRecipe = useShowRecipe()
  const { recipe, score, missingIngredientIds } = match
  const missingNames = missingIngredientIds.map(id => getGenericName(ingredientsById.get(id)))
  const isComplete = missingNames.length === 0

  return (
    <View>
      <Touchable style={styles.row} onPress={() => showRecipe(recipe)}>
        <CatalogPhoto item={recipe} isThumbnail style={styles.photo} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant='heading' style={styles.title}>
              {recipe.name}
            </Text>
            <Text variant='caption' isBold color={isComplete ? colors.success : colors.accentStrong}>
              {Math.round(score * 100)}%
            </Text>
          </View>
          <ProgressBar label='Match' progress={score} />
          <Text variant='caption' color={isComplete ? colors.success : colors.textSecondary}>
            {isComplete ? 'You have everything' : `Missing: ${missingNames.join(', ')}`}
          </Text>
        </View>
      </Touchable>
      {!isComplete && (
        <View style={styles.action}>
          <AddMissingButton match={match} />
        </View>
      )}
    </View>
  )
}

const PHOTO_SIZE = 104

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.container },
  text: { flex: 1, gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  title: { flex: 1 },
  action: { alignItems: 'flex-start', marginLeft: PHOTO_SIZE + spacing.md },
})
