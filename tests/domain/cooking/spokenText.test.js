import { formatSpokenText } from '../../../app/domain/cooking/spokenText'
import { catalog } from '../../support/catalog'

test.each([
  ['1h30', '1 hour 30'],
  ['1½ tbsp', 'one and a half tablespoons'],
  ['1 1/2 cups', 'one and a half cups'],
  ['1-1/2 lbs', 'one and a half pounds'],
  ['½ tsp', 'half a teaspoon'],
  ['3/4 cup', 'three quarters of a cup'],
  ['¼ oz', 'a quarter of an ounce'],
  ['½ onion', 'a half onion'],
  ['1 tbsp', '1 tablespoon'],
  ['500g', '500 grams'],
  ['1.5 L', '1.5 liters'],
  ['2 cm cubes', '2 centimeter cubes'],
  ['5 cm across', '5 centimeters across'],
  ['3 mm thick', '3 millimeters thick'],
  ['5-10 mins', '5 to 10 minutes'],
  ['200 °C', '200 degrees Celsius'],
  ['350F', '350 degrees Fahrenheit'],
  ['180–200°C', '180 to 200 degrees Celsius'],
  ['cut 2 limes into 8 pieces', 'cut 2 limes into 8 pieces'],
  ['80/20 beef', '80/20 beef'],
])('speaks "%s" as "%s"', (text, expectedText) => {
  expect(formatSpokenText(text, catalog.units)).toBe(expectedText)
})
