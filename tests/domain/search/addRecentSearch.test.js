import { addRecentSearch, restoreRecentSearches } from '../../../app/domain/search/addRecentSearch'

function buildSearch(query) {
  return { query, searchMode: 'recipe' }
}

function addQuery(queries, query) {
  return addRecentSearch(queries.map(buildSearch), buildSearch(query)).map(search => search.query)
}

test.each([
  ['puts the trimmed query first', ['pho'], ' tacos ', ['tacos', 'pho']],
  ['replaces a query that differs only in case or accents', ['tacos', 'pho'], 'Phở', ['Phở', 'tacos']],
  ['keeps the five newest', ['a', 'b', 'c', 'd', 'e'], 'f', ['f', 'a', 'b', 'c', 'd']],
  ['ignores a query without words', ['pho'], ' ?! ', ['pho']],
  ['ignores a query that is too long to run', ['pho'], 'beef '.repeat(2000), ['pho']],
])('%s', (_, queries, query, expectedQueries) => {
  expect(addQuery(queries, query)).toEqual(expectedQueries)
})

test('restoreRecentSearches keeps the searches made after clearing', () => {
  const searches = restoreRecentSearches(['larb', 'pho'].map(buildSearch), ['tacos', 'pho'].map(buildSearch))

  expect(searches.map(search => search.query)).toEqual(['larb', 'pho', 'tacos'])
})
