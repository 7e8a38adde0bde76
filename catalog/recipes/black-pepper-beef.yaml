name: Black Pepper Beef
aliases: [Heijiao Niuliu, Pepper Steak Stir-Fry]
description: Cantonese-style cubes of steak, onion and crunchy peppers get their tingling heat from freshly cracked peppercorns.
cuisine: chinese
servings: 4
timeMin: 35
cookware: [35 cm wok, mortar and pestle, instant-read thermometer]
applianceIds: [wok]
tasteTags: [spicy, savory]
courseTags: [main]
methodTags: [stir-fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: sirloin-steak, quantity: 500, unit: g, note: cut into 2 cm cubes }
  - { ingredientId: shaoxing-wine, quantity: 1, unit: tbsp }
  - { ingredientId: soy-sauce, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: cornstarch, quantity: 1, unit: tbsp, note: divided }
  - { ingredientId: black-peppercorns, quantity: 3, unit: tsp }
  - { ingredientId: oyster-sauce, quantity: 2, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 0.5, unit: tbsp }
  - { ingredientId: water, quantity: 80, unit: ml }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: onion, quantity: 1, unit: whole, note: cut into 2 cm squares }
  - { ingredientId: red-bell-pepper, quantity: 1, unit: whole, note: cut into 2 cm squares }
  - { ingredientId: green-bell-pepper, quantity: 1, unit: whole, note: cut into 2 cm squares }
  - { ingredientId: yellow-bell-pepper, quantity: 0.5, unit: whole, note: cut into 2 cm squares }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: minced }
  - { ingredientId: scallion, quantity: 2, unit: whole, note: sliced }
steps:
  - Mix the sirloin steak with the Shaoxing wine, half the soy sauce and half the cornstarch. Marinate for 15 minutes while you make the sauce.
  - Coarsely crush the black peppercorns. Stir them with the oyster sauce, brown sugar, water and the rest of the soy sauce and cornstarch.
  - Heat half the oil in a wok on high. Sear the steak in two batches, 3 minutes each, until browned and 63 °C inside. Turn off the heat and rest the steak on a plate for 3 minutes.
  - Add the rest of the oil, the onion, red bell pepper, green bell pepper and yellow bell pepper. Stir-fry on high for 3 minutes, until blistered but crisp.
  - Add the garlic and stir for 30 seconds, until fragrant. Stir the peppercorn mixture and pour it in.
  - Return the steak and toss for 1 minute, until thickly glazed. Top with the scallions and serve, with rice if you like.
