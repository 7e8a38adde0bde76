import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { formatCount } from '../../domain/text'
import { useUnfinishedRecipes } from '../../hooks/cooking/useUnfinishedRecipes'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { ProgressBar } from '../core/ProgressBar'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

function UnfinishedRecipe({ recipe, progress, onDiscard }) {
  const navigation = useNavigation()
  const { recipeId, servings, stepIndex } = progress
  const position = `Step ${stepIndex + 1} of ${recipe.steps.length} · ${formatCount(servings, 'serving')}`

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Continue cooking ${recipe.name}. ${position}`}
        style={styles.content}
        onPress={() => navigation.navigate('HandsFree', { recipeId, servings })}
      >
        <CatalogPhoto item={recipe} isThumbnail style={styles.photo} />
        <View style={styles.text}>
          <Text variant='label' color={colors.accentStrong}>
            Continue cooking
          </Text>
          <Text variant='heading' numberOfLines={2}>
            {recipe.name}
          </Text>
          <Text variant='caption' color={colors.textSecondary}>
            {position}
          </Text>
          <ProgressBar
            label='Steps reached'
            progress={(stepIndex + 1) / recipe.steps.length}
            style={styles.progressBar}
          />
        </View>
      </Touchable>
      <IconButton icon='close' label={`Stop cooking ${recipe.name}`} color={colors.textSecondary} onPress={onDiscard} />
    </Card>
  )
}

/** One card for each unfinished recipe. */
export function ContinueCookingCard() {
  const { unfinishedRecipes, discardProgress } = useUnfinishedRecipes()

  if (unfinishedRecipes.length === 0) {
    return null
  }
  return (
    <View style={styles.cards}>
      {unfinishedRecipes.map(({ recipe, progress }) => (
        <UnfinishedRecipe
          key={recipe.id}
          recipe={recipe}
          progress={progress}
          onDiscard={() => discardProgress(progress)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  card: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  photo: { width: '28%', borderRadius: radii.control },
  text: { flex: 1, gap: 2 },
  progressBar: { marginTop: spacing.xs },
})
