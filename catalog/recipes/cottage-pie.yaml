name: Cottage Pie
aliases: [Beef Shepherd's Pie]
description: Ground beef, carrots and peas in a rich gravy bake under ridges of golden mashed potato.
cuisine: british
servings: 6
timeMin: 110
cookware: [33 × 23 cm baking dish, deep 30 cm skillet, 4 L saucepan, potato masher]
applianceIds: [oven, baking-dish, skillet, saucepan]
tasteTags: [savory]
courseTags: [main]
methodTags: [bake]
mealTimes: [dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 750, unit: g }
  - { ingredientId: vegetable-oil, quantity: 1, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: diced }
  - { ingredientId: carrot, quantity: 3, unit: whole, note: diced }
  - { ingredientId: tomato-paste, quantity: 2, unit: tbsp }
  - { ingredientId: flour, quantity: 25, unit: g }
  - { ingredientId: beef-stock, quantity: 500, unit: ml }
  - { ingredientId: worcestershire-sauce, quantity: 2, unit: tbsp }
  - { ingredientId: thyme, quantity: 4, unit: sprig, note: leaves only }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: salt, quantity: 1.5, unit: tsp, note: divided }
  - { ingredientId: potato, quantity: 1200, unit: g, note: peeled and quartered }
  - { ingredientId: butter, quantity: 4, unit: tbsp }
  - { ingredientId: milk, quantity: 120, unit: ml, note: warm }
  - { ingredientId: peas, quantity: 150, unit: g, note: frozen }
  - { ingredientId: parsley, quantity: 1, unit: tbsp, note: chopped }
steps:
  - Heat the oil in a deep skillet on medium-high. Cook the lean ground beef for 8 minutes, breaking it up, until browned and 71 °C.
  - Add the onion and carrots and cook on medium for 6 minutes, until softening. Stir in the tomato paste and flour for 1 minute, until absorbed.
  - Add the beef stock, Worcestershire sauce, thyme, black pepper and a third of the salt. Simmer on low for 30 minutes, until the gravy is thick. While it simmers, start the topping.
  - Heat the oven to 200 °C. Cover the potatoes with cold water in a saucepan, bring to a boil and simmer for 18 to 20 minutes, until soft.
  - Drain the potatoes well. Mash them with the butter, milk and the rest of the salt until smooth.
  - Stir the peas into the beef and spread it in a baking dish. Spoon the potatoes on top, edges first, and rake ridges with a fork.
  - Bake for 30 to 35 minutes, until the ridges are golden and the gravy bubbles at the sides.
  - Rest for 10 minutes, until settled, then scatter with the parsley.
