/** A value in memory, in the form that useSyncExternalStore takes. */
export function createObservable(initialValue) {
  const listeners = new Set()
  let value = initialValue

  return {
    getValue: () => value,

    setValue(nextValue) {
      const previousValue = value
      value = nextValue
      listeners.forEach(listener => listener(nextValue, previousValue))
    },

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
