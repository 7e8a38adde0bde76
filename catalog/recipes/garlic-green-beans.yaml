name: Garlic Green Beans
aliases: [Haricots Verts Amandine, Green Beans Almondine]
description: Green beans blister in the air fryer while garlic and almonds toast in lemony butter to pour over them.
cuisine: french
servings: 4
timeMin: 25
cookware: [5 L air fryer, 20 cm skillet]
applianceIds: [air-fryer, skillet]
tasteTags: [fresh, savory]
courseTags: [side]
methodTags: [roast]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: green-beans, quantity: 450, unit: g, note: trimmed and dried }
  - { ingredientId: olive-oil, quantity: 1, unit: tbsp }
  - { ingredientId: black-pepper, quantity: 0.25, unit: tsp }
  - { ingredientId: butter, quantity: 2, unit: tbsp }
  - { ingredientId: sliced-almonds, quantity: 30, unit: g }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: chopped }
  - { ingredientId: lemon, quantity: 1, unit: whole }
  - { ingredientId: flaky-salt, quantity: 0.5, unit: tsp }
steps:
  - Heat the air fryer to 190 °C for 3 minutes. Toss the green beans with the oil and black pepper until glossy.
  - Air-fry for 8 to 10 minutes, shaking the basket halfway, until blistered and just tender. While they cook, make the topping.
  - Melt the butter in a small skillet on medium. Stir in the sliced almonds for 2 to 3 minutes, until pale gold.
  - Add the garlic and stir for 1 minute, until fragrant but not brown. Take the skillet off the heat.
  - Grate in the zest of the lemon, then cut the fruit into wedges.
  - Pour the butter over the beans and toss. Sprinkle with the flaky salt and serve with the wedges.
