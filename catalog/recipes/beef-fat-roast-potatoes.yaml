name: Beef Fat Roast Potatoes
aliases: [Dripping Roast Potatoes, Roasties]
description: Roughened potatoes roast in sizzling beef fat and rosemary until they shatter outside and turn fluffy within.
cuisine: british
servings: 6
timeMin: 90
cookware: [40 × 30 cm enameled metal baking dish, 4 L saucepan]
applianceIds: [oven, baking-dish, saucepan]
tasteTags: [savory, salty]
courseTags: [side]
methodTags: [roast]
mealTimes: [lunch, dinner]
ingredients:
  - {
      ingredientId: potato,
      quantity: 1400,
      unit: g,
      note: 'russet or another starchy kind, peeled and cut into 5 cm chunks',
    }
  # eatenFraction excludes the salt in the drained water.
  - { ingredientId: salt, quantity: 2, unit: tsp, note: for the pot, eatenFraction: 0.25 }
  # eatenFraction excludes the fat that remains in the dish.
  - { ingredientId: beef-fat, quantity: 6, unit: tbsp, eatenFraction: 0.8 }
  - { ingredientId: rosemary, quantity: 4, unit: sprig, note: 'half chopped, half left whole' }
  - { ingredientId: black-pepper, quantity: 0.25, unit: tsp }
  - { ingredientId: flaky-salt, quantity: 0.5, unit: tsp }
steps:
  - Heat the oven to 220 °C. Cover the potatoes with cold water in a saucepan, add the salt and bring to a boil.
  - Once the water boils, put the beef fat in a metal baking dish and set it in the oven to heat.
  - Simmer the potatoes for 8 to 10 minutes, until the edges are soft but the centers are still firm.
  - Drain the potatoes and let them steam dry for 3 minutes. Shake them in the saucepan until the edges look fluffy.
  - When the fat shimmers, carefully spoon in the potatoes, turn to coat and space them apart. Roast for 30 minutes, until golden underneath.
  - Turn the potatoes and add the rosemary. Roast for 20 to 25 minutes, until deep golden and crunchy all over.
  - Spoon off any pooled fat. Sprinkle with the black pepper and flaky salt and serve at once.
