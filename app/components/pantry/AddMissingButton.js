import { StyleSheet, View } from 'react-native'
import { getUnlistedRows } from '../../domain/pantry/rankRecipes'
import { useShoppingAdditions } from '../../hooks/shopping/useShoppingAdditions'
import { useShoppingLines } from '../../hooks/shopping/useShoppingLines'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

export function AddMissingButton({ match }) {
  const { addMissing } = useShoppingAdditions()
  const isListed = getUnlistedRows(match, useShoppingLines()).length === 0

  if (isListed) {
    return (
      <View style={styles.button}>
        <Icon name='check' size={18} color={colors.success} />
        <Text variant='caption' isBold color={colors.success} style={styles.label}>
          On your list
        </Text>
      </View>
    )
  }
  return (
    <Touchable
      aria-label={`Add missing to list: ${match.recipe.name}`}
      style={styles.button}
      onPress={() => addMissing(match)}
    >
      <Icon name='basket-plus-outline' size={18} color={colors.accentStrong} />
      <Text variant='caption' isBold color={colors.accentStrong} style={styles.label}>
        Add missing to list
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  label: { flexShrink: 1 },
})
