import { getRemainingSec, getTimerStatus } from '../../domain/cooking/timers'
import { describeTimer, formatTimerName } from '../../domain/cooking/timerText'
import { formatClock } from '../../domain/text'
import { useClockValue } from '../useClockValue'

/** @param {import('../../domain/cooking/timers').Timer} timer */
export function useTimerDisplay(timer) {
  const remainingSec = useClockValue(nowMs => getRemainingSec(timer, nowMs))
  const status = useClockValue(nowMs => getTimerStatus(timer, nowMs))

  return {
    status,
    name: formatTimerName(timer),
    clockText: status === 'expired' ? 'Time’s up' : formatClock(remainingSec),
    description: describeTimer(timer, remainingSec),
  }
}
