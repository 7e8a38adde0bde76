name: Corned Beef Hash
aliases: [Hash and Eggs]
description: Potatoes and salty corned beef are pressed into a hot skillet until crusty, with eggs cooked right on top.
cuisine: american
servings: 4
timeMin: 45
cookware: [30 cm cast-iron skillet with lid, 3 L saucepan]
applianceIds: [skillet, saucepan]
tasteTags: [salty, savory]
courseTags: [main]
methodTags: [fry]
mealTimes: [breakfast, lunch]
ingredients:
  - { ingredientId: corned-beef, quantity: 350, unit: g, note: 'cooked, diced' }
  - { ingredientId: potato, quantity: 600, unit: g, note: peeled and cut into 1.5 cm cubes }
  - { ingredientId: butter, quantity: 3, unit: tbsp, note: divided }
  - { ingredientId: onion, quantity: 1, unit: whole, note: diced }
  - { ingredientId: green-bell-pepper, quantity: 1, unit: whole, note: diced }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: egg, quantity: 4, unit: whole }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
steps:
  - Cover the potatoes with water in a saucepan and bring to a boil. Simmer for 5 minutes, until barely tender. Drain and let them steam dry.
  - Melt half the butter in a skillet on medium. Cook the onion and green bell pepper for 5 minutes, until soft.
  - Stir in the rest of the butter, the potatoes, corned beef and black pepper. Press flat and cook on medium-high for 6 minutes, until a brown crust forms.
  - Turn the hash in sections and press it down again. Cook for 5 minutes, until crisp underneath.
  - Make a hollow for each of the eggs and crack them in. Cover and cook on medium-low for 5 to 7 minutes, until the whites are set and the yolks thicken.
  - Scatter with the parsley and serve straight from the skillet.
