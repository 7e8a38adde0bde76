import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { addFilters, isOnlyValue, removeFilters } from '../../domain/search/filters'
import { listFilterChips } from '../../domain/search/listFilterChips'
import { applyText, changeCriteria, clearQuery, createSearchForm, submitQuery } from '../../domain/search/searchForm'
import { useRecipeSearch } from './useRecipeSearch'
import { useSearchIndex } from './useSearchIndex'

/** @typedef {ReturnType<typeof useSearch>} Search */

const DEBOUNCE_DELAY_MS = 150

/**
 * The state and result of the search on one screen.
 *
 * @param {object} [options]
 * @param {string} [options.initialQuery]
 * @param {import('../../domain/search/filters').Filter} [options.category] The filter that the screen's title stands for.
 */
export function useSearch({ initialQuery = '', category } = {}) {
  const searchIndex = useSearchIndex()
  const initialFilters = category ? addFilters({}, [category]) : {}
  const [form, setForm] = useState(() =>
    submitQuery(createSearchForm({ query: initialQuery, filters: initialFilters }), searchIndex),
  )
  const [refineTab, setRefineTab] = useState(null)
  const result = useRecipeSearch(form.criteria)

  // A single keystroke runs on the leading edge; further keystrokes of a burst run on the trailing edge.
  const scheduleSearch = useMemo(() => debounce(() => setForm(applyText), DEBOUNCE_DELAY_MS, { leading: true }), [])
  useEffect(() => scheduleSearch.cancel, [scheduleSearch])

  const { filters } = form.criteria
  const isInCategory = Boolean(category) && isOnlyValue(filters, category)

  function changeText(text) {
    setForm(current => ({ ...current, text, isTyping: true }))
    scheduleSearch()
  }

  function submitSearch(changes) {
    scheduleSearch.cancel()
    setForm(current => submitQuery(changeCriteria(current, changes), searchIndex))
  }

  /** Submits first, so that the sheet shows typed phrases as selected filters. */
  function openRefineSheet(tab) {
    submitSearch()
    setRefineTab(tab)
  }

  return {
    ...form,
    result,
    isInCategory,
    filterChips: listFilterChips(isInCategory ? removeFilters(filters, [category]) : filters, searchIndex.catalog),
    /** @type {'filters' | 'exclusions' | null} Null while the sheet is closed. */
    refineTab,
    changeText,
    submitSearch,
    clearSearch: () => setForm(clearQuery),
    changeCriteria: changes => setForm(current => changeCriteria(current, changes)),
    resetFilters: () => setForm(current => changeCriteria(current, { filters: initialFilters })),
    openRefineSheet,
    closeRefineSheet: () => setRefineTab(null),
  }
}
