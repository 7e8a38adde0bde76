import { EmptyState } from '../components/core/EmptyState'
import { Header } from '../components/core/Header'
import { List } from '../components/core/List'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { BookmarkButton } from '../components/recipe/BookmarkButton'
import { RecipeRow } from '../components/recipe/RecipeRow'
import { useBookmarks } from '../hooks/useBookmarks'
import { useShowRecipe } from '../hooks/useShowRecipe'
import * as artwork from '../style/artwork'

function EmptyBookmarks({ onBrowse }) {
  return (
    <ScrollContent>
      <EmptyState
        photos={[artwork.satay, artwork.pho, artwork.empanadas]}
        title='No bookmarks yet'
        message='Tap the bookmark on a recipe you love, and it will be waiting for you here.'
        action={{ label: 'Browse recipes', onPress: onBrowse }}
      />
    </ScrollContent>
  )
}

function BookmarkRow({ recipe }) {
  const showRecipe = useShowRecipe()
  return <RecipeRow recipe={recipe} accessory={<BookmarkButton recipe={recipe} />} onPress={() => showRecipe(recipe)} />
}

export function BookmarksScreen({ navigation }) {
  const { bookmarkedRecipes } = useBookmarks()

  return (
    <Screen>
      <Header title='Bookmarks' />
      {bookmarkedRecipes.length === 0 ? (
        <EmptyBookmarks onBrowse={() => navigation.navigate('RecipeList', {})} />
      ) : (
        <List data={bookmarkedRecipes} renderItem={({ item }) => <BookmarkRow recipe={item} />} />
      )}
    </Screen>
  )
}
