import { useRef } from 'react'

/**
 * @returns {(action: () => void) => void} Closes a sheet, then runs action. Later calls do nothing, because the sheet's
 *   buttons can still be pressed during its closing animation.
 */
export function useCloseAndRun(onClose) {
  const isClosedRef = useRef(false)

  return action => {
    if (!isClosedRef.current) {
      isClosedRef.current = true
      onClose()
      action()
    }
  }
}
