import { StyleSheet, View } from 'react-native'
import { getGenericName } from '../../domain/ingredientNames'
import { useCatalog } from '../../hooks/useCatalog'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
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

  return (
    <Card style={styles.card}>
      <Touchable style={styles.summary} onPress={() => showRecipe(recipe)}>
        <View style={styles.header}>
          <CatalogPhoto item={recipe} isThumbnail style={styles.photo} />
          <View style={styles.score}>
            <View style={styles.titleRow}>
              <Text variant='heading' style={styles.title}>
                {recipe.name}
              </Text>
              <Text variant='caption' isBold color={isComplete ? colors.success : colors.accentStrong}>
                {Math.round(score * 100)}%
              </Text>
            </View>
            <ProgressBar label='Match' progress={score} />
          </View>
        </View>
        <Text variant='caption' color={isComplete ? colors.success : colors.textSecondary}>
          {isComplete ? 'You have everything' : `Missing: ${missingNames.join(', ')}`}
        </Text>
      </Touchable>
      {!isComplete && <AddMissingButton match={match} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: '30%', aspectRatio: 4 / 3, borderRadius: radii.control },
  score: { flex: 1, gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  title: { flex: 1 },
})
