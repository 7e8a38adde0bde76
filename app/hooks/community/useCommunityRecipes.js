import { useInfiniteQuery } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { useServices } from '../../context/ServicesContext'
import { createCommunityQuery } from '../../store/community/serverQueries'
import { useVisibleRecipes } from '../exclusions/useVisibleRecipes'
import { useBlockedAuthors } from './useBlockedAuthors'

const MIN_SCROLLABLE_COUNT = 4

/** @returns The loaded recipes without blocked authors and exclusions; hiddenCount counts only the exclusions. */
export function useCommunityRecipes() {
  const services = useServices()
  const { blockedAuthors } = useBlockedAuthors()
  const query = useInfiniteQuery(createCommunityQuery(services))
  const { data, fetchNextPage, fetchStatus, hasNextPage, isError } = query

  const unblockedRecipes = useMemo(() => {
    const blockedIds = new Set(blockedAuthors.map(author => author.authorId))
    return (data ?? []).filter(recipe => !blockedIds.has(recipe.authorId))
  }, [data, blockedAuthors])
  const { recipes, hiddenCount } = useVisibleRecipes(unblockedRecipes)

  // A list that is too short to scroll never asks for its next page.
  const needsNextPage = recipes.length < MIN_SCROLLABLE_COUNT && hasNextPage && fetchStatus === 'idle' && !isError
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage()
    }
  }, [needsNextPage, data, fetchNextPage])

  return { query, recipes, hiddenCount }
}
