name: Beef Potstickers
aliases: [Niurou Guotie, Pan-Fried Beef Dumplings, Gyoza]
description: Juicy ginger and beef dumplings are fried and steamed in one pan, so the bottoms crackle while the tops stay tender.
cuisine: chinese
servings: 6
timeMin: 75
cookware: [30 cm nonstick skillet with lid, instant-read thermometer]
applianceIds: [skillet]
tasteTags: [savory, salty]
courseTags: [starter]
methodTags: [fry, steam]
mealTimes: [lunch, dinner, snack]
ingredients:
  - { ingredientId: ground-beef, quantity: 350, unit: g }
  - { ingredientId: napa-cabbage, quantity: 200, unit: g, note: finely chopped }
  # eatenFraction excludes the salt that drains from the cabbage.
  - { ingredientId: salt, quantity: 0.5, unit: tsp, eatenFraction: 0.5 }
  - { ingredientId: ginger, quantity: 1, unit: tbsp, note: grated }
  - { ingredientId: garlic, quantity: 2, unit: clove, note: minced }
  - { ingredientId: sesame-oil, quantity: 2, unit: tsp }
  - { ingredientId: soy-sauce, quantity: 4, unit: tbsp, note: divided }
  - { ingredientId: scallion, quantity: 4, unit: whole, note: 'thinly sliced, divided' }
  - { ingredientId: dumpling-wrapper, quantity: 36, unit: whole, note: round }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: water, quantity: 240, unit: ml, note: divided }
  - { ingredientId: black-vinegar, quantity: 2, unit: tbsp }
  - { ingredientId: chili-oil, quantity: 1, unit: tbsp, note: with its flakes }
  - { ingredientId: sesame-seeds, quantity: 1, unit: tsp, note: toasted }
steps:
  - Toss the napa cabbage with the salt and leave for 10 minutes, until limp. Wring it dry in a clean towel.
  - Add the ground beef, ginger, garlic, sesame oil, half the soy sauce and three quarters of the scallions. Stir in one direction for 2 minutes, until sticky.
  - Put a small mound of filling on each dumpling wrapper. Wet the rim, fold it over and pleat it shut, keeping the others under a damp towel.
  - For the dip, mix the black vinegar, chili oil and sesame seeds with the rest of the soy sauce and scallions.
  - Heat half the vegetable oil in a skillet on medium-high. Stand half the potstickers in it and fry for 2 minutes, until golden underneath.
  - Pour in half the water, using the lid as a shield. Cover and steam on medium for 6 minutes, until the filling reads 71 °C.
  - Uncover and cook for 2 minutes, until the pan is dry and the bottoms are crisp. Serve these hot, with the dip.
  - Wipe the skillet and cook the second batch the same way, with the rest of the vegetable oil and water.
