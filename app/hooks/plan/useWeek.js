import { useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { DAYS_PER_WEEK, formatWeekRange, getWeekDates, shiftDate } from '../../domain/plan/dates'
import { useToday } from '../useToday'
import { useMeals } from './useMeals'

/** The week around a selected date. Until a date is selected, it follows today. */
export function useWeek() {
  const { locale } = useServices().adapters
  const today = useToday()
  const [chosenDate, selectDate] = useState(null)
  const selectedDate = chosenDate ?? today
  const dates = getWeekDates(selectedDate, locale.getFirstWeekday())
  const meals = useMeals(dates)

  return {
    today,
    selectedDate,
    dates,
    meals,
    label: formatWeekRange(dates, today),
    isCurrent: dates.includes(today),
    findMeal: ({ date, slot }) => meals.find(({ entry }) => entry.date === date && entry.slot === slot),
    selectDate,
    showPrevious: () => selectDate(shiftDate(selectedDate, -DAYS_PER_WEEK)),
    showNext: () => selectDate(shiftDate(selectedDate, DAYS_PER_WEEK)),
    showCurrent: () => selectDate(null),
  }
}
