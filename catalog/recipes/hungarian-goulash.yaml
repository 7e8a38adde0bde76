name: Hungarian Goulash
aliases: [Gulyás, Gulyásleves]
description: The herdsman's soup of beef, potatoes and peppers takes its deep red color from slow-cooked onions and plenty of sweet paprika.
cuisine: hungarian
servings: 6
timeMin: 170
cookware: [6 L Dutch oven]
applianceIds: [dutch-oven]
tasteTags: [savory]
courseTags: [soup, main]
methodTags: [braise, boil]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 800, unit: g, note: cut into 2.5 cm cubes }
  - { ingredientId: lard, quantity: 25, unit: g }
  - { ingredientId: onion, quantity: 3, unit: whole, note: diced }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: caraway-seeds, quantity: 1, unit: tsp, note: crushed }
  - { ingredientId: salt, quantity: 2, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: paprika, quantity: 3, unit: tbsp, note: sweet Hungarian }
  - { ingredientId: tomato, quantity: 2, unit: whole, note: chopped }
  - { ingredientId: bay-leaf, quantity: 2, unit: whole, eatenFraction: 0 }
  - { ingredientId: water, quantity: 1.2, unit: l, note: divided }
  - { ingredientId: potato, quantity: 600, unit: g, note: peeled and cut into 2 cm cubes }
  - { ingredientId: carrot, quantity: 3, unit: whole, note: sliced }
  - { ingredientId: red-bell-pepper, quantity: 1, unit: whole, note: diced }
  - { ingredientId: green-bell-pepper, quantity: 1, unit: whole, note: diced }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
steps:
  - Melt the lard in a Dutch oven on medium. Cook the onions for 12 minutes, stirring often, until soft and golden.
  - Turn the heat to medium-high and add the beef chuck, garlic, caraway seeds, salt and black pepper. Stir for 8 minutes, until no red shows.
  - Take the pot off the heat and stir in the paprika for 30 seconds, until fragrant. It turns bitter if it scorches.
  - Add the tomatoes, bay leaves and a quarter of the water. Cover and simmer on low for 1 hour 30 minutes, until the beef is nearly tender.
  - Add the potatoes, carrots, red bell pepper, green bell pepper and the rest of the water. Bring to a boil.
  - Simmer with the lid ajar for 25 to 30 minutes, until the beef and potatoes are soft.
  - Remove the bay leaves and scatter with the parsley. Serve in deep bowls, with crusty bread if you like.
