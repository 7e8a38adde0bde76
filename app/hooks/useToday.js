import { startOfTomorrow } from 'date-fns/startOfTomorrow'
import { useEffect, useState } from 'react'
import { useServices } from '../context/ServicesContext'
import { formatLocalDate } from '../domain/plan/dates'

/** @returns {string} The local date as YYYY-MM-DD. It changes at midnight. */
export function useToday() {
  const { appState } = useServices().adapters
  const [today, setToday] = useState(() => formatLocalDate(new Date()))

  useEffect(() => {
    let timeoutId

    function refreshDate() {
      clearTimeout(timeoutId)
      timeoutId = setTimeout(refreshDate, startOfTomorrow() - Date.now())
      setToday(formatLocalDate(new Date()))
    }

    refreshDate()
    // Timeouts stop in the background, so the date is also read on each return.
    const unsubscribe = appState.subscribe(refreshDate)
    return () => {
      clearTimeout(timeoutId)
      unsubscribe()
    }
  }, [appState])

  return today
}
