import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { getDateLabels } from '../../domain/plan/dates'
import { MEAL_SLOTS } from '../../domain/plan/entries'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'
import { EmptySlotTile, MealTile } from './SlotTile'

// The narrowest screen on which four tiles hold their labels at the default text size.
const MIN_FOUR_COLUMN_WIDTH = 320
const HALF_GAP = 3

/** @param {{ onAdd: (target: { date: string, slot: string }) => void }} props The other handlers receive a PlanEntry. */
export function DayPlan({ date, week, onAdd, onOpen, onRemove, onLayout }) {
  const { width, fontScale } = useWindowDimensions()
  const cellWidth = width >= MIN_FOUR_COLUMN_WIDTH * fontScale ? '25%' : '50%'
  const { weekday, monthDay } = getDateLabels(date)
  const isToday = date === week.today

  function renderTile(slot) {
    const meal = week.findMeal({ date, slot })
    if (!meal) {
      return <EmptySlotTile date={date} slot={slot} onPress={() => onAdd({ date, slot })} />
    }
    return <MealTile meal={meal} onPress={() => onOpen(meal.entry)} onRemove={() => onRemove(meal.entry)} />
  }

  return (
    <View style={styles.day} onLayout={onLayout}>
      <View accessible role='heading' style={styles.heading}>
        <Text variant='heading'>{weekday}</Text>
        <Text variant='caption' isBold={isToday} color={isToday ? colors.accentStrong : colors.textSecondary}>
          {isToday ? `${monthDay} · Today` : monthDay}
        </Text>
      </View>
      <View style={styles.grid}>
        {MEAL_SLOTS.map(slot => (
          <View key={slot} style={[styles.cell, { width: cellWidth }]}>
            {renderTile(slot)}
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
})
