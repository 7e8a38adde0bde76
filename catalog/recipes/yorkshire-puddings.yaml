name: Yorkshire Puddings
aliases: [Yorkies, Popovers]
description: A rested batter hits smoking-hot beef fat and rises into crisp, hollow puddings, two for each person.
cuisine: british
servings: 6
timeMin: 100
cookware: [12-cup metal muffin pan, 1 L pitcher]
applianceIds: [oven]
tasteTags: [savory]
courseTags: [side]
methodTags: [bake]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: flour, quantity: 140, unit: g }
  - { ingredientId: salt, quantity: 0.5, unit: tsp }
  - { ingredientId: egg, quantity: 4, unit: whole }
  - { ingredientId: milk, quantity: 200, unit: ml }
  # eatenFraction excludes the fat that remains in the pan.
  - { ingredientId: beef-fat, quantity: 4, unit: tbsp, eatenFraction: 0.75 }
  - { ingredientId: thyme, quantity: 2, unit: sprig, note: leaves only }
  - { ingredientId: flaky-salt, quantity: 0.25, unit: tsp }
steps:
  - Whisk the flour, salt and eggs for 1 minute, until smooth. Gradually whisk in the milk to make a thin batter.
  - Pour it into a pitcher and rest it for 45 minutes. Then heat the oven to 230 °C, about 15 minutes, leaving room above the rack.
  - Divide the beef fat among the cups of a muffin pan. Heat it in the oven for 8 to 10 minutes, until it just smokes.
  - Carefully take out the pan and quickly fill each cup halfway. The batter should sizzle.
  - Bake for 20 to 22 minutes without opening the door, until tall, crisp and deep golden.
  - Sprinkle with the thyme and flaky salt. Serve at once, with gravy if you like.
