import { StyleSheet, View } from 'react-native'
import { formatRecipeSummary, getTagNames } from '../../domain/recipeLabels'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Tag } from '../core/Tag'
import { Text } from '../core/Text'

function chooseTagId(tagIds, selectedIds = []) {
  return tagIds.find(tagId => selectedIds.includes(tagId)) ?? tagIds[0]
}

/**
 * The time, kcal and one tag of each category, under a recipe's name.
 *
 * @param {object} props
 * @param {import('../../domain/search/filters').Filters} [props.filters] A tag that these select is shown in preference.
 * @param {boolean} [props.isCompact] Leaves the course out.
 */
export function RecipeSummary({ recipe, filters = {}, isCompact }) {
  const catalog = useCatalog()
  const taste = chooseTagId(recipe.tasteTags, filters.taste)
  const course = chooseTagId(recipe.courseTags, filters.course)
  const method = chooseTagId(recipe.methodTags, filters.method)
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
