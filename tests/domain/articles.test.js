import { formatArticleDetails, parseArticleBody } from '../../app/domain/articles'

test('splits a body into headings, paragraphs and bullets', () => {
  expect(parseArticleBody('## Iron\n\nBeef has iron.\n\n- Liver\n- Chuck\n')).toEqual([
    { type: 'heading', text: 'Iron' },
    { type: 'paragraph', text: 'Beef has iron.' },
    { type: 'bullet', text: 'Liver' },
    { type: 'bullet', text: 'Chuck' },
  ])
})

test('formats the date and reading time', () => {
  expect(formatArticleDetails({ publishedAt: '2027-01-06', readingTimeMin: 3 })).toBe('Jan 6, 2027 · 3 min read')
})
