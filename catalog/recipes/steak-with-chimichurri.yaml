name: Steak with Chimichurri
aliases: [Bife con Chimichurri]
description: Thick strip steaks are charred on the grill, sliced and spooned with a sharp, garlicky parsley sauce.
cuisine: argentine
servings: 4
timeMin: 50
cookware: [57 cm charcoal or gas grill, instant-read thermometer]
applianceIds: [grill]
tasteTags: [savory, smoky, fresh]
courseTags: [main]
methodTags: [grill]
mealTimes: [dinner]
ingredients:
  - { ingredientId: strip-steak, quantity: 800, unit: g, note: cut 3 cm thick }
  - { ingredientId: salt, quantity: 0.75, unit: tsp, note: divided }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: oregano, quantity: 2, unit: tsp }
  - { ingredientId: chili-flakes, quantity: 0.5, unit: tsp }
  - { ingredientId: red-wine-vinegar, quantity: 2, unit: tbsp }
  - { ingredientId: parsley, quantity: 10, unit: tbsp, note: finely chopped }
  - { ingredientId: olive-oil, quantity: 5, unit: tbsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: flaky-salt, quantity: 0.25, unit: tsp }
steps:
  - Pat the strip steak dry and season it with two thirds of the salt. Let it stand for 20 minutes while you heat the grill to high.
  - Stir the garlic, oregano, chili flakes, red wine vinegar and the rest of the salt in a bowl. Leave for 5 minutes to soften.
  - Stir in the parsley and olive oil. The chimichurri should be loose enough to drip from a spoon.
  - Dry the steak again and season with the black pepper. Grill for 5 minutes without moving it, until well browned underneath.
  - Turn and grill for 5 to 7 minutes, until the center reads 63 °C. For medium-rare, stop sooner at 54 °C, which is below the USDA minimum.
  - Rest the steak for 5 minutes, then slice it across the grain. Sprinkle with the flaky salt and spoon the chimichurri over the top.
