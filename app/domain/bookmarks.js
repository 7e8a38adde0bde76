/** @typedef {{ recipeId: string, createdAt: string }} Bookmark createdAt is an ISO 8601 UTC timestamp. */

/** @returns {Bookmark[]} */
export function removeBookmark(bookmarks, recipeId) {
  return bookmarks.filter(bookmark => bookmark.recipeId !== recipeId)
}

/** @returns {Bookmark[]} Newest first, with each recipe once. */
export function upsertBookmark(bookmarks, bookmark) {
  return [bookmark, ...removeBookmark(bookmarks, bookmark.recipeId)].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  )
}
