import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { ChipGroup } from '../core/Chip'
import { Span, Text } from '../core/Text'

export function StepIngredients({ ingredients }) {
  if (ingredients.length === 0) {
    return null
  }
  return (
    <ChipGroup>
      {ingredients.map(({ rowIndex, amount, name }) => (
        <View key={rowIndex} style={styles.chip}>
          <Text variant='reading' color={amount ? colors.darkTextPrimary : colors.darkTextSecondary}>
            {Boolean(amount) && (
              <Span isBold color={colors.darkAccent}>
                {amount}{' '}
              </Span>
            )}
            {name}
          </Text>
        </View>
      ))}
    </ChipGroup>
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
})
