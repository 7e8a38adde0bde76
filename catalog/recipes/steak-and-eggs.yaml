name: Steak and Eggs
aliases: [Breakfast Steak]
description: The diner breakfast of butter-basted steak, crisp-edged eggs and blistered tomatoes all comes from one skillet.
cuisine: american
servings: 2
timeMin: 30
cookware: [30 cm cast-iron skillet, instant-read thermometer]
applianceIds: [skillet]
tasteTags: [savory]
courseTags: [main]
methodTags: [fry]
mealTimes: [breakfast, lunch]
ingredients:
  - { ingredientId: sirloin-steak, quantity: 350, unit: g, note: cut 2.5 cm thick }
  - { ingredientId: salt, quantity: 0.25, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp, note: divided }
  - { ingredientId: vegetable-oil, quantity: 1, unit: tbsp, note: divided }
  - { ingredientId: butter, quantity: 1, unit: tbsp }
  - { ingredientId: cherry-tomato, quantity: 150, unit: g }
  - { ingredientId: egg, quantity: 4, unit: whole }
  - { ingredientId: flaky-salt, quantity: 0.25, unit: tsp }
  - { ingredientId: parsley, quantity: 1, unit: tbsp, note: chopped }
steps:
  - Pat the sirloin steak dry and season it with the salt and half the black pepper.
  - Heat half the oil in a skillet on medium-high until it shimmers. Sear the steak for 4 minutes, until well browned underneath.
  - Turn it over, lower the heat to medium and add the butter. Baste for 5 to 6 minutes, until the center reads 63 °C. For medium-rare, stop sooner at 54 °C, which is below the USDA minimum.
  - Rest the steak on a board for 5 minutes. Meanwhile, roll the cherry tomatoes in the skillet for 2 minutes, until blistered, and lift them out.
  - Wipe the skillet and add the rest of the oil. Fry the eggs on medium for 3 to 4 minutes, until the whites are set and the yolks thicken.
  - Slice the steak across the grain and plate it with the eggs and tomatoes. Finish with the flaky salt, parsley and the rest of the black pepper.
