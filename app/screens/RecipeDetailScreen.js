import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { RecipeSteps } from '../components/cooking/RecipeSteps'
import { Button } from '../components/core/Button'
import { Deferred } from '../components/core/Deferred'
import { Footer } from '../components/core/Footer'
import { PhotoPage } from '../components/core/PhotoPage'
import { Screen } from '../components/core/Screen'
import { AddToPlanButton } from '../components/plan/AddToPlanButton'
import { BookmarkButton } from '../components/recipe/BookmarkButton'
import { CatalogPhoto } from '../components/recipe/CatalogPhoto'
import { IngredientList } from '../components/recipe/IngredientList'
import { IngredientTips } from '../components/recipe/IngredientTips'
import { RecipeOverview } from '../components/recipe/RecipeOverview'
import { AddToShoppingListButton } from '../components/shopping/AddToShoppingListButton'
import { useCatalog } from '../hooks/useCatalog'
import { useSaveRecipeCopy } from '../hooks/useSaveRecipeCopy'
import * as spacing from '../style/spacing'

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
        <RecipeOverview recipe={recipe} />
        <View style={styles.actions}>
          <AddToShoppingListButton recipe={recipe} servings={servings} style={styles.action} />
          <AddToPlanButton recipe={recipe} servings={servings} style={styles.action} />
        </View>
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
})
