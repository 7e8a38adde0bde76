name: Smashed Cucumber Salad
aliases: [Pai Huang Gua]
description: Cracked cucumbers soak up a dressing of garlic, black vinegar and chili oil, making a cold, crunchy partner for rich beef.
cuisine: chinese
servings: 4
timeMin: 25
cookware: [3 L mixing bowl, 24 cm colander, rolling pin]
applianceIds: []
tasteTags: [fresh, sour, spicy]
courseTags: [salad, side, starter]
methodTags: []
mealTimes: [lunch, dinner, snack]
ingredients:
  - { ingredientId: cucumber, quantity: 2, unit: whole, note: 'thin-skinned, unpeeled' }
  # eatenFraction excludes the salt that drains from the cucumbers.
  - { ingredientId: salt, quantity: 0.5, unit: tsp, eatenFraction: 0.4 }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: black-vinegar, quantity: 2, unit: tbsp }
  - { ingredientId: soy-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: sugar, quantity: 0.5, unit: tbsp }
  - { ingredientId: sesame-oil, quantity: 1, unit: tsp }
  - { ingredientId: chili-oil, quantity: 1, unit: tbsp }
  - { ingredientId: chili-flakes, quantity: 0.5, unit: tsp }
  - { ingredientId: red-chili, quantity: 0.5, unit: whole, note: thinly sliced }
  - { ingredientId: sesame-seeds, quantity: 2, unit: tsp, note: toasted }
  - { ingredientId: cilantro, quantity: 2, unit: tbsp, note: leaves only }
steps:
  - Hit the cucumbers firmly with a rolling pin until they split along their length. Cut them into bite-size pieces.
  - Toss them with the salt in a colander. Drain for 15 minutes, until they stop dripping. While they drain, make the dressing.
  - Stir the garlic, black vinegar, soy sauce, sugar and sesame oil in a bowl until the sugar dissolves.
  - Shake the cucumbers dry. Toss them in the dressing with the chili oil and chili flakes until coated.
  - Top with the red chili, sesame seeds and cilantro. Serve right away, while still crunchy.
