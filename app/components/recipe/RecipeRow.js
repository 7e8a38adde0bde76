import { PhotoRow } from './PhotoRow'
import { RecipeSummary } from './RecipeSummary'

/** Takes the props of PhotoRow. children replace the summary. */
export function RecipeRow({ recipe, children, ...rowProps }) {
  return (
    <PhotoRow item={recipe} title={recipe.name} {...rowProps}>
      {children ?? <RecipeSummary recipe={recipe} isCompact={Boolean(rowProps.accessory)} />}
    </PhotoRow>
  )
}
