import { getRemainingSec, getTimerStatus } from '../../domain/cooking/timers'
import { describeTimer, formatClock, formatTimerName } from '../../domain/cooking/timerText'
import { useClockValue } from './useClockValue'

const ICON_BY_STATUS = { running: 'timer-outline', paused: 'timer-pause-outline', expired: 'bell-ring' }

/** @param {import('../../domain/cooking/timers').Timer} timer */
export function useTimerDisplay(timer) {
  const remainingSec = useClockValue(nowMs => getRemainingSec(timer, nowMs))
  const status = useClockValue(nowMs => getTimerStatus(timer, nowMs))

  return {
    status,
    icon: ICON_BY_STATUS[status],
    name: formatTimerName(timer),
    clockText: status === 'expired' ? 'Done' : formatClock(remainingSec),
    description: describeTimer(timer, remainingSec),
  }
}
