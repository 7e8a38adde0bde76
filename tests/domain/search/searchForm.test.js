import { listFilters } from '../../../app/domain/search/filters'
import { changeCriteria, clearQuery, createSearchForm, submitQuery } from '../../../app/domain/search/searchForm'
import { searchIndex } from '../../support/search'

function submitForm(criteria) {
  return submitQuery(createSearchForm(criteria), searchIndex)
}

test('submitting leaves only the unrecognized words in the field', () => {
  expect(submitForm({ query: 'spicy noodles' }).text).toBe('noodles')
})

test('changing a criterion applies the text that awaits the debounce', () => {
  const form = changeCriteria({ ...createSearchForm(), text: 'pho' }, { sortOrder: 'quickest' })

  expect(form.criteria).toMatchObject({ query: 'pho', sortOrder: 'quickest' })
})

test('clearing removes the filters from phrases and keeps the others', () => {
  const form = clearQuery(submitForm({ query: 'spicy noodles no egg', filters: { course: ['soup'] } }))

  expect(listFilters(form.criteria.filters)).toEqual([{ facet: 'course', value: 'soup' }])
})

test('clearing keeps a filter that was selected before it was also typed', () => {
  const form = clearQuery(submitForm({ query: 'spicy', filters: { taste: ['spicy'] } }))

  expect(form.criteria.filters).toEqual({ taste: ['spicy'] })
})
