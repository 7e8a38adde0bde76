name: Beef Satay
aliases: [Sate Sapi, Sate Daging, Satay Skewers]
description: Skewers of lemongrass-marinated sirloin caramelize on the grill and come with a warm coconut and peanut dip.
cuisine: indonesian
servings: 6
timeMin: 105
cookware:
  [57 cm charcoal or gas grill, 20 cm bamboo skewers, 1 L saucepan, small food processor, instant-read thermometer]
applianceIds: [grill, saucepan]
tasteTags: [sweet, savory, smoky]
courseTags: [starter]
methodTags: [grill]
mealTimes: [snack, dinner]
ingredients:
  - { ingredientId: sirloin-steak, quantity: 600, unit: g, note: cut into 2 cm cubes }
  - { ingredientId: lemongrass, quantity: 2, unit: stalk, note: 'tender core only, sliced' }
  - { ingredientId: shallot, quantity: 2, unit: whole, note: chopped }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: peeled }
  - { ingredientId: ground-coriander, quantity: 2, unit: tsp }
  - { ingredientId: turmeric, quantity: 1, unit: tsp }
  - { ingredientId: salt, quantity: 0.75, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 3, unit: tbsp, note: divided }
  - { ingredientId: coconut-milk, quantity: 160, unit: ml }
  - { ingredientId: peanut-butter, quantity: 5, unit: tbsp }
  - { ingredientId: soy-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: tamarind-paste, quantity: 1, unit: tbsp }
  - { ingredientId: water, quantity: 60, unit: ml }
  - { ingredientId: peanuts, quantity: 2, unit: tbsp, note: roasted and crushed }
  - { ingredientId: red-chili, quantity: 1, unit: whole, note: thinly sliced }
  - { ingredientId: cilantro, quantity: 1, unit: tbsp, note: chopped }
  - { ingredientId: cucumber, quantity: 1, unit: whole, note: sliced }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Grind the lemongrass, shallots, garlic, ground coriander, turmeric, salt, oil and two thirds of the brown sugar in a food processor for 1 minute, until smooth.
  - Rub this all over the sirloin steak and refrigerate for 1 hour. Soak the bamboo skewers at the same time.
  - Whisk the coconut milk, peanut butter, soy sauce, tamarind paste, water and the rest of the sugar in a saucepan. Simmer on low for 4 minutes, until the dip coats a spoon. Cover it and turn off the heat.
  - Heat the grill to high, about 15 minutes. Meanwhile, thread the steak snugly onto the top half of each skewer.
  - Grill for 6 to 8 minutes, turning often, until charred at the edges and 63 °C inside. Rest for 3 minutes.
  - Gently rewarm the dip and top it with the peanuts. Scatter the red chili and cilantro over the skewers and serve with the cucumber and lime.
