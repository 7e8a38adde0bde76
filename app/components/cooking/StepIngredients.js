import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Carousel } from '../core/Carousel'
import { ChipGroup } from '../core/Chip'
import { Span, Text } from '../core/Text'

/** With isCompact the chips are smaller and scroll in one row. */
export function StepIngredients({ ingredients, isCompact = false }) {
  const Container = isCompact ? Carousel : ChipGroup

  if (ingredients.length === 0) {
    return null
  }
  return (
    <Container>
      {ingredients.map(({ rowIndex, amount, name }) => (
        <View key={rowIndex} style={[styles.chip, isCompact && styles.compactChip]}>
          <Text
            variant={isCompact ? 'body' : 'reading'}
            color={amount ? colors.darkTextPrimary : colors.darkTextSecondary}
          >
            {Boolean(amount) && (
              <Span isBold color={colors.darkAccent}>
                {amount}{' '}
              </Span>
            )}
            {name}
          </Text>
        </View>
      ))}
    </Container>
  )
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.darkSurface,
  },
  compactChip: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
})
