import { StyleSheet, View } from 'react-native'
import { getGenericName } from '../../domain/ingredientNames'
import { useCatalog } from '../../hooks/useCatalog'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { ProgressBar } from '../core/ProgressBar'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CatalogPhoto } from '../recipe/CatalogPhoto'
import { AddMissingButton } from './AddMissingButton'

/** @param {{ match: import('../../domain/pantry/rankRecipes').PantryMatch }} props */
export function MatchRow({ match }) {
  const { ingredientsById } = useCatalog()
  const showRecipe = useShowRecipe()
  const { recipe, score, missingIngredientIds } = match
  const missingNames = missingIngredientIds.map(id => getGenericName(ingredientsById.get(id)))
  const isComplete = missingNames.length === 0
  const handlePress = () => showRecipe(recipe)

  return (
    <View style={styles.row}>
      <Touchable aria-hidden onPress={handlePress}>
        <CatalogPhoto item={recipe} isThumbnail style={styles.photo} />
      </Touchable>
      <View style={styles.fill}>
        <Touchable style={styles.summary} onPress={handlePress}>
          <View style={styles.titleRow}>
            <Text variant='heading' style={styles.fill}>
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
        </Touchable>
        {!isComplete && <AddMissingButton match={match} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 104, height: 104, borderRadius: radii.container },
  fill: { flex: 1 },
  summary: { gap: 6, paddingTop: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
})
