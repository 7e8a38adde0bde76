import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { getTagNames, hasNutrition } from '../../domain/recipeLabels'
import { formatMinutes } from '../../domain/text'
import { useCatalog } from '../../hooks/useCatalog'
import * as spacing from '../../style/spacing'
import { RecipeAuthor } from '../community/RecipeAuthor'
import { Chip, ChipGroup } from '../core/Chip'
import { Introduction } from '../core/Introduction'
import { ExclusionBanner } from '../exclusions/ExclusionBanner'
import { Cookware } from './Cookware'
import { NutritionCard } from './NutritionCard'

/** @param {{ byline?: React.ReactNode, actions?: React.ReactNode }} props byline replaces the author row. */
export function RecipeOverview({ recipe, byline, actions }) {
  const navigation = useNavigation()
  const catalog = useCatalog()
  const appliances = recipe.applianceIds.flatMap(applianceId => catalog.appliancesById.get(applianceId) ?? [])
  const isCommunity = recipe.source === 'community'
  const origins = isCommunity ? ['Community'] : getTagNames([recipe.cuisine], catalog)

  return (
    <View style={styles.overview}>
      <Introduction
        label={[...origins, ...getTagNames(recipe.courseTags, catalog)].join(' · ')}
        title={recipe.name}
        description={recipe.description}
      />
      {isCommunity && (byline ?? <RecipeAuthor recipe={recipe} />)}
      <ExclusionBanner recipe={recipe} />
      <ChipGroup>
        <Chip icon='clock-outline' label={formatMinutes(recipe.timeMin)} />
        {appliances.map(appliance => (
          <Chip
            key={appliance.id}
            label={appliance.name}
            trailingIcon='chevron-right'
            onPress={() => navigation.navigate('ApplianceDetail', { applianceId: appliance.id })}
          />
        ))}
      </ChipGroup>
      {actions}
      {hasNutrition(recipe) && (
        <NutritionCard
          nutrition={recipe.nutritionPerServing}
          basis='serving'
          isApproximate={recipe.isNutritionApproximate}
          dietNames={getTagNames(recipe.dietTags, catalog)}
        />
      )}
      {recipe.cookware.length > 0 && <Cookware cookware={recipe.cookware} appliance={appliances[0]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: spacing.gutter },
})
