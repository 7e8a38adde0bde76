name: Thai Basil Beef
aliases: [Pad Kra Pao Neua, Pad Krapow]
description: Ground beef is stir-fried with pounded garlic, chilies and a heap of basil, then served on rice under a crisp fried egg.
cuisine: thai
servings: 4
timeMin: 30
cookware: [35 cm wok, 2 L saucepan with lid, mortar and pestle]
applianceIds: [wok, saucepan]
tasteTags: [spicy, salty, savory]
courseTags: [main]
methodTags: [stir-fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 500, unit: g }
  - { ingredientId: jasmine-rice, quantity: 300, unit: g, note: rinsed }
  - { ingredientId: water, quantity: 450, unit: ml }
  - { ingredientId: red-chili, quantity: 4, unit: whole, note: sliced }
  - { ingredientId: fish-sauce, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: garlic, quantity: 6, unit: clove, note: peeled }
  - { ingredientId: vegetable-oil, quantity: 3, unit: tbsp }
  - { ingredientId: egg, quantity: 4, unit: whole }
  - { ingredientId: oyster-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: soy-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 0.5, unit: tbsp }
  - { ingredientId: thai-basil, quantity: 2, unit: cup, note: 'leaves only, or the traditional holy basil' }
  - { ingredientId: black-pepper, quantity: 0.25, unit: tsp }
  - { ingredientId: cucumber, quantity: 0.5, unit: whole, note: sliced }
steps:
  - Bring the rice and water to a boil in a saucepan. Cover and cook on low for 15 minutes, until tender, then keep it covered off the heat. While it cooks, start the stir-fry.
  - Put a quarter of the red chilies in a small dish with half the fish sauce, for the table. Pound the rest of the red chilies roughly with the garlic.
  - Heat the oil in a wok on medium-high. Fry the eggs in batches, 2 to 3 minutes each, until the edges are crisp, the whites are set and the yolks thicken. Lift them out.
  - Turn the heat to high. Stir-fry the pounded mixture for 30 seconds, until fragrant.
  - Add the lean ground beef and stir-fry for 5 minutes, breaking it up, until browned and 71 °C.
  - Add the oyster sauce, soy sauce, brown sugar and the rest of the fish sauce. Toss for 1 minute, until absorbed. Off the heat, fold in the Thai basil until it wilts.
  - Serve over the rice, topped with the eggs and black pepper, with the cucumber and the dish of fish sauce alongside.
