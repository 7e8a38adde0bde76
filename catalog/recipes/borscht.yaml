name: Borscht
aliases: [Borshch, Ukrainian Beet Soup]
description: This ruby soup of beef, beets and cabbage balances sweet with sour and tastes even better the next day.
cuisine: ukrainian
servings: 6
timeMin: 160
cookware: [6 L stockpot, 30 cm skillet]
applianceIds: [stockpot, skillet]
tasteTags: [sour, savory]
courseTags: [soup, main]
methodTags: [boil]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 600, unit: g, note: cut into 3 cm chunks }
  - { ingredientId: water, quantity: 2.5, unit: l }
  - { ingredientId: bay-leaf, quantity: 2, unit: whole, eatenFraction: 0 }
  - { ingredientId: salt, quantity: 2.25, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp }
  - { ingredientId: onion, quantity: 1, unit: whole, note: chopped }
  - { ingredientId: carrot, quantity: 2, unit: whole, note: cut into matchsticks }
  - { ingredientId: beet, quantity: 500, unit: g, note: peeled and cut into matchsticks }
  - { ingredientId: tomato-paste, quantity: 3, unit: tbsp }
  - { ingredientId: sugar, quantity: 0.5, unit: tbsp }
  - { ingredientId: red-wine-vinegar, quantity: 3, unit: tbsp, note: divided }
  - { ingredientId: potato, quantity: 400, unit: g, note: peeled and cut into 2 cm cubes }
  - { ingredientId: cabbage, quantity: 300, unit: g, note: shredded }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: sour-cream, quantity: 120, unit: g }
  - { ingredientId: dill, quantity: 3, unit: tbsp, note: chopped }
steps:
  - Bring the beef chuck and water to a boil in a stockpot. Skim for 5 minutes, until the foam stops rising.
  - Add the bay leaves and salt. Simmer on low with the lid ajar for 1 hour 30 minutes, until the beef is nearly tender. While it simmers, start the vegetables.
  - Heat the oil in a skillet on medium. Cook the onion and carrots for 6 minutes, until soft.
  - Add the beets, tomato paste, sugar, half the red wine vinegar and a ladle of the broth. Cook on medium-low for 15 minutes, until the beets bend easily, then set them aside.
  - When the beef is nearly tender, add the potatoes and cabbage to the stockpot. Simmer for 12 to 15 minutes, until the potatoes are tender.
  - Stir in the beet mixture and simmer gently for 5 minutes, until the soup is deep red. A hard boil would dull the color.
  - Turn off the heat and add the garlic, black pepper and the rest of the vinegar. Cover and rest for 15 minutes, then remove the bay leaves.
  - Ladle into bowls and top with the sour cream and dill. Serve with rye bread if you like.
