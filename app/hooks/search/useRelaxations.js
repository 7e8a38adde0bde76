import { useMemo } from 'react'
import { suggestRelaxations } from '../../domain/search/suggestRelaxations'
import { useExclusions } from '../exclusions/useExclusions'
import { useSearchIndex } from './useSearchIndex'

/** @returns {ReturnType<typeof suggestRelaxations>} The changes that would give criteria some results. */
export function useRelaxations(criteria) {
  const searchIndex = useSearchIndex()
  const { exclusions } = useExclusions()
  return useMemo(
    () => suggestRelaxations(searchIndex, { ...criteria, exclusions }),
    [searchIndex, criteria, exclusions],
  )
}
