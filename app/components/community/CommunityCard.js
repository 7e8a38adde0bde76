import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatRecipeSummary } from '../../domain/recipeLabels'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CatalogPhoto } from '../recipe/CatalogPhoto'
import { RecipeSummary } from '../recipe/RecipeSummary'

export const CommunityCard = memo(function CommunityCard({ recipe }) {
  const showRecipe = useShowRecipe()

  return (
    <Touchable
      aria-label={`${recipe.name}, by ${recipe.authorName}, ${formatRecipeSummary(recipe)}`}
      style={styles.card}
      onPress={() => showRecipe(recipe)}
    >
      <CatalogPhoto item={recipe} style={styles.photo} />
      <Text variant='label' color={colors.accentStrong} numberOfLines={1}>
        By {recipe.authorName}
      </Text>
      <Text variant='title' numberOfLines={2}>
        {recipe.name}
      </Text>
      <RecipeSummary recipe={recipe} />
    </Touchable>
  )
})

export function CommunitySkeleton() {
  return (
    <View accessible role='progressbar' aria-label='Loading' style={styles.skeleton}>
      {[1, 0.5].map(opacity => (
        <View key={opacity} style={{ opacity }}>
          <View style={[styles.photo, styles.placeholder]} />
          <View style={[styles.titleLine, styles.placeholder]} />
          <View style={[styles.detailLine, styles.placeholder]} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: spacing.md },
  photo: { aspectRatio: 16 / 10, marginBottom: spacing.sm, borderRadius: radii.container },
  skeleton: { gap: spacing.xl, padding: spacing.gutter },
  placeholder: { backgroundColor: colors.border },
  titleLine: { width: '70%', height: 24, marginVertical: spacing.sm, borderRadius: radii.tag },
  detailLine: { width: '40%', height: 14, borderRadius: radii.tag },
})
