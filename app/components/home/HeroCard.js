import { StyleSheet, View } from 'react-native'
import { formatRecipeSummary } from '../../domain/recipeLabels'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

export function HeroCard({ label, recipe, servings = recipe.servings, style }) {
  const showRecipe = useShowRecipe()

  return (
    <Card style={[styles.card, style]} onPress={() => showRecipe(recipe, servings)}>
      <CatalogPhoto item={recipe} style={styles.photo} />
      <View style={styles.caption}>
        <View style={styles.text}>
          <Text variant='label' color={colors.darkAccent}>
            {label}
          </Text>
          <Text variant='title' color={colors.darkTextPrimary} numberOfLines={2}>
            {recipe.name}
          </Text>
          <Text variant='caption' color={colors.border}>
            {formatRecipeSummary(recipe)} · Serves&nbsp;{servings}
          </Text>
        </View>
        <View style={styles.arrow}>
          <Icon name='arrow-right' />
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.textPrimary },
  photo: { aspectRatio: 16 / 9 },
  caption: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  arrow: { padding: 9, borderRadius: radii.round, backgroundColor: colors.darkAccent },
})
