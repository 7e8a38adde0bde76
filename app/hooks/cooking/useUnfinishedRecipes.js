import { parseISO } from 'date-fns/parseISO'
import { canContinue, getRecentProgress, removeProgress, upsertProgress } from '../../domain/cooking/progress'
import { cookingProgressCollection } from '../../store/collections/cookingProgress'
import { useCollection } from '../useCollection'
import { useRecipeLookup } from '../useRecipeLookup'
import { useToday } from '../useToday'
import { useUndoToast } from '../useUndoToast'

export function useUnfinishedRecipes() {
  const [entries, updateEntries] = useCollection(cookingProgressCollection)
  const findRecipe = useRecipeLookup()
  const showUndoToast = useUndoToast()
  const todayMs = parseISO(useToday()).getTime()

  const unfinishedRecipes = getRecentProgress(entries, todayMs)
    .map(progress => ({ progress, recipe: findRecipe(progress.recipeId) }))
    .filter(({ progress, recipe }) => canContinue(progress, recipe))

  async function discardProgress(progress) {
    const restoreProgress = () => updateEntries(stored => upsertProgress(stored, progress, Date.now()))
    if (await updateEntries(stored => removeProgress(stored, progress.recipeId))) {
      showUndoToast('Progress cleared', restoreProgress)
    }
  }

  return { unfinishedRecipes, discardProgress }
}
