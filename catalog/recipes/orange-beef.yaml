name: Orange Beef
aliases: [Chenpi Niurou, Crispy Orange Beef]
description: Crunchy fried steak is tossed in a bittersweet glaze of fresh orange, ginger and dried chilies.
cuisine: chinese-american
servings: 4
timeMin: 50
cookware: [35 cm wok, 30 cm wire rack, deep-frying thermometer, 2 L pot for the used oil]
applianceIds: [wok]
tasteTags: [sweet, sour, spicy]
courseTags: [main]
methodTags: [fry, stir-fry]
mealTimes: [dinner]
ingredients:
  - { ingredientId: flank-steak, quantity: 500, unit: g, note: cut across the grain into strips 1 cm thick }
  - { ingredientId: soy-sauce, quantity: 3, unit: tbsp, note: divided }
  - { ingredientId: egg-white, quantity: 1, unit: whole }
  - { ingredientId: orange, quantity: 2, unit: whole }
  - { ingredientId: orange-juice, quantity: 160, unit: ml }
  - { ingredientId: sugar, quantity: 3, unit: tbsp }
  - { ingredientId: rice-vinegar, quantity: 2, unit: tbsp }
  # eatenFraction excludes the cornstarch that is shaken off.
  - { ingredientId: cornstarch, quantity: 90, unit: g, eatenFraction: 0.8 }
  # eatenFraction excludes the frying oil that is not absorbed.
  - { ingredientId: vegetable-oil, quantity: 600, unit: ml, note: for deep-frying, eatenFraction: 0.09 }
  - { ingredientId: dried-red-chili, quantity: 6, unit: whole, note: left whole, eatenFraction: 0 }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: ginger, quantity: 1, unit: tbsp, note: grated }
  - { ingredientId: chili-flakes, quantity: 0.5, unit: tsp }
  - { ingredientId: scallion, quantity: 3, unit: whole, note: sliced }
  - { ingredientId: sesame-seeds, quantity: 2, unit: tsp, note: toasted }
steps:
  - Mix the flank steak with the egg white and a third of the soy sauce. Marinate for 15 minutes while you prepare the glaze.
  - Scrub the oranges. Pare off half their peel, avoiding the bitter pith, and cut it into thin strips. Slice the fruit for serving.
  - Stir the orange juice, sugar, rice vinegar and the rest of the soy sauce until the sugar dissolves.
  - Heat the oil in a wok to 190 °C, about 8 minutes. While it heats, press the steak into the cornstarch and shake off the excess.
  - Fry the steak in three batches, 3 minutes each, until crunchy, brown and at least 63 °C inside. Let the oil reheat between batches. Turn off the heat and rest the steak on a rack for 3 minutes.
  - Carefully ladle the oil into a dry pot, leaving a thin film. On medium, stir-fry the peel, dried red chilies, garlic, ginger and chili flakes for 1 minute, until fragrant.
  - Pour in the orange juice mixture. Boil on high for 3 to 4 minutes, until it is thick enough to coat a spoon.
  - Toss in the steak and scallions for 30 seconds, until glazed. Sprinkle with the sesame seeds and serve at once with the orange slices.
