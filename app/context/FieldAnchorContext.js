import { createContext } from 'react'
import { useRequiredContext } from './useRequiredContext'

export const FieldAnchorContext = createContext(null)
FieldAnchorContext.displayName = 'FieldAnchorContext'

/** @returns {React.RefCallback} The ref of the View that the form scrolls to when path has an error. */
export function useAnchorRef(path) {
  const registerAnchor = useRequiredContext(FieldAnchorContext)
  return registerAnchor(path)
}
