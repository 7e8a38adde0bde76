name: Beef Shish Kebabs
aliases: [Dana Şiş Kebap, Beef Kabobs, Beef Skewers]
description: Yogurt-marinated sirloin is grilled with sweet peppers and red onion, then served on warm flatbread with a garlicky dip.
cuisine: turkish
servings: 4
timeMin: 165
cookware: [57 cm charcoal or gas grill, 35 cm metal skewers, instant-read thermometer]
applianceIds: [grill]
tasteTags: [savory, smoky]
courseTags: [main]
methodTags: [grill]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: sirloin-steak, quantity: 600, unit: g, note: cut into 3 cm cubes }
  - { ingredientId: greek-yogurt, quantity: 300, unit: g }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: grated }
  - { ingredientId: lemon-juice, quantity: 2, unit: tbsp }
  - { ingredientId: salt, quantity: 1, unit: tsp, note: divided }
  - { ingredientId: tomato-paste, quantity: 1, unit: tbsp }
  - { ingredientId: paprika, quantity: 2, unit: tsp }
  - { ingredientId: cumin, quantity: 1, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: olive-oil, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: red-bell-pepper, quantity: 1, unit: whole, note: cut into 3 cm squares }
  - { ingredientId: green-bell-pepper, quantity: 1, unit: whole, note: cut into 3 cm squares }
  - { ingredientId: yellow-bell-pepper, quantity: 1, unit: whole, note: cut into 3 cm squares }
  - { ingredientId: red-onion, quantity: 1, unit: whole, note: cut into 3 cm pieces }
  - { ingredientId: flatbread, quantity: 4, unit: whole }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
  - { ingredientId: lemon, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Stir the Greek yogurt, garlic, lemon juice and half the salt until smooth. Refrigerate two thirds of it as a dip.
  - Mix what is left with the tomato paste, paprika, cumin, black pepper and the rest of the salt. Coat the sirloin steak in it and refrigerate for 2 hours.
  - Heat the grill to medium-high, about 15 minutes. Toss the red bell pepper, green bell pepper, yellow bell pepper and red onion with half the olive oil.
  - Wipe any thick marinade off the steak. Thread it onto skewers, alternating with the vegetables and leaving small gaps.
  - Grill for 10 to 12 minutes, turning to brown each side, until the steak is charred at the edges and 63 °C inside.
  - Rest the kebabs for 3 minutes. Meanwhile, warm the flatbreads on the grill for 30 seconds a side, until soft.
  - Top the dip with the parsley and the rest of the oil. Lay the kebabs on the flatbreads and serve with the dip and lemon.
