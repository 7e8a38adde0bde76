import { isQueryTooLong } from './query/tokenizeQuery'
import { normalizeText } from './words'

/** @typedef {{ query: string, searchMode: 'recipe' | 'ingredient' }} RecentSearch */

const MAX_RECENT_SEARCH_COUNT = 5

/**
 * @param {RecentSearch[]} recentSearches Newest first.
 * @param {RecentSearch} search Ignored when its query has no words or is too long to run.
 * @returns {RecentSearch[]}
 */
export function addRecentSearch(recentSearches, { query, searchMode }) {
  if (isQueryTooLong(query) || normalizeText(query) === '') {
    return recentSearches
  }
  const otherSearches = recentSearches.filter(search => normalizeText(search.query) !== normalizeText(query))
  return [{ query: query.trim(), searchMode }, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT)
}

/** @returns {RecentSearch[]} recentSearches followed by clearedSearches, without duplicates. */
export function restoreRecentSearches(recentSearches, clearedSearches) {
  return recentSearches.reduceRight(addRecentSearch, clearedSearches)
}
