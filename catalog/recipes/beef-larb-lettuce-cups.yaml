name: Beef Larb Lettuce Cups
aliases: [Laap Sin Ngua, Laab, Larb Neua]
description: Warm ground beef, bright with lime, mint and toasted rice, is scooped into cold lettuce leaves.
cuisine: lao
servings: 4
timeMin: 25
cookware: [30 cm skillet, mortar and pestle]
applianceIds: [skillet]
tasteTags: [spicy, sour, fresh]
courseTags: [starter, salad]
methodTags: [stir-fry]
mealTimes: [lunch, dinner, snack]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 450, unit: g }
  - { ingredientId: sticky-rice, quantity: 2, unit: tbsp, note: uncooked }
  - { ingredientId: water, quantity: 45, unit: ml }
  - { ingredientId: lime-juice, quantity: 4, unit: tbsp }
  - { ingredientId: fish-sauce, quantity: 2, unit: tbsp }
  - { ingredientId: chili-flakes, quantity: 1, unit: tsp }
  - { ingredientId: red-onion, quantity: 0.5, unit: whole, note: thinly sliced }
  - { ingredientId: scallion, quantity: 3, unit: whole, note: thinly sliced }
  - { ingredientId: mint, quantity: 0.5, unit: cup, note: leaves only }
  - { ingredientId: cilantro, quantity: 4, unit: tbsp, note: chopped }
  - { ingredientId: lettuce, quantity: 12, unit: leaf, note: chilled }
  - { ingredientId: red-chili, quantity: 1, unit: whole, note: thinly sliced }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Toast the sticky rice in a dry skillet on medium for 5 to 7 minutes, shaking often, until deep golden. Pound it to a coarse powder.
  - Put the lean ground beef and water in the skillet on medium-high. Stir for 5 to 6 minutes, breaking it up finely, until it reads 71 °C and is still juicy.
  - Off the heat, stir in the lime juice, fish sauce and chili flakes. Cool for 3 minutes, until warm rather than hot.
  - Fold in the red onion, scallions, mint, cilantro and toasted rice until evenly mixed.
  - Spoon into the lettuce leaves and top with the red chili. Serve right away with the lime.
