import { removeAmount } from '../../app/domain/removeAmount'

test.each([
  ['2 lemons', 'lemons'],
  ['500g mince', 'mince'],
  ['1,5 L milk', 'milk'],
  ['1½ lbs brisket', 'brisket'],
  ['2 cans of tomatoes', 'tomatoes'],
  ['A dozen eggs', 'eggs'],
  ['3 cloves garlic', 'garlic'],
  ['3 cloves', 'cloves'],
  ['milk x2', 'milk'],
  ['milk 2L', 'milk'],
  ['Eggs (12)', 'Eggs'],
  ['anchovies', 'anchovies'],
])('the name in "%s" is "%s"', (text, expectedName) => {
  expect(removeAmount(text)).toBe(expectedName)
})
