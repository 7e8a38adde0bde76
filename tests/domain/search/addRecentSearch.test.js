import { addRecentSearch } from '../../../app/domain/search/addRecentSearch'

function addQuery(queries, query) {
  const buildSearch = text => ({ query: text, searchMode: 'recipe' })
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
