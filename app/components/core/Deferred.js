import { useDeferredValue } from 'react'

/** Mounts its children after the first frame, so that content below the viewport does not delay a screen. */
export function Deferred({ children }) {
  const isMounted = useDeferredValue(true, false)
  return isMounted && children
}
