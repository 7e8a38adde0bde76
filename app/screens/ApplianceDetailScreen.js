import { StyleSheet, View } from 'react-native'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { Text } from '../components/core/Text'
import { CatalogPhoto } from '../components/recipe/CatalogPhoto'
import { RelatedRecipes } from '../components/recipe/RelatedRecipes'
import { findRecipesWithAppliance } from '../domain/appliances'
import { useCatalog } from '../hooks/useCatalog'
import * as radii from '../style/radii'
import * as spacing from '../style/spacing'

export function ApplianceDetailScreen({ route }) {
  const { applianceId } = route.params
  const catalog = useCatalog()
  const appliance = catalog.appliancesById.get(applianceId)
  const recipes = findRecipesWithAppliance(applianceId, catalog.recipes)

  return (
    <Screen>
      <Header title={appliance.name} />
      <RelatedRecipes recipes={recipes}>
        <View style={styles.introduction}>
          <CatalogPhoto item={appliance} style={styles.photo} />
          <Text>{appliance.description}</Text>
        </View>
      </RelatedRecipes>
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.gutter },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.container },
})
