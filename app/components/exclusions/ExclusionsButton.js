import { StyleSheet, View } from 'react-native'
import { useExclusions } from '../../hooks/exclusions/useExclusions'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Badge } from '../core/Badge'
import { Chip } from '../core/Chip'
import { Text } from '../core/Text'

/** A chip with the number of exclusions as its badge, after the number of recipes that they hide. */
export function ExclusionsButton({ hiddenCount, onPress }) {
  const exclusionCount = useExclusions().exclusions.length

  return (
    <View style={styles.row}>
      {hiddenCount > 0 && (
        <Text variant='caption' color={colors.textSecondary}>
          {hiddenCount} hidden
        </Text>
      )}
      {exclusionCount > 0 ? (
        <Chip icon='eye-off-outline' label='Excluded' aria-label={`Excluded: ${exclusionCount}`} onPress={onPress}>
          <Badge value={exclusionCount} />
        </Chip>
      ) : (
        <Chip icon='eye-off-outline' label='Exclude' aria-label='Exclude' onPress={onPress} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
})
