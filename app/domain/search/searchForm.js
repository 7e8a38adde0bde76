import { hasFilter, listFilters, removeFilters } from './filters'
import { movePhrasesToFilters } from './query/parseQuery'

/**
 * @typedef {object} SearchForm
 * @property {string} text The field's content, which criteria.query follows after a debounce.
 * @property {boolean} isTyping Whether text was edited since the last submit.
 * @property {Required<Omit<import('./searchRecipes').SearchCriteria, 'exclusions'>>} criteria
 * @property {import('./filters').Filter[]} phraseFilters The selected filters that came from typed phrases.
 */

const DEFAULT_CRITERIA = { query: '', searchMode: 'recipe', filters: {}, sortOrder: 'bestMatch' }

/** @returns {SearchForm} */
export function createSearchForm(initialCriteria) {
  const criteria = { ...DEFAULT_CRITERIA, ...initialCriteria }
  return { text: criteria.query, isTyping: false, criteria, phraseFilters: [] }
}

/** Also applies text that is still waiting for the debounce. */
export function changeCriteria(form, changes) {
  const criteria = { ...form.criteria, query: form.text, ...changes }
  const phraseFilters = form.phraseFilters.filter(filter => hasFilter(criteria.filters, filter))
  return { ...form, text: criteria.query, criteria, phraseFilters }
}

export function applyText(form) {
  return form.text === form.criteria.query ? form : changeCriteria(form)
}

/** Turns the recognized phrases of the query into filters. */
export function submitQuery(form, searchIndex) {
  const criteria = movePhrasesToFilters(searchIndex, form.criteria)
  const addedFilters = listFilters(criteria.filters).filter(filter => !hasFilter(form.criteria.filters, filter))
  const phraseFilters = [...form.phraseFilters, ...addedFilters]
  return changeCriteria({ ...form, isTyping: false, phraseFilters }, criteria)
}

/** Ends the search: drops its text and the filters that its phrases added. Filters chosen in the sheet stay. */
export function clearQuery(form) {
  return changeCriteria(form, { query: '', filters: removeFilters(form.criteria.filters, form.phraseFilters) })
}
