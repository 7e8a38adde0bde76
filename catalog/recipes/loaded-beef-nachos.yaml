name: Loaded Beef Nachos
aliases: [Nachos con Carne]
description: Two layers of chips, spiced beef and melted cheddar are piled with fresh tomato, jalapeño and quick guacamole.
cuisine: tex-mex
servings: 6
timeMin: 35
cookware: [46 × 33 cm sheet pan, 30 cm skillet]
applianceIds: [oven, skillet]
tasteTags: [salty, spicy, savory]
courseTags: [starter]
methodTags: [bake]
mealTimes: [snack, dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 400, unit: g }
  - { ingredientId: chili-powder, quantity: 3, unit: tsp, note: mild blend }
  - { ingredientId: cumin, quantity: 1, unit: tsp }
  - { ingredientId: garlic, quantity: 2, unit: clove, note: minced }
  - { ingredientId: salt, quantity: 0.5, unit: tsp, note: divided }
  - { ingredientId: water, quantity: 80, unit: ml }
  - { ingredientId: tortilla-chips, quantity: 280, unit: g }
  - { ingredientId: cheddar, quantity: 220, unit: g, note: 'shredded, divided' }
  - { ingredientId: avocado, quantity: 2, unit: whole, note: ripe }
  - { ingredientId: lime-juice, quantity: 2, unit: tbsp }
  - { ingredientId: tomato, quantity: 2, unit: whole, note: seeded and diced }
  - { ingredientId: red-onion, quantity: 0.5, unit: whole, note: finely diced }
  - { ingredientId: jalapeno, quantity: 2, unit: whole, note: thinly sliced }
  - { ingredientId: cilantro, quantity: 3, unit: tbsp, note: chopped }
  - { ingredientId: sour-cream, quantity: 120, unit: g }
steps:
  - Heat the oven to 200 °C and line a sheet pan with parchment.
  - Cook the lean ground beef in a skillet on medium-high for 6 minutes, breaking it up, until browned and 71 °C.
  - Stir in the chili powder, cumin, garlic, water and half the salt. Simmer for 3 minutes, until almost dry.
  - Spread half the tortilla chips on the pan and top with half the beef and half the cheddar. Make a second layer with the rest of the tortilla chips, beef and cheddar.
  - Bake for 6 to 8 minutes, until the cheddar has melted and the edges are toasted. While they bake, make the guacamole.
  - Mash the avocados with the lime juice and the rest of the salt, leaving some chunks.
  - Scatter the nachos with the tomatoes, red onion, jalapeños and cilantro. Spoon on the guacamole and sour cream and serve at once.
