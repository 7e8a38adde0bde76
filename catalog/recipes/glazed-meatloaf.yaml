name: Glazed Meatloaf
aliases: [Meat Loaf]
description: A tender, free-form loaf flecked with carrot and herbs gets two coats of tangy ketchup glaze.
cuisine: american
servings: 6
timeMin: 110
cookware: [33 × 23 cm baking dish, 25 cm skillet, instant-read thermometer]
applianceIds: [oven, baking-dish, skillet]
tasteTags: [savory, sweet]
courseTags: [main]
methodTags: [bake]
mealTimes: [dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 900, unit: g }
  - { ingredientId: butter, quantity: 1, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: finely chopped }
  - { ingredientId: carrot, quantity: 1, unit: whole, note: finely diced }
  - { ingredientId: garlic, quantity: 2, unit: clove, note: minced }
  - { ingredientId: breadcrumbs, quantity: 80, unit: g }
  - { ingredientId: milk, quantity: 160, unit: ml }
  - { ingredientId: egg, quantity: 2, unit: whole }
  - { ingredientId: worcestershire-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: thyme, quantity: 3, unit: sprig, note: leaves only }
  - { ingredientId: salt, quantity: 1, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: parsley, quantity: 4, unit: tbsp, note: 'chopped, divided' }
  - { ingredientId: ketchup, quantity: 8, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 2, unit: tbsp }
  - { ingredientId: cider-vinegar, quantity: 1, unit: tbsp }
steps:
  - Heat the oven to 180 °C. Melt the butter in a skillet on medium and cook the onion, carrot and garlic for 7 minutes, until soft. Let them cool a little.
  - Stir the breadcrumbs, milk and eggs in a large bowl. Leave for 5 minutes, until thick.
  - Add the lean ground beef, cooked vegetables, Worcestershire sauce, thyme, salt, black pepper and three quarters of the parsley. Mix by hand just until even.
  - Shape into a loaf about 12 cm wide and 6 cm high in a baking dish lined with parchment.
  - Stir the ketchup, brown sugar and cider vinegar and brush half over the loaf. Bake for 40 minutes, until the glaze looks dry.
  - Brush on the rest. Bake for 20 to 25 minutes, until sticky on top and the center reads 71 °C.
  - Rest for 10 minutes, so it slices cleanly. Scatter with the rest of the parsley and serve, with peas if you like.
