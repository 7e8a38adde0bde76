import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

/** @returns {(recipe: import('../domain/catalog').Recipe, servings?: number) => void} Opens Recipe Detail. */
export function useShowRecipe() {
  const navigation = useNavigation()

  return useCallback(
    (recipe, servings = recipe.servings) => navigation.navigate('RecipeDetail', { recipe, servings }),
    [navigation],
  )
}
