name: Beef Barley Soup
aliases: [Beef and Barley Soup]
description: A day in the slow cooker turns browned chuck, pearl barley and sweet vegetables into a soup thick enough for supper.
cuisine: american
servings: 6
timeMin: 465
cookware: [6 L slow cooker, 30 cm skillet]
applianceIds: [slow-cooker, skillet]
tasteTags: [savory]
courseTags: [soup, main]
methodTags: [slow-cook]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 700, unit: g, note: cut into 2.5 cm cubes }
  - { ingredientId: salt, quantity: 0.75, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: olive-oil, quantity: 2, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: diced }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: tomato-paste, quantity: 2, unit: tbsp }
  - { ingredientId: water, quantity: 800, unit: ml }
  - { ingredientId: beef-stock, quantity: 950, unit: ml }
  - { ingredientId: pearl-barley, quantity: 150, unit: g, note: rinsed }
  - { ingredientId: carrot, quantity: 3, unit: whole, note: cut into thick rounds }
  - { ingredientId: celery, quantity: 3, unit: stalk, note: sliced }
  - { ingredientId: thyme, quantity: 4, unit: sprig }
  - { ingredientId: bay-leaf, quantity: 2, unit: whole, eatenFraction: 0 }
  - { ingredientId: red-wine-vinegar, quantity: 1, unit: tbsp }
  - { ingredientId: parsley, quantity: 3, unit: tbsp, note: chopped }
steps:
  - Pat the beef chuck dry and season it with the salt and black pepper.
  - Heat the oil in a skillet on medium-high. Sear the beef in two batches, 5 minutes each, until well browned. Move it to the slow cooker.
  - Cook the onion in the skillet on medium for 4 minutes, until soft. Stir in the garlic and tomato paste for 1 minute, until brick red.
  - Pour in the water and scrape up the browned bits. Heat for 3 minutes, until simmering, and tip it all into the slow cooker.
  - Add the beef stock, pearl barley, carrots, celery, thyme and bay leaves. Cover and cook on low for 7 hours, until the beef is tender and the barley is plump.
  - Remove the thyme stems and bay leaves and skim off the fat. Stir in the red wine vinegar and parsley, and serve with crusty bread if you like.
