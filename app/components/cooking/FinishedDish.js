import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { formatCount } from '../../domain/text'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.3

export function FinishedDish({ recipe, servings }) {
  const photoSize = useWindowDimensions().height * PHOTO_TO_WINDOW_HEIGHT_RATIO

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <CatalogPhoto item={recipe} style={[styles.photo, { width: photoSize, height: photoSize }]} />
      <Text variant='display' role='heading' isCentered color={colors.darkTextPrimary}>
        Enjoy your meal
      </Text>
      <Text isCentered color={colors.darkTextSecondary}>
        {formatCount(servings, 'serving')} of {recipe.name}
      </Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  photo: { marginBottom: spacing.gutter, borderRadius: radii.round },
})
