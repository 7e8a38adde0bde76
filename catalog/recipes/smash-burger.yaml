name: Smash Burger
aliases: [Double Cheeseburger, Smashed Hamburger]
description: Two thin patties with lacy, crisp edges are stacked with melted cheese and pickles in a buttery toasted bun.
cuisine: american
servings: 4
timeMin: 30
cookware: [30 cm cast-iron skillet, 'wide, stiff metal spatula', instant-read thermometer]
applianceIds: [skillet]
tasteTags: [savory, salty]
courseTags: [main]
methodTags: [fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: ground-beef, quantity: 560, unit: g, note: cold }
  - { ingredientId: mayonnaise, quantity: 2, unit: tbsp }
  - { ingredientId: ketchup, quantity: 1, unit: tbsp }
  - { ingredientId: mustard, quantity: 0.5, unit: tbsp }
  - { ingredientId: butter, quantity: 1, unit: tbsp, note: soft }
  - { ingredientId: burger-bun, quantity: 4, unit: whole, note: split }
  - { ingredientId: salt, quantity: 0.5, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: american-cheese, quantity: 8, unit: slice }
  - { ingredientId: lettuce, quantity: 4, unit: leaf }
  - { ingredientId: tomato, quantity: 1, unit: whole, note: sliced }
  - { ingredientId: dill-pickle, quantity: 12, unit: slice }
steps:
  - Stir the mayonnaise, ketchup and mustard into a smooth spread. Divide the ground beef into loose balls, two for each burger. Refrigerate them and wash your hands.
  - Spread the butter on the buns. Toast them cut side down in a skillet on medium for 1 to 2 minutes, until golden, and set aside.
  - Wipe the skillet and heat it on high for 3 minutes, until it just smokes. Turn on the exhaust fan.
  - Sprinkle the balls with the salt and black pepper. Set a few in the skillet, well apart, and smash them very thin with a spatula. Cook for 2 minutes, until the edges are brown and lacy.
  - Scrape up each patty with its crust, flip and top with American cheese. Cook for 1 minute, until it melts and the beef reads 71 °C. Repeat with the rest.
  - Coat the buns with the spread. Layer each with lettuce, a double stack of patties, tomato and dill pickles, and eat right away.
