import { useMemo } from 'react'
import { useToast } from '../context/ToastContext'
import { removeBookmark, upsertBookmark } from '../domain/bookmarks'
import { bookmarksCollection } from '../store/collections/bookmarks'
import { useCollection } from './useCollection'
import { useRecipeLookup } from './useRecipeLookup'
import { useSaveRecipeCopy } from './useSaveRecipeCopy'
import { useUndoToast } from './useUndoToast'

export function useBookmarks() {
  const [bookmarks, updateBookmarks] = useCollection(bookmarksCollection)
  const findRecipe = useRecipeLookup()
  const saveRecipeCopy = useSaveRecipeCopy()
  const showToast = useToast()
  const showUndoToast = useUndoToast()

  const bookmarkedRecipes = useMemo(
    () => bookmarks.flatMap(bookmark => findRecipe(bookmark.recipeId) ?? []),
    [bookmarks, findRecipe],
  )
  const findBookmark = recipe => bookmarks.find(bookmark => bookmark.recipeId === recipe.id)
  const storeBookmark = bookmark => updateBookmarks(stored => upsertBookmark(stored, bookmark))

  async function addBookmark(recipe) {
    const bookmark = { recipeId: recipe.id, createdAt: new Date().toISOString() }
    if ((await saveRecipeCopy(recipe)) && (await storeBookmark(bookmark))) {
      showToast('Added to your bookmarks')
    }
  }

  async function removeBookmarkWithUndo(recipe) {
    const bookmark = findBookmark(recipe)
    if (await updateBookmarks(stored => removeBookmark(stored, recipe.id))) {
      showUndoToast('Bookmark removed', () => storeBookmark(bookmark))
    }
  }

  return {
    bookmarkedRecipes,
    isBookmarked: recipe => Boolean(findBookmark(recipe)),
    addBookmark,
    removeBookmarkWithUndo,
  }
}
