import { convertTemperatures } from '../../../app/domain/quantity/convertTemperatures'

test.each([
  ['Heat the oven to 200 °C.', 'Heat the oven to 400 °F.'],
  ['Cook to 71 °C.', 'Cook to 160 °F.'],
  ['Cook to 63 °C.', 'Cook to 145 °F.'],
  ['Bake at 180-200°C', 'Bake at 350-400 °F'],
  ['Bake at 200C', 'Bake at 400 °F'],
  ['Freeze at -18 °C', 'Freeze at 0 °F'],
  ['Add 12 C water and 200 cloves', 'Add 12 C water and 200 cloves'],
])('in US units, "%s" reads "%s"', (text, expectedText) => {
  expect(convertTemperatures(text, 'us')).toBe(expectedText)
})

test.each([
  ['Heat the oven to 200 °C.', 'Heat the oven to 200 °C.'],
  ['Bake at 350 degrees Fahrenheit', 'Bake at 175 °C'],
  ['Cook to 160°F', 'Cook to 71 °C'],
])('in metric units, "%s" reads "%s"', (text, expectedText) => {
  expect(convertTemperatures(text, 'metric')).toBe(expectedText)
})
