import { StyleSheet, View } from 'react-native'
import { formatSlot } from '../../domain/plan/dates'
import { capitalize, formatCount } from '../../domain/text'
import { useIsShortWindow } from '../../hooks/useIsShortWindow'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

const MAX_FONT_SCALE = 1.6
const REMOVE_ACTIONS = [{ name: 'remove', label: 'Remove from plan' }]

export function EmptySlotTile({ date, slot, onPress }) {
  return (
    <Touchable aria-label={`Add ${formatSlot({ date, slot })}`} style={styles.frame} onPress={onPress}>
      <Icon name='plus' size={22} color={colors.textSecondary} />
      <Text variant='small' color={colors.textSecondary} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {capitalize(slot)}
      </Text>
    </Touchable>
  )
}

export function MealTile({ meal: { entry, recipe }, onPress, onRemove }) {
  const isShortWindow = useIsShortWindow()

  return (
    <Touchable
      aria-label={`${formatSlot(entry)}, ${entry.recipeName}, ${formatCount(entry.servings, 'serving')}`}
      accessibilityActions={REMOVE_ACTIONS}
      style={styles.meal}
      onAccessibilityAction={onRemove}
      onPress={onPress}
      onLongPress={onRemove}
    >
      <View style={styles.frame}>
        {recipe ? (
          <CatalogPhoto item={recipe} isThumbnail style={StyleSheet.absoluteFill} />
        ) : (
          <View style={styles.unavailableIcon}>
            <Icon name='book-off-outline' size={22} color={colors.textSecondary} />
          </View>
        )}
        <View style={styles.tag}>
          <Text variant='small' maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {capitalize(entry.slot)}
          </Text>
        </View>
      </View>
      <Text variant='small' numberOfLines={isShortWindow ? 1 : 2}>
        {entry.recipeName}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1.15,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.container,
    backgroundColor: colors.surface,
  },
  meal: { gap: spacing.xs },
  unavailableIcon: { marginBottom: spacing.gutter },
  tag: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.tag,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.surfaceElevated,
  },
})
