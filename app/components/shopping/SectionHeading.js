import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useShoppingEdits } from '../../hooks/shopping/useShoppingEdits'
import { useRecipeLookup } from '../../hooks/useRecipeLookup'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

function RecipeHeading({ recipeId, title }) {
  const recipe = useRecipeLookup()(recipeId)
  const { removeRecipe } = useShoppingEdits()

  return (
    <Card style={styles.recipeHeading}>
      {recipe && <CatalogPhoto item={recipe} isThumbnail style={styles.photo} />}
      <Text variant='heading' role='heading' style={styles.recipeTitle}>
        {title}
      </Text>
      <IconButton
        icon='trash-can-outline'
        label={`Remove ${title}`}
        color={colors.textSecondary}
        onPress={() => removeRecipe({ recipeId, title })}
      />
    </Card>
  )
}

export const SectionHeading = memo(function SectionHeading({ recipeId, title }) {
  if (recipeId !== null) {
    return <RecipeHeading recipeId={recipeId} title={title} />
  }
  return (
    <Text variant='label' role='heading' color={colors.textSecondary} style={styles.label}>
      {title}
    </Text>
  )
})

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  recipeHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  photo: { alignSelf: 'stretch', width: 72, minHeight: 54 },
  recipeTitle: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
})
