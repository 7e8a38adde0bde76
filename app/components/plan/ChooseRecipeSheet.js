import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useMemo, useState } from 'react'
import { formatSlot } from '../../domain/plan/dates'
import { capitalize, formatCount } from '../../domain/text'
import { usePlanEdits } from '../../hooks/plan/usePlanEdits'
import { useRecipeSearch } from '../../hooks/search/useRecipeSearch'
import { useBookmarks } from '../../hooks/useBookmarks'
import { EmptyState } from '../core/EmptyState'
import { SearchField } from '../core/SearchField'
import { LabeledSection } from '../core/Section'
import { Sheet } from '../core/Sheet'
import { TextButton } from '../core/TextButton'
import { useCloseAndRun } from '../core/useCloseAndRun'
import { HiddenRecipesNotice } from '../exclusions/HiddenRecipesNotice'
import { RecipeRow } from '../recipe/RecipeRow'
import { UnknownNegationNotices } from '../search/UnknownNegationNotices'

const PAGE_SIZE = 10

function RecipeChoices({ label, recipes, onChoose }) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE)

  if (recipes.length === 0) {
    return null
  }
  return (
    <LabeledSection label={label}>
      {recipes.slice(0, shownCount).map(recipe => (
        <RecipeRow key={recipe.id} recipe={recipe} onPress={() => onChoose(recipe)} />
      ))}
      {recipes.length > shownCount && (
        <TextButton label='Show more' onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </LabeledSection>
  )
}

function RecipeBrowser({ slot, onChoose }) {
  const { bookmarkedRecipes, isBookmarked } = useBookmarks()
  const [query, setQuery] = useState('')
  const isSearching = query.trim() !== ''
  const slotFilters = useMemo(() => ({ mealTime: [slot] }), [slot])
  const { recipes, hiddenCount, unknownNegations } = useRecipeSearch(isSearching ? { query } : { filters: slotFilters })

  return (
    <>
      <SearchField
        Input={BottomSheetTextInput}
        label='Search recipes'
        placeholder='Search recipes'
        value={query}
        onChangeText={setQuery}
      />
      <UnknownNegationNotices unknownNegations={unknownNegations} />
      {isSearching ? (
        <RecipeChoices label={formatCount(recipes.length, 'recipe')} recipes={recipes} onChoose={onChoose} />
      ) : (
        <>
          <RecipeChoices label='Your bookmarks' recipes={bookmarkedRecipes} onChoose={onChoose} />
          <RecipeChoices
            label={`${capitalize(slot)} ideas`}
            recipes={recipes.filter(recipe => !isBookmarked(recipe))}
            onChoose={onChoose}
          />
        </>
      )}
      {isSearching && recipes.length === 0 && (
        <EmptyState icon='magnify' title='No recipes found' message='Try another dish or an ingredient.' />
      )}
      <HiddenRecipesNotice hiddenCount={hiddenCount} />
    </>
  )
}

/** @param {{ target: { date: string, slot: string, servings?: number } }} props */
export function ChooseRecipeSheet({ target, onClose }) {
  const closeAndRun = useCloseAndRun(onClose)
  const { planMeal } = usePlanEdits()

  const handleChoose = recipe => closeAndRun(() => planMeal(recipe, target))

  return (
    <Sheet isTall title={`Plan ${formatSlot(target)}`} onClose={onClose}>
      <RecipeBrowser slot={target.slot} onChoose={handleChoose} />
    </Sheet>
  )
}
