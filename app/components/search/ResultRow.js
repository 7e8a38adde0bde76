import { formatRecipeSummary } from '../../domain/recipeLabels'
import { describeMatch } from '../../domain/search/describeResult'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import { Text } from '../core/Text'
import { RecipeRow } from '../recipe/RecipeRow'
import { RecipeSummary } from '../recipe/RecipeSummary'

/** A recipe of result. The ingredient or alias through which it matched replaces its tags. */
export function ResultRow({ recipe, result, onPress }) {
  const matchDescription = describeMatch(result, recipe, useCatalog())

  if (!matchDescription) {
    return (
      <RecipeRow recipe={recipe} onPress={onPress}>
        <RecipeSummary recipe={recipe} filters={result.filters} />
      </RecipeRow>
    )
  }
  return (
    <RecipeRow recipe={recipe} onPress={onPress}>
      <Text variant='caption' color={colors.textSecondary}>
        {formatRecipeSummary(recipe)}
      </Text>
      <Text variant='caption' numberOfLines={2}>
        {matchDescription}
      </Text>
    </RecipeRow>
  )
}
