name: Taiwanese Beef Noodle Soup
aliases: [Hongshao Niurou Mian, Niu Rou Mian]
description: Beef shank turns silky in a dark, spicy soy broth, served over chewy noodles with bok choy and pickled greens.
cuisine: taiwanese
servings: 6
timeMin: 150
cookware: [6 L pressure cooker, 6 L stockpot, fine strainer]
applianceIds: [pressure-cooker, stockpot]
tasteTags: [spicy, savory, salty]
courseTags: [soup, main]
methodTags: [braise, boil]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: beef-shank, quantity: 1000, unit: g, note: 'boneless, in large pieces' }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp }
  - { ingredientId: ginger, quantity: 40, unit: g, note: sliced, eatenFraction: 0 }
  - { ingredientId: garlic, quantity: 6, unit: clove, note: crushed, eatenFraction: 0.3 }
  - { ingredientId: scallion, quantity: 5, unit: whole, note: 'whites left whole, greens sliced' }
  - { ingredientId: chili-bean-paste, quantity: 2, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 2, unit: tbsp }
  - { ingredientId: tomato, quantity: 2, unit: whole, note: quartered, eatenFraction: 0.5 }
  - { ingredientId: shaoxing-wine, quantity: 4, unit: tbsp }
  - { ingredientId: soy-sauce, quantity: 4, unit: tbsp }
  - { ingredientId: dark-soy-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: star-anise, quantity: 3, unit: whole, eatenFraction: 0 }
  - { ingredientId: sichuan-peppercorns, quantity: 1, unit: tsp, eatenFraction: 0 }
  # eatenFraction excludes the parboiling water.
  - { ingredientId: water, quantity: 4.4, unit: l, note: half is for parboiling, eatenFraction: 0.5 }
  - { ingredientId: wheat-noodles, quantity: 500, unit: g, note: dried }
  - { ingredientId: bok-choy, quantity: 400, unit: g, note: 'baby heads, halved' }
  - { ingredientId: pickled-mustard-greens, quantity: 60, unit: g, note: rinsed and chopped }
  - { ingredientId: cilantro, quantity: 3, unit: tbsp, note: chopped }
  - { ingredientId: chili-oil, quantity: 1, unit: tbsp, note: with its flakes }
steps:
  - Cover the beef shank with half the water in a stockpot and bring to a boil. Cook for 5 minutes, until the scum rises. Drain, rinse the meat and wash the pot.
  - Heat the vegetable oil in the open pressure cooker. Fry the ginger, garlic and the whites of the scallions for 2 minutes, until fragrant.
  - Stir in the chili bean paste and brown sugar for 1 minute, until deep red. Add the tomatoes and cook for 3 minutes, until they slump.
  - Add the shank, Shaoxing wine, soy sauce, dark soy sauce, star anise, Sichuan peppercorns and the rest of the water. Lock the lid and cook on high pressure for 50 minutes.
  - Let the pressure fall by itself, about 25 minutes, then open. A chopstick should slide through the meat. Meanwhile, refill the stockpot and bring it to a boil.
  - Lift out the shank and slice it thickly. Strain the broth, return it to the cooker and keep it hot.
  - Boil the wheat noodles for 4 to 6 minutes, until just chewy, adding the bok choy for the last minute. Drain and divide among bowls.
  - Add the shank and ladle on the broth. Top with the pickled mustard greens, the rest of the scallions, the cilantro and chili oil.
