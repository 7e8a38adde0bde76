import { useBookmarks } from '../../hooks/useBookmarks'
import * as colors from '../../style/colors'
import { IconButton } from '../core/IconButton'

export function BookmarkButton({ recipe }) {
  const { isBookmarked, addBookmark, removeBookmarkWithUndo } = useBookmarks()

  if (!isBookmarked(recipe)) {
    return <IconButton icon='bookmark-outline' label='Add bookmark' onPress={() => addBookmark(recipe)} />
  }
  return (
    <IconButton
      icon='bookmark'
      label='Remove bookmark'
      accessibilityHint={recipe.name}
      color={colors.accentStrong}
      onPress={() => removeBookmarkWithUndo(recipe)}
    />
  )
}
