import { useCallback, useState } from 'react'
import { getInitialProgress, removeProgress, upsertProgress } from '../../domain/cooking/progress'
import { cookingProgressCollection } from '../../store/collections/cookingProgress'
import { useCollection } from '../useCollection'

/** The stored progress of one recipe. initialProgress is what it was when the component mounted. */
export function useCookingProgress(recipe) {
  const [entries, updateEntries] = useCollection(cookingProgressCollection)
  const [initialProgress] = useState(() => getInitialProgress(entries, recipe, Date.now()))

  const storeProgress = useCallback(
    progress => updateEntries(stored => upsertProgress(stored, { ...progress, recipeId: recipe.id }, Date.now())),
    [recipe.id, updateEntries],
  )
  const clearProgress = useCallback(
    () => updateEntries(stored => removeProgress(stored, recipe.id)),
    [recipe.id, updateEntries],
  )

  return { initialProgress, storeProgress, clearProgress }
}
