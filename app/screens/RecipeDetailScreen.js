import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { RecipeSteps } from '../components/cooking/RecipeSteps'
import { Button } from '../components/core/Button'
import { Deferred } from '../components/core/Deferred'
import { Footer } from '../components/core/Footer'
import { PhotoPage } from '../components/core/PhotoPage'
import { Screen } from '../components/core/Screen'
import { BookmarkButton } from '../components/recipe/BookmarkButton'
import { CatalogPhoto } from '../components/recipe/CatalogPhoto'
import { IngredientList } from '../components/recipe/IngredientList'
import { IngredientTips } from '../components/recipe/IngredientTips'
import { RecipeActions } from '../components/recipe/RecipeActions'
import { RecipeOverview } from '../components/recipe/RecipeOverview'
import { useCatalog } from '../hooks/useCatalog'
import { useSaveRecipeCopy } from '../hooks/useSaveRecipeCopy'

export function RecipeDetailScreen({ navigation, route }) {
  // The route carries the recipe itself, because a community recipe is not on the device until a list refers to it.
  const { recipe: routeRecipe } = route.params
  const recipe = useCatalog().recipesById.get(routeRecipe.id) ?? routeRecipe
  const [servings, setServings] = useState(route.params.servings)
  const saveRecipeCopy = useSaveRecipeCopy()

  async function handleCook() {
    if (await saveRecipeCopy(recipe)) {
      navigation.navigate('HandsFree', { recipeId: recipe.id, servings })
    }
  }

  return (
    <Screen>
      <PhotoPage
        title={recipe.name}
        photo={<CatalogPhoto item={recipe} style={StyleSheet.absoluteFill} />}
        action={<BookmarkButton recipe={recipe} />}
      >
        <RecipeOverview recipe={recipe} actions={<RecipeActions recipe={recipe} servings={servings} />} />
        <Deferred>
          <IngredientList recipe={recipe} servings={servings} onServingsChange={setServings} />
          <RecipeSteps recipe={recipe} />
          <IngredientTips recipe={recipe} />
        </Deferred>
      </PhotoPage>
      <Footer>
        <Button icon='volume-high' label='Cook hands-free' onPress={handleCook} />
      </Footer>
    </Screen>
  )
}
