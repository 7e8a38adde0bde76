name: Beef Sinigang
aliases: [Sinigang na Baka, Sour Tamarind Beef Soup]
description: Tender beef, daikon and greens fill a bracingly sour tamarind broth, made in the pressure cooker.
cuisine: filipino
servings: 6
timeMin: 100
cookware: [6 L pressure cooker]
applianceIds: [pressure-cooker]
tasteTags: [sour, savory]
courseTags: [soup, main]
methodTags: [boil]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 900, unit: g, note: cut into 4 cm chunks }
  - { ingredientId: water, quantity: 1.8, unit: l }
  - { ingredientId: onion, quantity: 1, unit: whole, note: sliced }
  - { ingredientId: tomato, quantity: 4, unit: whole, note: 'cut into wedges, divided' }
  - { ingredientId: salt, quantity: 0.5, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.25, unit: tsp }
  - { ingredientId: tamarind-paste, quantity: 6, unit: tbsp, note: 'sour, unsweetened' }
  - { ingredientId: fish-sauce, quantity: 3, unit: tbsp }
  - { ingredientId: daikon, quantity: 300, unit: g, note: peeled and cut into 1 cm rounds }
  - { ingredientId: green-chili, quantity: 2, unit: whole, note: 'long and mild, left whole' }
  - { ingredientId: green-beans, quantity: 200, unit: g, note: trimmed }
  - { ingredientId: water-spinach, quantity: 150, unit: g, note: cut into short lengths }
steps:
  - Bring the beef chuck and water to a boil in the open pressure cooker. Skim for 5 minutes, until the foam stops rising.
  - Add the onion, half the tomatoes, the salt and black pepper. Lock the lid and cook on high pressure for 30 minutes.
  - Let the pressure fall by itself, about 20 minutes, then open. The beef should yield to a fork.
  - Stir in the tamarind paste, fish sauce, daikon and green chilies. Simmer uncovered for 8 minutes, until the daikon turns translucent.
  - Add the green beans and the rest of the tomatoes. Simmer for 5 minutes, until just tender.
  - Turn off the heat and push in the water spinach. Leave for 2 minutes, until wilted. Serve very hot, with rice if you like.
