import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatCount } from '../../domain/text'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import { CheckMark } from '../core/CheckMark'
import { Icon } from '../core/Icon'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

const SORT_OPTIONS = {
  bestMatch: { label: 'Best match', icon: 'star-outline' },
  quickest: { label: 'Quickest first', icon: 'clock-outline' },
  fewestKcal: { label: 'Fewest calories', icon: 'feather' },
  mostProtein: { label: 'Most protein', icon: 'arm-flex-outline' },
}
const SORT_OPTIONS_WITHOUT_TERMS = {
  ...SORT_OPTIONS,
  bestMatch: { label: 'A to Z', icon: 'sort-alphabetical-variant' },
}

/** The number of results above their sort order. Pressing it opens the choice of order. */
export function SortButton({ recipeCount, sortOrder, hasTerms, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const countLabel = formatCount(recipeCount, 'recipe')
  const sortOptions = hasTerms ? SORT_OPTIONS : SORT_OPTIONS_WITHOUT_TERMS
  const orderLabel = sortOptions[sortOrder].label

  function handleSelect(selectedOrder) {
    onChange(selectedOrder)
    setIsSheetOpen(false)
  }

  if (recipeCount === 0) {
    return <Text isBold>{countLabel}</Text>
  }
  return (
    <>
      <Touchable
        aria-label={`${countLabel}. Sort: ${orderLabel}`}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text isBold aria-live='polite'>
          {countLabel}
        </Text>
        <View style={styles.order}>
          <Text variant='caption' isBold color={colors.accentStrong}>
            {orderLabel}
          </Text>
          <Icon name='chevron-down' size={18} color={colors.accentStrong} />
        </View>
      </Touchable>
      {isSheetOpen && (
        <Sheet title='Sort by' onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {Object.entries(sortOptions).map(([order, option]) => (
              <Row
                key={order}
                role='radio'
                aria-checked={order === sortOrder}
                {...option}
                onPress={() => handleSelect(order)}
              >
                <CheckMark isChecked={order === sortOrder} />
              </Row>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  order: { flexDirection: 'row', alignItems: 'center', gap: 2 },
})
