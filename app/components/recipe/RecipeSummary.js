import { StyleSheet, View } from 'react-native'
import { formatRecipeSummary, getTagNames } from '../../domain/recipeLabels'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Tag } from '../core/Tag'
import { Text } from '../core/Text'

/** The time, kcal and category tags under a recipe's name. isCompact leaves the course out. */
export function RecipeSummary({ recipe, isCompact }) {
  const catalog = useCatalog()
  const [taste, course, method] = [recipe.tasteTags[0], recipe.courseTags[0], recipe.methodTags[0]]
  const tagNames = getTagNames(isCompact ? [taste, method] : [taste, course, method], catalog)

  return (
    <>
      <Text variant='caption' color={colors.textSecondary}>
        {formatRecipeSummary(recipe)}
      </Text>
      <View style={styles.tags}>
        {tagNames.map(name => (
          <Tag key={name} label={name} />
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
})
