name: Kefta Tagine with Eggs
aliases: [Kefta Mkaouara, Moroccan Meatball Tagine]
description: Little cumin-scented meatballs simmer in a thick tomato sauce, with eggs poached in the gaps.
cuisine: moroccan
servings: 4
timeMin: 55
cookware: [deep 30 cm skillet with lid, box grater, instant-read thermometer]
applianceIds: [skillet]
tasteTags: [savory]
courseTags: [main]
methodTags: [braise]
mealTimes: [breakfast, lunch, dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 500, unit: g }
  - { ingredientId: olive-oil, quantity: 2, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: 'grated, divided' }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: canned-tomatoes, quantity: 800, unit: g, note: crushed }
  - { ingredientId: paprika, quantity: 3, unit: tsp, note: divided }
  - { ingredientId: cumin, quantity: 3, unit: tsp, note: divided }
  - { ingredientId: salt, quantity: 1, unit: tsp, note: divided }
  - { ingredientId: cinnamon, quantity: 0.25, unit: tsp }
  - { ingredientId: parsley, quantity: 4, unit: tbsp, note: 'finely chopped, divided' }
  - { ingredientId: cilantro, quantity: 4, unit: tbsp, note: 'finely chopped, divided' }
  - { ingredientId: egg, quantity: 4, unit: whole }
steps:
  - Heat the oil in a deep skillet on medium. Cook the garlic and half the onion for 3 minutes, until soft.
  - Add the canned tomatoes and half each of the paprika, cumin and salt. Simmer for 15 minutes, until thickened. While it simmers, make the meatballs.
  - Put the lean ground beef in a bowl with the cinnamon and the rest of the onion, paprika, cumin and salt. Add three quarters each of the parsley and cilantro, and knead until even.
  - With damp hands, roll the mixture into 2.5 cm balls.
  - Settle the meatballs in the sauce. Cover and simmer on medium-low for 10 to 12 minutes, turning once, until firm and 71 °C inside.
  - Make a hollow for each of the eggs and crack them in. Cover and cook for 5 to 7 minutes, until the whites are set and the yolks thicken.
  - Scatter with the rest of the parsley and cilantro. Serve from the pan, with bread for scooping if you like.
