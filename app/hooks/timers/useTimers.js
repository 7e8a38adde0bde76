import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import * as timerRules from '../../domain/cooking/timers'
import { timersCollection } from '../../store/collections/timers'
import { useCollectionUpdate } from '../useCollection'
import { useOptionalCollection } from '../useOptionalCollection'
import { useUndoToast } from '../useUndoToast'
import { useRequestNotificationPermission } from './useNotificationPermission'

/** The timers of every recipe, oldest first. */
export function useTimers() {
  const { haptics } = useServices().adapters
  const timers = useOptionalCollection(timersCollection) ?? timersCollection.defaultValue
  const updateTimers = useCollectionUpdate(timersCollection)
  const requestNotificationPermission = useRequestNotificationPermission()
  const showToast = useToast()
  const showUndoToast = useUndoToast()

  const applyRule = (rule, timer) => updateTimers(stored => rule(stored, timer, Date.now()))

  async function startTimer(preset) {
    if (await applyRule(timerRules.startTimer, preset)) {
      haptics.signalSuccess()
      await requestNotificationPermission()
    }
  }

  /** Does not restart a timer that has time left, so that an accidental press cannot reset it. */
  function startIdleTimer(preset) {
    return timerRules.isPresetIdle(timers, preset, Date.now())
      ? startTimer(preset)
      : showToast('That timer is already set')
  }

  async function stopTimerWithUndo(timer) {
    if (await applyRule(timerRules.stopTimer, timer)) {
      showUndoToast('Timer canceled', () => applyRule(timerRules.upsertTimer, timer))
    }
  }

  return {
    timers,
    startTimer,
    startIdleTimer,
    stopTimerWithUndo,
    stopTimer: timer => applyRule(timerRules.stopTimer, timer),
    pauseTimer: timer => applyRule(timerRules.pauseTimer, timer),
    resumeTimer: timer => applyRule(timerRules.resumeTimer, timer),
    extendTimer: timer => applyRule(timerRules.extendTimer, timer),
  }
}
