import { StyleSheet, View } from 'react-native'
import { getDateLabels } from '../../domain/plan/dates'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { WeekSelector } from './WeekSelector'

function DateOption({ date, week }) {
  const { weekday, shortWeekday, monthDay, day } = getDateLabels(date)
  const isSelected = date === week.selectedDate
  const isToday = date === week.today
  const unselectedColor = isToday ? colors.accentStrong : colors.textPrimary
  const color = isSelected ? colors.textOnAccent : unselectedColor
  const meals = week.meals.filter(({ entry }) => entry.date === date)

  return (
    <Touchable
      role='radio'
      aria-label={`${weekday}, ${monthDay}`}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={() => week.selectDate(date)}
    >
      <Text variant='small' color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {isToday ? 'Today' : shortWeekday}
      </Text>
      <Text isBold color={color} maxFontSizeMultiplier={1.5}>
        {day}
      </Text>
      <View style={styles.dots}>
        {meals.map(({ entry }) => (
          <View key={entry.id} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  )
}

/** The days of one week, each with a dot per planned meal. */
export function DatePicker({ week }) {
  return (
    <Card>
      <WeekSelector week={week} />
      <View role='radiogroup' aria-label='Day' style={styles.options}>
        {week.dates.map(date => (
          <DateOption key={date} date={date} week={week} />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', padding: spacing.xs, paddingTop: 0 },
  option: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm, borderRadius: radii.control },
  selectedOption: { backgroundColor: colors.accentStrong },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
  dot: { width: 5, borderRadius: radii.round, backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.textOnAccent },
})
