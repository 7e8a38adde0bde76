import { useRef } from 'react'
import { StyleSheet } from 'react-native'
import * as spacing from '../../style/spacing'
import { ScrollContent } from '../core/ScrollContent'
import { DayPlan } from './DayPlan'
import { EmptyWeekCard } from './EmptyWeekCard'

/** The seven days, then children. A week with meals opens scrolled to today. The remaining props go to each DayPlan. */
export function WeekPlan({ week, hasFooter, children, ...dayProps }) {
  const scrollRef = useRef(null)
  const shouldScrollRef = useRef(week.meals.length > 0)

  function handleTodayLayout({ nativeEvent }) {
    if (shouldScrollRef.current) {
      shouldScrollRef.current = false
      scrollRef.current.scrollTo({ y: nativeEvent.layout.y - spacing.gutter, animated: false })
    }
  }

  return (
    <ScrollContent ref={scrollRef} contentStyle={[styles.content, hasFooter && styles.aboveFooter]}>
      {week.meals.length === 0 && <EmptyWeekCard />}
      {week.dates.map(date => (
        <DayPlan
          key={date}
          date={date}
          week={week}
          onLayout={date === week.today ? handleTodayLayout : undefined}
          {...dayProps}
        />
      ))}
      {children}
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
  aboveFooter: { paddingBottom: spacing.gutter },
})
