name: Beef Lasagna
aliases: [Lasagne al Forno, Lasagne]
description: Layers of slow-simmered meat sauce, béchamel and pasta bake under a bubbling mozzarella crust.
cuisine: italian
servings: 8
timeMin: 165
cookware: [deep 33 × 23 cm baking dish, 5 L Dutch oven, 2 L saucepan]
applianceIds: [oven, baking-dish, dutch-oven, saucepan]
tasteTags: [savory]
courseTags: [main]
methodTags: [bake]
mealTimes: [dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 750, unit: g }
  - { ingredientId: olive-oil, quantity: 2, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: finely chopped }
  - { ingredientId: carrot, quantity: 1, unit: whole, note: finely chopped }
  - { ingredientId: celery, quantity: 1, unit: stalk, note: finely chopped }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: salt, quantity: 1.5, unit: tsp, note: divided }
  - { ingredientId: tomato-paste, quantity: 3, unit: tbsp }
  - { ingredientId: canned-tomatoes, quantity: 800, unit: g, note: crushed }
  - { ingredientId: water, quantity: 300, unit: ml }
  - { ingredientId: butter, quantity: 4, unit: tbsp }
  - { ingredientId: flour, quantity: 60, unit: g }
  - { ingredientId: milk, quantity: 900, unit: ml }
  - { ingredientId: nutmeg, quantity: 0.25, unit: tsp }
  - { ingredientId: lasagna-sheet, quantity: 340, unit: g, note: oven-ready }
  - { ingredientId: parmesan, quantity: 80, unit: g, note: grated }
  - { ingredientId: mozzarella, quantity: 200, unit: g, note: shredded }
  - { ingredientId: parsley, quantity: 1, unit: tbsp, note: chopped }
  - { ingredientId: basil, quantity: 8, unit: leaf }
steps:
  - Heat the oil in a Dutch oven on medium. Cook the onion, carrot and celery for 8 minutes, until soft.
  - Add the lean ground beef, garlic, black pepper and two thirds of the salt. Cook on medium-high for 8 minutes, breaking it up, until browned and 71 °C.
  - Stir in the tomato paste, canned tomatoes and water. Simmer on low with the lid ajar for 45 minutes, until rich but still loose. While it simmers, make the béchamel.
  - Melt the butter in a saucepan on medium. Stir in the flour and cook for 2 minutes, until foamy but pale.
  - Gradually whisk in the milk, nutmeg and the rest of the salt. Keep whisking for 8 to 10 minutes, until it coats a spoon. Heat the oven to 190 °C.
  - Spread a little meat sauce in a baking dish. Build five layers, each of lasagna sheets, then meat sauce, béchamel and Parmesan. Coat the sheets right to their edges, or they will stay hard.
  - Top with the mozzarella and tent with foil. Bake for 25 minutes, until the edges begin to bubble.
  - Uncover and bake for 20 to 25 minutes, until browned and a knife slides easily through the center.
  - Rest for 20 minutes, so the layers hold when cut. Finish with the parsley and basil.
