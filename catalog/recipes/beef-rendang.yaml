name: Beef Rendang
aliases: [Rendang Daging, Rendang Sapi, Dry Coconut Curry]
description: Beef simmers in coconut milk and pounded spices until the liquid is gone and every piece wears a dark, fragrant coat.
cuisine: indonesian
servings: 6
timeMin: 220
cookware: [5 L Dutch oven, 1.5 L blender, mortar and pestle]
applianceIds: [dutch-oven]
tasteTags: [spicy, savory]
courseTags: [main]
methodTags: [braise]
mealTimes: [dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 1000, unit: g, note: cut into 4 cm chunks }
  - { ingredientId: shredded-coconut, quantity: 50, unit: g, note: 'unsweetened, divided' }
  - { ingredientId: shallot, quantity: 6, unit: whole, note: chopped }
  - { ingredientId: garlic, quantity: 5, unit: clove, note: peeled }
  - { ingredientId: ginger, quantity: 2, unit: tbsp, note: chopped }
  - { ingredientId: galangal, quantity: 3, unit: tbsp, note: chopped }
  - { ingredientId: red-chili, quantity: 8, unit: whole, note: 'long and mild, sliced, divided' }
  - { ingredientId: water, quantity: 240, unit: ml, note: divided }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp }
  - { ingredientId: ground-coriander, quantity: 3, unit: tsp }
  - { ingredientId: turmeric, quantity: 1, unit: tsp }
  - { ingredientId: lemongrass, quantity: 2, unit: stalk, note: bruised, eatenFraction: 0 }
  - { ingredientId: cinnamon-stick, quantity: 1, unit: whole, eatenFraction: 0 }
  - { ingredientId: coconut-milk, quantity: 600, unit: ml }
  - { ingredientId: tamarind-paste, quantity: 1, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 1, unit: tbsp }
  - { ingredientId: salt, quantity: 1.5, unit: tsp }
  - { ingredientId: makrut-lime-leaf, quantity: 6, unit: whole, note: 'ribs removed, finely shredded, divided' }
  - { ingredientId: cucumber, quantity: 1, unit: whole, note: sliced }
steps:
  - Toast the shredded coconut in a dry Dutch oven on medium-low for 5 minutes, stirring, until deep golden. Save a little for the top and pound the rest until oily.
  - Blend the shallots, garlic, ginger, galangal and three quarters of the red chilies with half the water for 1 minute, until smooth.
  - Heat the oil in the pot on medium. Fry the purée with the ground coriander, turmeric, lemongrass and cinnamon stick for 10 minutes, until thick and darker.
  - Stir in the beef chuck, coconut milk, tamarind paste, brown sugar, salt, half the makrut lime leaves and the rest of the water. Bring to a simmer.
  - Cook uncovered on low for 2 hours, stirring now and then, until the beef is almost tender and the gravy is thick.
  - Add the pounded coconut. Cook for 40 to 50 minutes, scraping the base often, until nearly dry and the beef fries to a dark brown.
  - Remove the lemongrass and cinnamon stick. Top with the saved coconut and the rest of the red chilies and makrut lime leaves. Serve with the cucumber, and rice if you like.
