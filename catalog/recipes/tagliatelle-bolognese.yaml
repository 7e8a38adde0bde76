name: Tagliatelle Bolognese
aliases: [Tagliatelle al Ragù, Ragù alla Bolognese, Spaghetti Bolognese, Spag Bol]
description: Bologna's meat sauce simmers for hours with milk, wine and a little tomato, then clings to ribbons of egg pasta.
cuisine: italian
servings: 6
timeMin: 190
cookware: [5 L Dutch oven, 6 L stockpot]
applianceIds: [dutch-oven, stockpot]
tasteTags: [savory]
courseTags: [main]
methodTags: [braise, boil]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: ground-beef, quantity: 600, unit: g }
  - { ingredientId: butter, quantity: 2, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: finely diced }
  - { ingredientId: carrot, quantity: 2, unit: whole, note: finely diced }
  - { ingredientId: celery, quantity: 2, unit: stalk, note: finely diced }
  - { ingredientId: salt, quantity: 1, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  # eatenFraction excludes the alcohol that evaporates.
  - { ingredientId: white-wine, quantity: 180, unit: ml, note: dry, eatenFraction: 0.5 }
  - { ingredientId: milk, quantity: 240, unit: ml }
  - { ingredientId: nutmeg, quantity: 0.25, unit: tsp }
  - { ingredientId: tomato-paste, quantity: 2, unit: tbsp }
  - { ingredientId: canned-tomatoes, quantity: 400, unit: g, note: crushed }
  - { ingredientId: beef-stock, quantity: 300, unit: ml }
  - { ingredientId: tagliatelle, quantity: 500, unit: g, note: dried }
  - { ingredientId: parmesan, quantity: 60, unit: g, note: grated }
  - { ingredientId: parsley, quantity: 1, unit: tbsp, note: chopped }
steps:
  - Melt the butter in a Dutch oven on medium. Cook the onion, carrots and celery for 10 minutes, until soft but not brown.
  - Add the ground beef, salt and black pepper. Cook for 10 minutes, breaking it up finely, until it sizzles and reads 71 °C.
  - Pour in the white wine and simmer for 5 minutes, until the pot is nearly dry.
  - Add the milk and nutmeg and simmer for 10 minutes, until absorbed.
  - Stir in the tomato paste, canned tomatoes and beef stock. Cook on very low with the lid ajar for 2 hours, stirring now and then, until thick and glossy.
  - Leave the sauce on very low and bring a stockpot of lightly salted water to a boil. Cook the tagliatelle for 5 to 7 minutes, until just firm to the bite. Save a mug of the water and drain.
  - Toss the tagliatelle in the sauce for 1 minute, loosening it with the saved water, until every ribbon is coated. Top with the Parmesan and parsley.
