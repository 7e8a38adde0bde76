import { splitSentences } from '../../../app/domain/cooking/sentences'

test.each([
  ['Sear the steak. Is it brown? Turn it!', ['Sear the steak.', 'Is it brown?', 'Turn it!']],
  ['Heat to 200 °C. Roast.', ['Heat to 200 °C.', 'Roast.']],
  ['Roll into 2.5 cm balls.', ['Roll into 2.5 cm balls.']],
  ['Add 1 tbsp. oil. Cook approx. 5 min. Serve.', ['Add 1 tbsp. oil.', 'Cook approx. 5 min.', 'Serve.']],
  ['1. Rub the St. Louis ribs.', ['1. Rub the St. Louis ribs.']],
  [' brown it. add stock\nserve ', ['brown it.', 'add stock', 'serve']],
])('splits %j into %j', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences)
})
