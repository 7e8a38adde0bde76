name: Pot Roast
aliases: [Yankee Pot Roast, Slow Cooker Chuck Roast]
description: A whole chuck roast cooks all day with carrots and baby potatoes, until it falls apart into its own gravy.
cuisine: american
servings: 6
timeMin: 530
cookware: [6 L slow cooker, 30 cm skillet]
applianceIds: [slow-cooker, skillet]
tasteTags: [savory]
courseTags: [main]
methodTags: [slow-cook, braise]
mealTimes: [dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 1400, unit: g, note: in one piece }
  - { ingredientId: salt, quantity: 1.5, unit: tsp }
  - { ingredientId: black-pepper, quantity: 1, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 1, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: thickly sliced }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: crushed }
  - { ingredientId: tomato-paste, quantity: 2, unit: tbsp }
  - { ingredientId: beef-stock, quantity: 400, unit: ml }
  - { ingredientId: worcestershire-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: baby-potato, quantity: 700, unit: g }
  - { ingredientId: carrot, quantity: 6, unit: whole, note: cut into 5 cm pieces }
  - { ingredientId: thyme, quantity: 5, unit: sprig }
  - { ingredientId: cornstarch, quantity: 2, unit: tbsp }
  - { ingredientId: water, quantity: 30, unit: ml, note: cold }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
steps:
  - Pat the beef chuck dry and season it all over with the salt and black pepper.
  - Heat the oil in a skillet on medium-high. Sear the beef for 12 minutes, turning, until deeply browned on all sides. Set it aside.
  - Cook the onion on medium for 4 minutes, until golden. Stir in the garlic and tomato paste for 1 minute, until brick red.
  - Add the beef stock and Worcestershire sauce and bring to a simmer, scraping up the browned bits.
  - Put the baby potatoes, carrots and thyme in the slow cooker. Set the beef on top and pour the onion and stock over it.
  - Cover and cook on low for 8 hours, until the beef pulls apart with a fork. Lift the meat and vegetables onto a platter and cover.
  - Remove the thyme stems, skim the liquid and pour it into a clean skillet. Mix the cornstarch with the water, whisk it in and boil for 3 minutes, until it coats a spoon.
  - Pull the beef into large pieces. Pour the gravy over it and scatter with the parsley.
