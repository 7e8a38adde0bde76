name: Beef Bourguignon
aliases: [Boeuf Bourguignon, Beef Burgundy]
description: Burgundy's great stew braises beef and bacon in red wine and finishes them with buttery mushrooms and pearl onions.
cuisine: french
servings: 6
timeMin: 240
cookware: [6 L Dutch oven, 30 cm skillet]
applianceIds: [dutch-oven, oven, skillet]
tasteTags: [savory]
courseTags: [main]
methodTags: [braise]
mealTimes: [dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 1200, unit: g, note: cut into 5 cm chunks }
  - { ingredientId: salt, quantity: 1, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: bacon, quantity: 120, unit: g, note: 'thick-cut, in short strips' }
  - { ingredientId: onion, quantity: 1, unit: whole, note: chopped }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: minced }
  - { ingredientId: tomato-paste, quantity: 2, unit: tbsp }
  - { ingredientId: flour, quantity: 25, unit: g }
  # eatenFraction excludes the alcohol that evaporates.
  - { ingredientId: red-wine, quantity: 750, unit: ml, note: 'dry, such as Pinot Noir', eatenFraction: 0.5 }
  - { ingredientId: beef-stock, quantity: 300, unit: ml }
  - { ingredientId: thyme, quantity: 5, unit: sprig }
  - { ingredientId: bay-leaf, quantity: 2, unit: whole, eatenFraction: 0 }
  - { ingredientId: carrot, quantity: 4, unit: whole, note: cut into 3 cm pieces }
  - { ingredientId: butter, quantity: 2, unit: tbsp }
  - { ingredientId: pearl-onion, quantity: 250, unit: g, note: peeled }
  - { ingredientId: button-mushroom, quantity: 300, unit: g, note: halved }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
steps:
  - Heat the oven to 160 °C. Pat the beef chuck dry and season it with the salt and black pepper.
  - Fry the bacon in a Dutch oven on medium for 6 minutes, until golden. Lift it out and leave the fat.
  - Sear the beef on medium-high in three batches, 6 minutes each, until deeply browned. Set it aside.
  - Cook the chopped onion on medium for 4 minutes, until soft. Stir in the garlic, tomato paste and flour for 1 minute, until no dry patches remain.
  - Stir in the red wine, scraping the base. Boil for 8 minutes, until reduced by about a third.
  - Return the beef and bacon and add the beef stock, thyme and bay leaves. Bring to a simmer, cover and braise in the oven for 1 hour 30 minutes.
  - Stir in the carrots. Cover and braise for 1 hour, until a fork slides easily into the beef.
  - Take the pot out and leave it covered. Melt the butter in a skillet on medium. Fry the pearl onions and button mushrooms for 15 minutes, until browned and tender.
  - Skim the stew and remove the thyme stems and bay leaves. Add the pearl onions and mushrooms and simmer uncovered for 10 minutes, until the sauce coats a spoon.
  - Scatter with the parsley. Serve with crusty bread or boiled potatoes if you like.
