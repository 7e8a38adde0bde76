name: Beef Tagine with Apricots
aliases: [Tajine Lham bel Mechmach, Moroccan Beef Tagine]
description: Gently spiced beef is braised with honeyed apricots and served over couscous with toasted almonds.
cuisine: moroccan
servings: 6
timeMin: 195
cookware: [5 L Dutch oven, 2 L saucepan with lid]
applianceIds: [dutch-oven, saucepan]
tasteTags: [sweet, savory]
courseTags: [main]
methodTags: [braise]
mealTimes: [dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 1000, unit: g, note: cut into 5 cm chunks }
  - { ingredientId: ground-ginger, quantity: 2, unit: tsp }
  - { ingredientId: cumin, quantity: 1, unit: tsp }
  - { ingredientId: turmeric, quantity: 1, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: salt, quantity: 1.5, unit: tsp, note: divided }
  - { ingredientId: almonds, quantity: 50, unit: g, note: blanched }
  - { ingredientId: olive-oil, quantity: 2, unit: tbsp }
  - { ingredientId: onion, quantity: 2, unit: whole, note: finely chopped }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: minced }
  - { ingredientId: beef-stock, quantity: 500, unit: ml }
  - { ingredientId: dried-apricot, quantity: 180, unit: g }
  - { ingredientId: honey, quantity: 2, unit: tbsp }
  - { ingredientId: cinnamon, quantity: 1, unit: tsp }
  - { ingredientId: water, quantity: 400, unit: ml }
  - { ingredientId: couscous, quantity: 320, unit: g }
  - { ingredientId: sesame-seeds, quantity: 2, unit: tsp, note: toasted }
  - { ingredientId: cilantro, quantity: 3, unit: tbsp, note: chopped }
steps:
  - Toss the beef chuck with the ground ginger, cumin, turmeric, black pepper and two thirds of the salt until coated.
  - Toast the almonds in a dry Dutch oven on medium for 4 minutes, until golden. Tip them onto a plate.
  - Add the oil and brown the beef in two batches, 5 minutes each, keeping the heat at medium so the spices do not burn. Set it aside.
  - Cook the onions and garlic in the pot for 8 minutes, until soft and golden.
  - Return the beef, add the beef stock and bring to a simmer. Cover and cook on low for 1 hour 50 minutes, until nearly tender.
  - Stir in the dried apricots, honey and cinnamon. Simmer uncovered for 25 to 30 minutes, until the beef is soft and the sauce is syrupy. Cover and turn off the heat.
  - Bring the water and the rest of the salt to a boil in a saucepan. Stir in the couscous, cover and leave off the heat for 5 minutes, until swollen. Fluff with a fork.
  - Spoon the tagine over the couscous. Scatter with the almonds, sesame seeds and cilantro.
