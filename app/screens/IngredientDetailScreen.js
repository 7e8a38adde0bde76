import { Header } from '../components/core/Header'
import { Notice } from '../components/core/Notice'
import { Screen } from '../components/core/Screen'
import { Section } from '../components/core/Section'
import { Text } from '../components/core/Text'
import { NutritionCard } from '../components/recipe/NutritionCard'
import { RelatedRecipes } from '../components/recipe/RelatedRecipes'
import { TipNote } from '../components/recipe/TipNote'
import { findRecipesWithIngredient } from '../domain/browsing'
import { getIngredientTitle } from '../domain/ingredientNames'
import { getTagNames } from '../domain/recipeLabels'
import { formatList } from '../domain/text'
import { useCatalog } from '../hooks/useCatalog'
import * as colors from '../style/colors'

export function IngredientDetailScreen({ route }) {
  const { ingredientId } = route.params
  const catalog = useCatalog()
  const ingredient = catalog.ingredientsById.get(ingredientId)
  const recipes = findRecipesWithIngredient(ingredientId, catalog)
  const allergenList = formatList(getTagNames(ingredient.allergens, catalog)).toLowerCase()

  return (
    <Screen>
      <Header title={getIngredientTitle(ingredient)} />
      <RelatedRecipes recipes={recipes}>
        {allergenList !== '' && <Notice tone='warning'>Usually contains {allergenList}. Check the label.</Notice>}
        <Section title='Nutrition'>
          <NutritionCard
            nutrition={ingredient.nutritionPer100g}
            basis='100 g'
            isApproximate={ingredient.isApproximate}
          />
          <Text variant='caption' color={colors.textSecondary}>
            {ingredient.isApproximate ? 'Source: USDA, for a similar food.' : 'Source: USDA.'}
          </Text>
        </Section>
        <Section title='Good to know'>
          {ingredient.tips.map(tip => (
            <TipNote key={tip} tip={tip} />
          ))}
        </Section>
      </RelatedRecipes>
    </Screen>
  )
}
