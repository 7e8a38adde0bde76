name: Beef Pho
aliases: [Phở Bò, Vietnamese Beef Noodle Soup]
description: A clear bone broth scented with charred ginger and star anise is ladled over rice noodles, tender brisket and paper-thin steak.
cuisine: vietnamese
servings: 6
timeMin: 330
cookware: [8 L stockpot, 30 cm cast-iron skillet, 4 L saucepan, fine strainer]
applianceIds: [stockpot, skillet, saucepan]
tasteTags: [savory, fresh]
courseTags: [soup, main]
methodTags: [boil]
mealTimes: [breakfast, lunch, dinner]
ingredients:
  # eatenFraction excludes all but the marrow fat that remains after skimming.
  - { ingredientId: beef-bones, quantity: 1500, unit: g, note: marrow and knuckle, eatenFraction: 0.02 }
  - { ingredientId: beef-brisket, quantity: 500, unit: g, note: in one piece }
  - { ingredientId: sirloin-steak, quantity: 300, unit: g }
  # eatenFraction excludes the onion halves that are strained out.
  - {
      ingredientId: white-onion,
      quantity: 2,
      unit: whole,
      note: 'halved, with a few paper-thin slices kept for serving',
      eatenFraction: 0.3,
    }
  - { ingredientId: ginger, quantity: 80, unit: g, note: split lengthwise, eatenFraction: 0 }
  - { ingredientId: star-anise, quantity: 4, unit: whole, eatenFraction: 0 }
  - { ingredientId: cinnamon-stick, quantity: 1, unit: whole, eatenFraction: 0 }
  - { ingredientId: cloves, quantity: 4, unit: whole, note: the whole spice, eatenFraction: 0 }
  - { ingredientId: coriander-seeds, quantity: 2, unit: tsp, eatenFraction: 0 }
  # eatenFraction excludes the parboiling water.
  - { ingredientId: water, quantity: 8, unit: l, note: half is for parboiling, eatenFraction: 0.5 }
  - { ingredientId: salt, quantity: 1, unit: tsp }
  - { ingredientId: fish-sauce, quantity: 4, unit: tbsp }
  - { ingredientId: sugar, quantity: 1, unit: tbsp }
  - { ingredientId: rice-noodles, quantity: 450, unit: g, note: 'flat, dried' }
  - { ingredientId: scallion, quantity: 3, unit: whole, note: thinly sliced }
  - { ingredientId: cilantro, quantity: 4, unit: tbsp, note: chopped }
  - { ingredientId: black-pepper, quantity: 0.25, unit: tsp }
  - { ingredientId: bean-sprouts, quantity: 200, unit: g }
  - { ingredientId: thai-basil, quantity: 1, unit: cup, note: leaves only }
  - { ingredientId: red-chili, quantity: 1, unit: whole, note: thinly sliced }
  - { ingredientId: lime, quantity: 2, unit: whole, note: cut into wedges }
steps:
  - Cover the beef bones and brisket with half the water in a stockpot and bring to a boil. Cook for 5 minutes, until the scum rises. Drain, rinse them well and wash the pot.
  - Char the onion halves and ginger in a dry skillet on high for 8 minutes, until blackened in patches. Move them to the pot.
  - Toast the star anise, cinnamon stick, cloves and coriander seeds in the skillet on low for 2 minutes, until fragrant. Add them to the pot.
  - Add the bones, brisket, salt and the rest of the water, and bring to a boil. Simmer gently, uncovered, for 2 hours, skimming now and then, until the brisket is tender.
  - Lift out the brisket, cover and refrigerate it. Simmer the broth for another 2 hours, until golden and rich. While it simmers, prepare the toppings.
  - Freeze the sirloin steak for 20 minutes, until firm. Slice the brisket thinly, then slice the steak paper-thin. Refrigerate them on separate plates until the broth is ready.
  - Strain the broth, skim off the fat and return it to the pot. Stir in the fish sauce and sugar and bring it to a rolling boil.
  - Boil the rice noodles in a saucepan for 4 to 6 minutes, until just tender. Drain, divide among warm bowls and top with the brisket.
  - Simmer the steak in the broth for 1 minute, to at least 63 °C, then ladle both into the bowls. Pouring broth over raw slices is traditional, but leaves them below the USDA minimum.
  - Let the bowls rest for 3 minutes while you add the sliced onion, scallions, cilantro and black pepper. Serve with the bean sprouts, Thai basil, red chili and limes.
