name: Steak Fajitas
aliases: [Fajitas de Res, Fajitas de Arrachera]
description: Lime and cumin marinated skirt steak arrives sizzling on charred peppers and onion, ready to roll in warm tortillas.
cuisine: tex-mex
servings: 4
timeMin: 65
cookware: [30 cm cast-iron skillet, instant-read thermometer]
applianceIds: [skillet]
tasteTags: [smoky, savory]
courseTags: [main]
methodTags: [fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: skirt-steak, quantity: 600, unit: g, note: cut into lengths that fit the pan }
  - { ingredientId: lime-juice, quantity: 2, unit: tbsp }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: chili-powder, quantity: 2, unit: tsp, note: mild blend }
  - { ingredientId: smoked-paprika, quantity: 1, unit: tsp }
  - { ingredientId: cumin, quantity: 1, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: salt, quantity: 0.5, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: flour-tortilla, quantity: 8, unit: whole, note: 20 cm }
  - { ingredientId: red-bell-pepper, quantity: 1, unit: whole, note: cut into strips }
  - { ingredientId: yellow-bell-pepper, quantity: 1, unit: whole, note: cut into strips }
  - { ingredientId: green-bell-pepper, quantity: 1, unit: whole, note: cut into strips }
  - { ingredientId: onion, quantity: 1, unit: whole, note: sliced }
  - { ingredientId: flaky-salt, quantity: 0.25, unit: tsp }
  - { ingredientId: cilantro, quantity: 2, unit: tbsp, note: chopped }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Mix the lime juice, garlic, chili powder, smoked paprika, cumin, black pepper, salt and half the oil. Rub it over the skirt steak and marinate for 30 minutes.
  - Heat a dry skillet on medium-high. Warm the flour tortillas for 15 seconds a side, until soft and spotted, and wrap them in a towel.
  - Turn the heat to high and pat the steak dry. Sear it for 3 to 4 minutes a side, in batches if needed, until charred and 63 °C inside.
  - Rest the steak on a board for at least 5 minutes. Meanwhile, add the rest of the oil to the skillet.
  - Fry the red bell pepper, yellow bell pepper, green bell pepper and onion for 6 minutes, until charred at the edges but still a little crisp.
  - Slice the steak thinly across the grain and lay it on the vegetables. Sprinkle with the flaky salt and cilantro, and serve with the tortillas and lime.
