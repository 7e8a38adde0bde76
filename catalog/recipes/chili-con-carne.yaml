name: Chili con Carne
aliases: [Chilli con Carne, Beef and Bean Chili]
description: A thick, smoky pot of ground beef and kidney beans comes topped with cheddar, sour cream and jalapeño.
cuisine: tex-mex
servings: 6
timeMin: 105
cookware: [5 L Dutch oven]
applianceIds: [dutch-oven]
tasteTags: [spicy, smoky, savory]
courseTags: [main]
methodTags: [braise]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 750, unit: g }
  - { ingredientId: vegetable-oil, quantity: 1, unit: tbsp }
  - { ingredientId: salt, quantity: 0.75, unit: tsp }
  - { ingredientId: onion, quantity: 2, unit: whole, note: diced }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: minced }
  - { ingredientId: chili-powder, quantity: 6, unit: tsp, note: mild blend }
  - { ingredientId: cumin, quantity: 3, unit: tsp }
  - { ingredientId: smoked-paprika, quantity: 2, unit: tsp }
  - { ingredientId: oregano, quantity: 1, unit: tsp }
  - { ingredientId: tomato-paste, quantity: 2, unit: tbsp }
  - { ingredientId: canned-tomatoes, quantity: 800, unit: g, note: diced }
  - { ingredientId: beef-stock, quantity: 350, unit: ml, note: gluten-free if needed }
  - { ingredientId: kidney-beans, quantity: 500, unit: g, note: 'canned, weighed after draining and rinsing' }
  - { ingredientId: sour-cream, quantity: 120, unit: g }
  - { ingredientId: cheddar, quantity: 90, unit: g, note: shredded }
  - { ingredientId: jalapeno, quantity: 2, unit: whole, note: sliced }
  - { ingredientId: cilantro, quantity: 3, unit: tbsp, note: chopped }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Heat the oil in a Dutch oven on medium-high. Cook the lean ground beef with the salt for 10 minutes, breaking it up, until well browned and 71 °C.
  - Add the onions and cook on medium for 5 minutes, until soft.
  - Stir in the garlic, chili powder, cumin, smoked paprika, oregano and tomato paste. Cook for 2 minutes, until dark and fragrant.
  - Add the canned tomatoes and beef stock, scraping the base. Simmer on low with the lid ajar for 50 minutes, stirring now and then, until the beef is soft.
  - Stir in the canned kidney beans. Simmer uncovered for 15 to 20 minutes, until a spoon leaves a trail.
  - Top each bowl with the sour cream, cheddar, jalapeños and cilantro. Serve with the lime, and tortilla chips if you like.
