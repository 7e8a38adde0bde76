import { convertTemperatures } from '../../../app/domain/quantity/convertTemperatures'

test.each([
  ['Heat the oven to 200 °C.', 'Heat the oven to 400 °F.'],
  ['Bake at 180-200°C', 'Bake at 350-400 °F'],
  ['Bake at 200C', 'Bake at 400 °F'],
  ['Freeze at -18 °C', 'Freeze at 0 °F'],
  ['Freeze at −18 °C', 'Freeze at 0 °F'],
  ['Oven-180C', 'Oven-350 °F'],
  ['Hold at 62,5 °C', 'Hold at 145 °F'],
  ['Chill at 2-4 °C', 'Chill at 35-40 °F'],
  ['Keep between 180 and 190 °C', 'Keep between 350 and 375 °F'],
  ['Bake at gas 4/180 °C', 'Bake at gas 4/350 °F'],
  ['Bake at 200 °C (400 °F)', 'Bake at 200 °C (400 °F)'],
  ['Add 12 C water and 200 cloves', 'Add 12 C water and 200 cloves'],
])('in US units, "%s" reads "%s"', (text, expectedText) => {
  expect(convertTemperatures(text, 'us')).toBe(expectedText)
})

test.each([
  ['Heat the oven to 200 °C.', 'Heat the oven to 200 °C.'],
  ['Bake at 350 degrees Fahrenheit', 'Bake at 175 °C'],
])('in metric units, "%s" reads "%s"', (text, expectedText) => {
  expect(convertTemperatures(text, 'metric')).toBe(expectedText)
})

test.each([
  ['63 °C', 'us', '145 °F'],
  ['71 °C', 'us', '160 °F'],
  ['74 °C', 'us', '165 °F'],
  ['145 °F', 'metric', '63 °C'],
  ['160 °F', 'metric', '71 °C'],
  ['165 °F', 'metric', '74 °C'],
])('the USDA safe minimum of %s reads, in %s units, %s', (text, unitSystem, expectedText) => {
  expect(convertTemperatures(text, unitSystem)).toBe(expectedText)
})
