name: Gyudon
aliases: [Gyūdon, Japanese Beef Bowl]
description: Shaved beef and soft onions simmer in a sweet soy broth that soaks into a bowl of hot rice.
cuisine: japanese
servings: 4
timeMin: 40
cookware: [28 cm skillet, 2 L saucepan with lid]
applianceIds: [skillet, saucepan]
tasteTags: [sweet, savory, salty]
courseTags: [main]
methodTags: [boil]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: ribeye-steak, quantity: 450, unit: g, note: shaved paper-thin }
  - { ingredientId: short-grain-rice, quantity: 320, unit: g, note: rinsed }
  - { ingredientId: water, quantity: 420, unit: ml }
  - { ingredientId: dashi, quantity: 240, unit: ml }
  - { ingredientId: soy-sauce, quantity: 4, unit: tbsp }
  - { ingredientId: mirin, quantity: 3, unit: tbsp }
  - { ingredientId: sake, quantity: 3, unit: tbsp }
  - { ingredientId: sugar, quantity: 1, unit: tbsp }
  - { ingredientId: onion, quantity: 2, unit: whole, note: thinly sliced }
  - { ingredientId: scallion, quantity: 2, unit: whole, note: thinly sliced }
  - { ingredientId: pickled-ginger, quantity: 2, unit: tbsp, note: 'red, shredded' }
  - { ingredientId: shichimi-togarashi, quantity: 0.5, unit: tsp }
steps:
  - Bring the short-grain rice and water to a boil in a saucepan. Cover and cook on low for 13 minutes, until absorbed. Leave it covered off the heat for at least 10 minutes while you make the topping.
  - Bring the dashi, soy sauce, mirin, sake and sugar to a simmer in a skillet.
  - Add the onions and simmer on medium for 6 to 8 minutes, until soft and translucent.
  - Add the ribeye steak, separating the slices. Simmer gently for 4 minutes, skimming, until no longer pink and at least 63 °C. Turn off the heat and rest for 3 minutes.
  - Fluff the rice into bowls. Spoon the steak and onions on top with some of the broth.
  - Finish with the scallions, pickled ginger and shichimi togarashi.
