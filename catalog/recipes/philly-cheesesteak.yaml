name: Philly Cheesesteak
aliases: [Philadelphia Cheese Steak, Steak Sandwich]
description: Shaved ribeye, sweet fried onions and green pepper are bound with melted provolone in a soft roll.
cuisine: american
servings: 4
timeMin: 65
cookware: [30 cm cast-iron skillet with lid, wide metal spatula]
applianceIds: [skillet]
tasteTags: [savory, salty]
courseTags: [main]
methodTags: [fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: ribeye-steak, quantity: 560, unit: g }
  - { ingredientId: hoagie-roll, quantity: 4, unit: whole, note: split but still hinged }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: onion, quantity: 2, unit: whole, note: thinly sliced }
  - { ingredientId: green-bell-pepper, quantity: 1, unit: whole, note: cut into strips }
  - { ingredientId: salt, quantity: 0.5, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: provolone, quantity: 8, unit: slice }
steps:
  - Freeze the ribeye steak for 30 minutes, until firm. Shave it across the grain as thinly as you can.
  - Warm the hoagie rolls cut side down in a dry skillet on medium for 1 minute, until lightly toasted. Set them aside.
  - Add half the oil, the onions and green bell pepper. Fry for 10 minutes, until soft and golden, then tip them onto a plate.
  - Heat the rest of the oil on high. Season the steak with the salt and black pepper. Fry it in two batches, 3 minutes each, pulling it apart, until browned and at least 63 °C.
  - Mix all the steak and vegetables in the skillet and push them into a mound for each sandwich. Lay the provolone on top.
  - Cover, turn off the heat and rest for 3 minutes, until melted. Scoop each mound into a roll and serve hot.
