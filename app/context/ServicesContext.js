import { createContext } from 'react'
import { useRequiredContext } from './useRequiredContext'

export const ServicesContext = createContext(null)
ServicesContext.displayName = 'ServicesContext'

/** @returns {ReturnType<typeof import('../createServices').createServices>} */
export function useServices() {
  return useRequiredContext(ServicesContext)
}
