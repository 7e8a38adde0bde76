name: Caramel Flan
aliases: [Flan Napolitano, Flan de Caramelo, Crème Caramel]
description: A silky vanilla custard turns out under its own pool of dark caramel, with fresh berries to cut the sweetness.
cuisine: mexican
servings: 8
timeMin: 400
cookware:
  [
    '20 cm round solid cake pan, 6 cm deep',
    33 × 23 cm baking dish,
    1 L saucepan,
    fine strainer,
    instant-read thermometer,
  ]
applianceIds: [oven, baking-dish, saucepan]
tasteTags: [sweet]
courseTags: [dessert]
methodTags: [bake]
mealTimes: [dinner, snack]
ingredients:
  - { ingredientId: sugar, quantity: 150, unit: g }
  - { ingredientId: water, quantity: 45, unit: ml }
  - { ingredientId: egg, quantity: 5, unit: whole }
  - { ingredientId: condensed-milk, quantity: 400, unit: g }
  - { ingredientId: evaporated-milk, quantity: 350, unit: ml }
  - { ingredientId: vanilla-extract, quantity: 2, unit: tsp }
  - { ingredientId: salt, quantity: 0.25, unit: tsp }
  - { ingredientId: raspberry, quantity: 100, unit: g }
  - { ingredientId: blackberry, quantity: 60, unit: g }
  - { ingredientId: blueberry, quantity: 60, unit: g }
  - { ingredientId: mint, quantity: 6, unit: leaf }
steps:
  - Heat the oven to 160 °C and put a kettle on to boil. Set a round cake pan inside a baking dish.
  - Stir the sugar and water in a saucepan on medium until clear. Boil without stirring for 8 to 10 minutes, until deep amber.
  - Pour the caramel into the cake pan and tilt to coat the base, wearing oven mitts, as it is very hot. Leave for 5 minutes to harden.
  - Gently whisk the eggs, condensed milk, evaporated milk, vanilla extract and salt for 1 minute, until smooth but not foamy. Strain over the caramel.
  - Cover the pan with foil and set the dish in the oven. Fill the dish from the kettle to halfway up the pan.
  - Bake for 55 to 70 minutes, until the edge is set. The center should wobble like jelly and read about 80 °C.
  - Lift out the pan and cool it for 1 hour. Refrigerate for at least 4 hours, until cold and firm.
  - Run a knife around the edge, cover with a rimmed plate and flip. Top with the raspberries, blackberries, blueberries and mint.
