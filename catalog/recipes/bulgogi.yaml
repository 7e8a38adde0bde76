name: Bulgogi
aliases: [So Bulgogi, Korean Barbecue Beef, Korean BBQ]
description: Paper-thin ribeye, marinated with pear, soy and sesame, is seared until it caramelizes and eaten in lettuce wraps.
cuisine: korean
servings: 4
timeMin: 120
cookware: [30 cm cast-iron skillet, box grater]
applianceIds: [skillet]
tasteTags: [sweet, savory, salty]
courseTags: [main]
methodTags: [stir-fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: ribeye-steak, quantity: 600, unit: g }
  - { ingredientId: asian-pear, quantity: 0.5, unit: whole, note: peeled and grated }
  - { ingredientId: soy-sauce, quantity: 4, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 2, unit: tbsp }
  - { ingredientId: sesame-oil, quantity: 3, unit: tsp }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: minced }
  - { ingredientId: ginger, quantity: 0.5, unit: tbsp, note: grated }
  - { ingredientId: black-pepper, quantity: 0.25, unit: tsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: thinly sliced }
  - { ingredientId: scallion, quantity: 4, unit: whole, note: 'sliced, divided' }
  - { ingredientId: vegetable-oil, quantity: 1.5, unit: tbsp, note: divided }
  - { ingredientId: sesame-seeds, quantity: 2, unit: tsp, note: toasted }
  - { ingredientId: lettuce, quantity: 16, unit: leaf }
  - { ingredientId: kimchi, quantity: 120, unit: g }
steps:
  - Freeze the ribeye steak for 30 minutes, until firm. Slice it across the grain as thinly as you can.
  - Stir the Asian pear, soy sauce, brown sugar, sesame oil, garlic, ginger and black pepper in a large bowl until the sugar dissolves.
  - Mix in the steak, the onion and half the scallions. Cover and refrigerate for 1 hour, or overnight.
  - Heat a skillet on high for 3 minutes, until it just smokes, and coat it with a third of the vegetable oil.
  - Lift a third of the steak and onion out of the marinade and spread it in the skillet. Cook for 3 to 4 minutes, turning once, until charred at the edges and at least 63 °C.
  - Cook two more batches in the rest of the vegetable oil, wiping the skillet before each. Rest the meat for 3 minutes.
  - Top with the sesame seeds and the rest of the scallions. Wrap bites in the lettuce and eat with the kimchi.
