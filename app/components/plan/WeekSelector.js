import { StyleSheet } from 'react-native'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { TextButton } from '../core/TextButton'

/** @param {{ week: ReturnType<typeof import('../../hooks/plan/useWeek').useWeek> }} props */
export function WeekSelector({ week, style }) {
  return (
    <Card style={[styles.selector, style]}>
      <IconButton icon='chevron-left' label='Previous week' onPress={week.showPrevious} />
      <Text isBold isCentered aria-live='polite' maxFontSizeMultiplier={1.5} style={styles.label}>
        {week.label}
      </Text>
      <IconButton icon='chevron-right' label='Next week' onPress={week.showNext} />
    </Card>
  )
}

export function CurrentWeekButton({ week }) {
  return !week.isCurrent && <TextButton label='This week' onPress={week.showCurrent} />
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
})
