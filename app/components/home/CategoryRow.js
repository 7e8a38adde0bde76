import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { listCategories } from '../../domain/browsing'
import { getCategoryTitle } from '../../domain/recipeLabels'
import { formatCount } from '../../domain/text'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import { Carousel } from '../core/Carousel'
import { Section } from '../core/Section'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

function CategoryDisc({ tag, onPress }) {
  return (
    <Touchable style={styles.disc} onPress={onPress}>
      <CatalogPhoto item={tag} style={styles.discPhoto} />
      <Text variant='caption'>{getCategoryTitle(tag)}</Text>
    </Touchable>
  )
}

function CategoryCard({ tag, recipeCount, onPress }) {
  return (
    <Touchable onPress={onPress}>
      <CatalogPhoto item={tag} style={styles.cardPhoto} />
      <Text variant='heading'>{getCategoryTitle(tag)}</Text>
      <Text variant='caption' color={colors.textSecondary}>
        {formatCount(recipeCount, 'recipe')}
      </Text>
    </Touchable>
  )
}

/** @param {{ group: 'taste' | 'course' | 'method', recipes: import('../../domain/catalog').Recipe[] }} props */
export function CategoryRow({ group, recipes, accessory }) {
  const navigation = useNavigation()
  const categories = listCategories(group, useCatalog().tags, recipes)
  const Category = group === 'taste' ? CategoryDisc : CategoryCard

  if (categories.length === 0) {
    return null
  }
  return (
    <Section title={`By ${group}`} accessory={accessory}>
      <Carousel>
        {categories.map(({ tag, recipeCount }) => (
          <Category
            key={tag.id}
            tag={tag}
            recipeCount={recipeCount}
            onPress={() => navigation.navigate('RecipeList', { tagId: tag.id })}
          />
        ))}
      </Carousel>
    </Section>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center' },
  discPhoto: { width: 72, height: 72, marginBottom: 6, borderRadius: radii.round },
  cardPhoto: { width: 140, height: 105, marginBottom: 6, borderRadius: radii.container },
})
