- id: g
  kind: mass
  name: g
  pluralName: g
  spokenName: gram
  spokenPluralName: grams
  aliases: [gr, gramme, grammes]

- id: kg
  kind: mass
  name: kg
  pluralName: kg
  spokenName: kilogram
  spokenPluralName: kilograms
  aliases: [kilo, kilos, kgs]

- id: oz
  kind: mass
  name: oz
  pluralName: oz
  spokenName: ounce
  spokenPluralName: ounces

- id: lb
  kind: mass
  name: lb
  pluralName: lb
  spokenName: pound
  spokenPluralName: pounds
  aliases: [lbs]

- id: ml
  kind: volume
  name: ml
  pluralName: ml
  spokenName: milliliter
  spokenPluralName: milliliters
  aliases: [millilitre, millilitres]

- id: l
  kind: volume
  name: L
  pluralName: L
  spokenName: liter
  spokenPluralName: liters
  aliases: [litre, litres]

- id: tsp
  kind: spoon
  name: tsp
  pluralName: tsp
  spokenName: teaspoon
  spokenPluralName: teaspoons
  aliases: [tsps]

- id: tbsp
  kind: spoon
  name: tbsp
  pluralName: tbsp
  spokenName: tablespoon
  spokenPluralName: tablespoons
  aliases: [tbs, tbsps]

- id: cup
  kind: spoon
  name: cup
  pluralName: cups
  spokenName: cup
  spokenPluralName: cups

- id: whole
  kind: count
  name: whole
  pluralName: whole
  spokenName: whole
  spokenPluralName: whole
  aliases: [each, piece, pieces]

- id: clove
  kind: count
  name: clove
  pluralName: cloves
  spokenName: clove
  spokenPluralName: cloves

- id: slice
  kind: count
  name: slice
  pluralName: slices
  spokenName: slice
  spokenPluralName: slices
  aliases: [rasher, rashers]

- id: sprig
  kind: count
  name: sprig
  pluralName: sprigs
  spokenName: sprig
  spokenPluralName: sprigs

- id: stalk
  kind: count
  name: stalk
  pluralName: stalks
  spokenName: stalk
  spokenPluralName: stalks

- id: leaf
  kind: count
  name: leaf
  pluralName: leaves
  spokenName: leaf
  spokenPluralName: leaves

- id: sheet
  kind: count
  name: sheet
  pluralName: sheets
  spokenName: sheet
  spokenPluralName: sheets

- id: stick
  kind: count
  name: stick
  pluralName: sticks
  spokenName: stick
  spokenPluralName: sticks

- id: bunch
  kind: count
  name: bunch
  pluralName: bunches
  spokenName: bunch
  spokenPluralName: bunches

- id: head
  kind: count
  name: head
  pluralName: heads
  spokenName: head
  spokenPluralName: heads
  aliases: [bulb, bulbs]

- id: pinch
  kind: count
  name: pinch
  pluralName: pinches
  spokenName: pinch
  spokenPluralName: pinches
