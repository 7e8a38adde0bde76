name: Carne Asada Tacos
aliases: [Tacos de Carne Asada, Steak Tacos]
description: Citrus-marinated skirt steak is grilled hard, chopped and piled on doubled corn tortillas with onion and cilantro.
cuisine: mexican
servings: 4
timeMin: 100
cookware: [57 cm charcoal or gas grill, instant-read thermometer]
applianceIds: [grill]
tasteTags: [smoky, savory, fresh]
courseTags: [main]
methodTags: [grill]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: skirt-steak, quantity: 600, unit: g }
  # eatenFraction excludes the discarded marinade, here and in the rows below.
  - { ingredientId: orange-juice, quantity: 80, unit: ml, eatenFraction: 0.4 }
  - { ingredientId: lime-juice, quantity: 3, unit: tbsp, eatenFraction: 0.4 }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp, eatenFraction: 0.4 }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: minced }
  - { ingredientId: cumin, quantity: 1, unit: tsp }
  - { ingredientId: chili-powder, quantity: 2, unit: tsp, note: mild blend }
  - { ingredientId: salt, quantity: 1.25, unit: tsp, eatenFraction: 0.7 }
  - { ingredientId: corn-tortilla, quantity: 16, unit: whole, note: small }
  - { ingredientId: white-onion, quantity: 1, unit: whole, note: finely diced }
  - { ingredientId: cilantro, quantity: 8, unit: tbsp, note: chopped }
  - { ingredientId: salsa-verde, quantity: 120, unit: g }
  - { ingredientId: radish, quantity: 4, unit: whole, note: thinly sliced }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Whisk the orange juice, lime juice, oil, garlic, cumin, chili powder and salt. Turn the skirt steak in it and refrigerate for 1 hour.
  - Heat the grill to high, about 15 minutes. Lift out the steak, pat it dry and discard the marinade.
  - Grill for 3 to 4 minutes a side, until well charred and the thickest part reads 63 °C.
  - Rest the steak for 5 minutes. Meanwhile, grill the corn tortillas for 20 seconds a side, until soft and spotted, and wrap them in a towel.
  - Slice the steak thinly across the grain, then chop it into small pieces.
  - Stack the tortillas in pairs and fill them with the steak, onion and cilantro. Serve with the salsa verde, radishes and lime.
