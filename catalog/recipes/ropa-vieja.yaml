name: Ropa Vieja
aliases: [Cuban Shredded Beef]
description: Flank steak is slow-cooked into long, tender shreds in a tomato sauce with sweet peppers and briny olives.
cuisine: cuban
servings: 6
timeMin: 540
cookware: [6 L slow cooker, 30 cm skillet]
applianceIds: [slow-cooker, skillet]
tasteTags: [savory]
courseTags: [main]
methodTags: [slow-cook, braise]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: flank-steak, quantity: 900, unit: g, note: cut across the grain into 8 cm pieces }
  - { ingredientId: salt, quantity: 1.25, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: olive-oil, quantity: 3, unit: tbsp, note: divided }
  - { ingredientId: onion, quantity: 2, unit: whole, note: sliced }
  - { ingredientId: garlic, quantity: 6, unit: clove, note: minced }
  - { ingredientId: cumin, quantity: 2, unit: tsp }
  - { ingredientId: oregano, quantity: 2, unit: tsp }
  - { ingredientId: paprika, quantity: 2, unit: tsp }
  - { ingredientId: tomato-paste, quantity: 2, unit: tbsp }
  # eatenFraction excludes the alcohol that evaporates.
  - { ingredientId: white-wine, quantity: 120, unit: ml, note: dry, eatenFraction: 0.5 }
  - { ingredientId: canned-tomatoes, quantity: 400, unit: g, note: diced }
  - { ingredientId: bay-leaf, quantity: 2, unit: whole, eatenFraction: 0 }
  - { ingredientId: red-bell-pepper, quantity: 1, unit: whole, note: cut into strips }
  - { ingredientId: green-bell-pepper, quantity: 1, unit: whole, note: cut into strips }
  - { ingredientId: yellow-bell-pepper, quantity: 1, unit: whole, note: cut into strips }
  - { ingredientId: green-olive, quantity: 80, unit: g, note: 'pimiento-stuffed, halved' }
  - { ingredientId: cilantro, quantity: 3, unit: tbsp, note: chopped }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Pat the flank steak dry and season it with the salt and black pepper.
  - Heat half the oil in a skillet on medium-high. Sear the steak in two batches, 6 minutes each, until well browned. Move it to the slow cooker.
  - Cook the onions on medium for 5 minutes, until soft. Stir in the garlic, cumin, oregano, paprika and tomato paste for 1 minute, until fragrant.
  - Add the white wine and boil for 2 minutes, scraping the pan, until reduced by half. Pour it all over the steak.
  - Add the canned tomatoes and bay leaves. Cover and cook on low for 8 hours, until the steak pulls apart easily.
  - Heat the rest of the oil in a clean skillet on medium. Fry the red bell pepper, green bell pepper and yellow bell pepper for 10 minutes, until soft.
  - Remove the bay leaves and pull the steak into long shreds. Stir in the fried vegetables and green olives and rest, covered, for 5 minutes, until hot through.
  - Scatter with the cilantro and serve with the lime. White rice and black beans are the classic sides.
