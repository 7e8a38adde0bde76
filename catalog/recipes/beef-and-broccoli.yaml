name: Beef and Broccoli
aliases: [Xilanhua Chao Niurou, Broccoli Beef]
description: Velvety slices of steak and crisp broccoli are coated in a garlicky oyster sauce, faster than takeout can arrive.
cuisine: chinese-american
servings: 4
timeMin: 35
cookware: [35 cm wok with lid]
applianceIds: [wok]
tasteTags: [savory, salty]
courseTags: [main]
methodTags: [stir-fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: flank-steak, quantity: 450, unit: g, note: thinly sliced across the grain }
  - { ingredientId: baking-soda, quantity: 0.25, unit: tsp }
  - { ingredientId: soy-sauce, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: cornstarch, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: oyster-sauce, quantity: 3, unit: tbsp }
  - { ingredientId: beef-stock, quantity: 160, unit: ml }
  - { ingredientId: brown-sugar, quantity: 1, unit: tbsp }
  - { ingredientId: sesame-oil, quantity: 1, unit: tsp }
  - { ingredientId: broccoli, quantity: 450, unit: g, note: cut into small florets }
  - { ingredientId: water, quantity: 120, unit: ml }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: minced }
  - { ingredientId: ginger, quantity: 1, unit: tbsp, note: grated }
  - { ingredientId: sesame-seeds, quantity: 2, unit: tsp, note: toasted }
steps:
  - Mix the flank steak with the baking soda, half the soy sauce and half the cornstarch. Marinate for 15 minutes while you make the sauce.
  - Stir the oyster sauce, beef stock, brown sugar and sesame oil with the rest of the soy sauce and cornstarch until smooth.
  - Bring the water to a boil in a wok. Add the broccoli, cover and cook for 2 to 3 minutes, until bright green. Drain it and dry the wok.
  - Heat the vegetable oil on high until it shimmers. Sear the steak in two batches, 2 to 3 minutes each, until browned and at least 63 °C. Turn off the heat and rest the steak on a plate for 3 minutes.
  - Stir-fry the garlic and ginger on medium for 30 seconds, until fragrant. Stir the oyster sauce mixture, pour it in and boil for 1 minute, until thick.
  - Return the steak and broccoli and toss for 1 minute, until coated and hot. Sprinkle with the sesame seeds and serve, with rice if you like.
