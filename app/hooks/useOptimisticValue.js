import { startTransition, useOptimistic } from 'react'

/**
 * Returns the pending value until saveValue settles, so that repeated presses of a stepper accumulate.
 *
 * @template Value
 * @param {Value} storedValue
 * @param {(value: Value) => Promise<unknown>} saveValue
 * @returns {[Value, (value: Value) => void]}
 */
export function useOptimisticValue(storedValue, saveValue) {
  const [value, setOptimisticValue] = useOptimistic(storedValue)

  function changeValue(nextValue) {
    startTransition(async () => {
      setOptimisticValue(nextValue)
      await saveValue(nextValue)
    })
  }

  return [value, changeValue]
}
