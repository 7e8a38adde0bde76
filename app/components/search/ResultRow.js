import { describeMatch } from '../../domain/search/describeResult'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import { Text } from '../core/Text'
import { RecipeRow } from '../recipe/RecipeRow'
import { RecipeSummary } from '../recipe/RecipeSummary'

/** A recipe of result, with the ingredient or other name through which it matched. */
export function ResultRow({ recipe, result, onPress }) {
  const matchDescription = describeMatch(result, recipe, useCatalog())

  return (
    <RecipeRow recipe={recipe} onPress={onPress}>
      {matchDescription && (
        <Text variant='caption' color={colors.accentStrong} numberOfLines={2}>
          {matchDescription}
        </Text>
      )}
      <RecipeSummary recipe={recipe} />
    </RecipeRow>
  )
}
