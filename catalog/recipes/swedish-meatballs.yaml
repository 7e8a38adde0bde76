name: Swedish Meatballs
aliases: [Köttbullar]
description: Allspice-scented meatballs in cream gravy come with mashed potatoes, lingonberries and quick-pickled cucumber.
cuisine: swedish
servings: 6
timeMin: 80
cookware: [30 cm skillet, 4 L saucepan, potato masher, instant-read thermometer]
applianceIds: [skillet, saucepan]
tasteTags: [savory]
courseTags: [main]
methodTags: [fry, boil]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 700, unit: g }
  - { ingredientId: cucumber, quantity: 1, unit: whole, note: thinly sliced }
  # eatenFraction excludes the drained brine, here and in the next row.
  - { ingredientId: white-vinegar, quantity: 4, unit: tbsp, eatenFraction: 0.3 }
  - { ingredientId: sugar, quantity: 2, unit: tbsp, eatenFraction: 0.3 }
  - { ingredientId: dill, quantity: 2, unit: tbsp, note: chopped }
  - { ingredientId: breadcrumbs, quantity: 60, unit: g }
  - { ingredientId: milk, quantity: 300, unit: ml, note: divided }
  - { ingredientId: onion, quantity: 1, unit: whole, note: grated }
  - { ingredientId: egg, quantity: 1, unit: whole }
  - { ingredientId: allspice, quantity: 0.5, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: salt, quantity: 2, unit: tsp, note: divided }
  - { ingredientId: potato, quantity: 1100, unit: g, note: peeled and quartered }
  - { ingredientId: butter, quantity: 6, unit: tbsp, note: divided }
  - { ingredientId: flour, quantity: 25, unit: g }
  - { ingredientId: beef-stock, quantity: 450, unit: ml }
  - { ingredientId: heavy-cream, quantity: 150, unit: ml }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
  - { ingredientId: lingonberry-jam, quantity: 6, unit: tbsp }
steps:
  - Toss the cucumber with the white vinegar, sugar and dill. Leave it to pickle while you cook.
  - Soak the breadcrumbs in half the milk for 5 minutes, until soft.
  - Add the lean ground beef, onion, egg, allspice, black pepper and half the salt. Mix for 1 minute, until sticky. With wet hands, roll into 3 cm balls.
  - Cover the potatoes with cold water in a saucepan and bring to a boil. Simmer for 18 to 20 minutes, until soft right through. While they simmer, start frying.
  - Melt a third of the butter in a skillet on medium. Fry the meatballs in two batches, 10 minutes each, until browned all over and 71 °C inside. Lift them out and turn off the heat.
  - Drain the potatoes. Mash them with the rest of the milk, butter and salt until smooth, and cover to keep warm.
  - Stir the flour into the fat in the skillet on medium for 1 minute. Whisk in the beef stock and heavy cream and simmer for 5 minutes, until it coats a spoon.
  - Return the meatballs and simmer for 3 minutes, until hot. Scatter with the parsley and serve with the potatoes, drained cucumber and lingonberry jam.
