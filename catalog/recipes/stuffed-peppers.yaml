name: Stuffed Peppers
aliases: [Stuffed Bell Peppers]
description: Sweet peppers in four colors are packed with beef and rice and baked in tomato sauce under melted mozzarella.
cuisine: american
servings: 4
timeMin: 95
cookware: [deep 23 cm square baking dish, 30 cm skillet with lid]
applianceIds: [oven, baking-dish, skillet]
tasteTags: [savory]
courseTags: [main]
methodTags: [bake]
mealTimes: [dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 400, unit: g }
  - { ingredientId: red-bell-pepper, quantity: 1, unit: whole, note: large }
  - { ingredientId: yellow-bell-pepper, quantity: 1, unit: whole, note: large }
  - { ingredientId: orange-bell-pepper, quantity: 1, unit: whole, note: large }
  - { ingredientId: green-bell-pepper, quantity: 1, unit: whole, note: large }
  - { ingredientId: olive-oil, quantity: 1, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: finely chopped }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: oregano, quantity: 1, unit: tsp }
  - { ingredientId: paprika, quantity: 1, unit: tsp }
  - { ingredientId: salt, quantity: 1, unit: tsp }
  - { ingredientId: rice, quantity: 80, unit: g, note: rinsed }
  - { ingredientId: tomato, quantity: 2, unit: whole, note: diced }
  - { ingredientId: water, quantity: 200, unit: ml }
  - { ingredientId: passata, quantity: 400, unit: g, note: divided }
  - { ingredientId: mozzarella, quantity: 100, unit: g, note: shredded }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
steps:
  - Heat the oven to 190 °C. Cut the tops off the red bell pepper, yellow bell pepper, orange bell pepper and green bell pepper, and pull out the seeds.
  - Heat the oil in a skillet on medium-high. Cook the onion and lean ground beef for 8 minutes, breaking it up, until browned and 71 °C.
  - Stir in the garlic, oregano, paprika and salt for 1 minute, until fragrant.
  - Add the rice, tomatoes, water and a quarter of the passata. Cover and simmer on low for 18 minutes, until the rice is almost tender.
  - Pour the rest of the passata into a baking dish. Stand the peppers in it and spoon in the filling.
  - Cover tightly with foil. Bake for 35 to 40 minutes, until a knife slips easily through the sides.
  - Uncover, top with the mozzarella and bake for 10 minutes, until browned in spots. Scatter with the parsley and serve with the sauce from the dish.
