import { useState } from 'react'
import { resolveTimerCommand } from '../../domain/cooking/timerCommands'
import { isPresetIdle } from '../../domain/cooking/timers'
import { useTimers } from '../timers/useTimers'
import { useClockValue } from '../useClockValue'

/** @param {import('../../domain/cooking/timers').TimerPreset[]} presets Those of the current step. */
export function useStepTimers(presets) {
  const { timers, startTimer, stopTimer, extendTimer } = useTimers()
  const [lastPresetId, setLastPresetId] = useState(null)
  const hasActiveTimer = useClockValue(nowMs => presets.some(preset => !isPresetIdle(timers, preset, nowMs)))

  function startPreset(preset) {
    setLastPresetId(preset.id)
    startTimer(preset)
  }

  /** @returns {string} The reply to speak. */
  function runTimerCommand(command) {
    const actionByCommand = { startTimer: startPreset, restartTimer: startPreset, stopTimer, extendTimer }
    const { targets, reply } = resolveTimerCommand(command, { timers, presets, lastPresetId, nowMs: Date.now() })
    targets.forEach(target => actionByCommand[command](target))
    return reply
  }

  return { hasActiveTimer, startPreset, runTimerCommand }
}
