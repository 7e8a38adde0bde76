name: Steak Tagliata
aliases: [Tagliata di Manzo]
description: Tuscan-style sliced steak rests on peppery arugula with sweet tomatoes, lemon and shavings of Parmesan.
cuisine: italian
servings: 4
timeMin: 30
cookware: [30 cm cast-iron skillet, instant-read thermometer, vegetable peeler]
applianceIds: [skillet]
tasteTags: [fresh, savory]
courseTags: [salad, main]
methodTags: [fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: strip-steak, quantity: 600, unit: g, note: cut 2.5 cm thick }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: flaky-salt, quantity: 1, unit: tsp, note: divided }
  - { ingredientId: olive-oil, quantity: 3, unit: tbsp, note: divided }
  - { ingredientId: lemon, quantity: 1, unit: whole }
  - { ingredientId: arugula, quantity: 120, unit: g }
  - { ingredientId: cherry-tomato, quantity: 250, unit: g, note: halved }
  - { ingredientId: parmesan, quantity: 50, unit: g, note: shaved }
steps:
  - Pat the strip steak dry. Rub it with the black pepper, half the flaky salt and a third of the olive oil.
  - Heat a skillet on medium-high for 3 minutes, until very hot. Sear the steak for 4 minutes, until deeply browned underneath.
  - Turn and cook for 4 to 5 minutes, until the center reads 63 °C. For medium-rare, stop sooner at 54 °C, which is below the USDA minimum.
  - Rest the steak for 5 minutes. Meanwhile, squeeze half the lemon into the rest of the oil and whisk until cloudy. Cut the rest of the lemon into wedges.
  - Toss the arugula and cherry tomatoes in the dressing and spread them on a platter.
  - Slice the steak on a slant and lay it on top with its juices. Finish with the Parmesan, the rest of the flaky salt and the lemon wedges.
