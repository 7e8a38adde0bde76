name: Spaghetti and Meatballs
aliases: [Spaghetti con Polpette]
description: Soft Parmesan meatballs brown in the air fryer, then finish in a simple tomato and basil sauce.
cuisine: italian-american
servings: 6
timeMin: 70
cookware: [5 L air fryer, 5 L Dutch oven, 6 L stockpot, instant-read thermometer]
applianceIds: [air-fryer, dutch-oven, stockpot]
tasteTags: [savory]
courseTags: [main]
methodTags: [braise, boil]
mealTimes: [dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 600, unit: g }
  - { ingredientId: breadcrumbs, quantity: 60, unit: g }
  - { ingredientId: milk, quantity: 120, unit: ml }
  - { ingredientId: olive-oil, quantity: 3, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: finely chopped }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: 'minced, divided' }
  - { ingredientId: canned-tomatoes, quantity: 1200, unit: g, note: crushed }
  - { ingredientId: oregano, quantity: 1, unit: tsp }
  - { ingredientId: salt, quantity: 1.5, unit: tsp, note: divided }
  - { ingredientId: egg, quantity: 1, unit: whole }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: parsley, quantity: 4, unit: tbsp, note: chopped }
  - { ingredientId: parmesan, quantity: 70, unit: g, note: 'grated, divided' }
  - { ingredientId: spaghetti, quantity: 500, unit: g }
  - { ingredientId: basil, quantity: 12, unit: leaf }
steps:
  - Stir the breadcrumbs and milk in a large bowl. Leave for 5 minutes, until soft.
  - Heat the oil in a Dutch oven on medium. Cook the onion and half the garlic for 5 minutes, until soft.
  - Add the canned tomatoes, oregano and half the salt. Simmer on low with the lid ajar for 25 minutes, until thickened, while you make the meatballs.
  - To the soaked breadcrumbs, add the lean ground beef, egg, black pepper, parsley, half the Parmesan and the rest of the garlic and salt. Mix lightly and roll into 4 cm balls.
  - Air-fry them in one layer at 200 °C for 8 to 10 minutes, until browned, in batches if needed. Put a stockpot of lightly salted water on to boil.
  - Lower the meatballs into the sauce. Cover and simmer for 15 minutes, until tender and at least 71 °C inside. Go on to the next step while they simmer.
  - Boil the spaghetti for 9 to 11 minutes, until just firm to the bite. Drain and toss it with a ladle of the sauce.
  - Top the spaghetti with the meatballs and sauce. Finish with the basil and the rest of the Parmesan.
