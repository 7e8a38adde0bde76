import { StyleSheet, View } from 'react-native'
import { formatCount } from '../../domain/text'
import { useVisibleRecipes } from '../../hooks/exclusions/useVisibleRecipes'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import * as spacing from '../../style/spacing'
import { List } from '../core/List'
import { Notice } from '../core/Notice'
import { Section } from '../core/Section'
import { HiddenRecipesNotice } from '../exclusions/HiddenRecipesNotice'
import { RecipeRow } from './RecipeRow'

/** A page that describes an ingredient or appliance in children, and then lists the recipes that use it. */
export function RelatedRecipes({ recipes, children }) {
  const { recipes: visibleRecipes, hiddenCount } = useVisibleRecipes(recipes)
  const showRecipe = useShowRecipe()

  const header = (
    <View style={styles.header}>
      {children}
      <Section title={recipes.length > 0 ? `Used in ${formatCount(recipes.length, 'recipe')}` : 'Recipes'}>
        <HiddenRecipesNotice hiddenCount={hiddenCount} />
        {recipes.length === 0 && <Notice icon='book-open-outline'>No recipe in the cookbook uses this yet.</Notice>}
      </Section>
    </View>
  )

  return (
    <List
      data={visibleRecipes}
      ListHeaderComponent={header}
      renderItem={({ item }) => <RecipeRow recipe={item} onPress={() => showRecipe(item)} />}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.md },
})
