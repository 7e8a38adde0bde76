name: Shaking Beef
aliases: [Bò Lúc Lắc]
description: Cubes of tenderloin are shaken in a scorching wok with garlic and butter, then tumbled over watercress and pickled onion.
cuisine: vietnamese
servings: 4
timeMin: 45
cookware: [35 cm wok, instant-read thermometer]
applianceIds: [wok]
tasteTags: [savory, sour, fresh]
courseTags: [main, salad]
methodTags: [stir-fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: beef-tenderloin, quantity: 600, unit: g, note: cut into 2.5 cm cubes }
  - { ingredientId: oyster-sauce, quantity: 2, unit: tbsp }
  - { ingredientId: soy-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: fish-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: black-pepper, quantity: 1, unit: tsp }
  - { ingredientId: sugar, quantity: 1, unit: tbsp, note: divided }
  - { ingredientId: rice-vinegar, quantity: 2, unit: tbsp }
  - { ingredientId: red-onion, quantity: 0.5, unit: whole, note: sliced into thin rings }
  - { ingredientId: watercress, quantity: 120, unit: g }
  - { ingredientId: tomato, quantity: 2, unit: whole, note: sliced }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: butter, quantity: 1, unit: tbsp }
  - { ingredientId: garlic, quantity: 5, unit: clove, note: minced }
  - { ingredientId: scallion, quantity: 2, unit: whole, note: sliced }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Toss the beef tenderloin with the oyster sauce, soy sauce, fish sauce, black pepper and half the sugar. Marinate for 20 minutes while you make the salad.
  - Stir the rest of the sugar into the rice vinegar. Add the red onion and leave for 10 minutes, until bright pink.
  - Spread the watercress and tomatoes on a platter. Scatter the onion and its vinegar over them.
  - Heat half the oil in a wok on high until it smokes. Lift half the beef out of the marinade, add it in one layer and leave for 2 minutes, until crusted.
  - Shake the wok for 2 to 3 minutes, until the cubes are brown all over and 63 °C inside. Tip them out and repeat with the rest of the oil and beef.
  - Turn the heat to medium. Add the butter, garlic and scallions, return all the beef and toss for 1 minute, until fragrant and glossy.
  - Rest the beef on a plate for 3 minutes, then spoon it over the salad. Serve with the lime.
