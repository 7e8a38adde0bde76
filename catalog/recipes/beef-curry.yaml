name: Beef Curry
aliases: [Aloo Gosht, Curry Beef]
description: Chuck and potatoes simmer until spoon-tender in a warmly spiced gravy of browned onions, tomato and yogurt.
cuisine: indian
servings: 6
timeMin: 160
cookware: [5 L Dutch oven]
applianceIds: [dutch-oven]
tasteTags: [spicy, savory]
courseTags: [main]
methodTags: [braise]
mealTimes: [dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 900, unit: g, note: cut into 4 cm chunks }
  - { ingredientId: yogurt, quantity: 120, unit: g }
  - { ingredientId: turmeric, quantity: 1, unit: tsp }
  - { ingredientId: salt, quantity: 1.5, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 3, unit: tbsp }
  - { ingredientId: onion, quantity: 2, unit: whole, note: finely chopped }
  - { ingredientId: garlic, quantity: 6, unit: clove, note: minced }
  - { ingredientId: ginger, quantity: 2, unit: tbsp, note: grated }
  - { ingredientId: ground-coriander, quantity: 3, unit: tsp }
  - { ingredientId: cumin, quantity: 2, unit: tsp }
  - { ingredientId: cayenne, quantity: 0.75, unit: tsp }
  - { ingredientId: canned-tomatoes, quantity: 400, unit: g, note: crushed }
  - { ingredientId: water, quantity: 500, unit: ml }
  - { ingredientId: potato, quantity: 500, unit: g, note: peeled and cut into 3 cm chunks }
  - { ingredientId: garam-masala, quantity: 2, unit: tsp }
  - { ingredientId: cilantro, quantity: 4, unit: tbsp, note: chopped }
  - { ingredientId: red-chili, quantity: 1, unit: whole, note: thinly sliced }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Mix the beef chuck with the yogurt, turmeric and salt until coated. Set it aside while you start the gravy.
  - Heat the oil in a Dutch oven on medium. Fry the onions for 12 to 15 minutes, stirring often, until deep golden.
  - Stir in the garlic, ginger, ground coriander, cumin and cayenne. Cook for 1 minute, until fragrant.
  - Add the canned tomatoes and cook for 6 to 8 minutes, until thick and shiny at the edges.
  - Turn the heat to medium-high and add the beef with its marinade. Stir for 5 minutes, until no longer red outside.
  - Pour in the water and bring to a boil. Cover and simmer on low for 1 hour 20 minutes, stirring now and then, until the beef is nearly tender.
  - Add the potatoes. Simmer with the lid ajar for 25 to 30 minutes, until they are soft and the beef yields to a spoon.
  - Stir in the garam masala and top with the cilantro and red chili. Serve with the lime, and naan or rice if you like.
