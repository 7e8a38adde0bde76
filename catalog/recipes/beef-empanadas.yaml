name: Beef Empanadas
aliases: [Empanadas de Carne]
description: Flaky baked turnovers, two for each person, hold cumin-scented beef, olives and egg and come with chimichurri for dipping.
cuisine: argentine
servings: 8
timeMin: 150
cookware: [30 cm skillet, 46 × 33 cm sheet pan, 1 L saucepan, 12 cm round cutter, rolling pin]
applianceIds: [oven, skillet, saucepan]
tasteTags: [savory]
courseTags: [starter]
methodTags: [bake]
mealTimes: [lunch, snack]
ingredients:
  - { ingredientId: lean-ground-beef, quantity: 400, unit: g }
  - { ingredientId: flour, quantity: 400, unit: g }
  - { ingredientId: salt, quantity: 1.5, unit: tsp, note: divided }
  - { ingredientId: butter, quantity: 8, unit: tbsp, note: 'cold, diced' }
  - { ingredientId: water, quantity: 150, unit: ml, note: cold }
  - { ingredientId: egg, quantity: 2, unit: whole }
  - { ingredientId: olive-oil, quantity: 6, unit: tbsp, note: divided }
  - { ingredientId: onion, quantity: 2, unit: whole, note: finely chopped }
  - { ingredientId: red-bell-pepper, quantity: 0.5, unit: whole, note: finely diced }
  - { ingredientId: paprika, quantity: 3, unit: tsp }
  - { ingredientId: cumin, quantity: 2, unit: tsp }
  - { ingredientId: green-olive, quantity: 60, unit: g, note: pitted and chopped }
  - { ingredientId: egg-yolk, quantity: 2, unit: whole, note: for glazing }
  - { ingredientId: parsley, quantity: 6, unit: tbsp, note: finely chopped }
  - { ingredientId: garlic, quantity: 2, unit: clove, note: minced }
  - { ingredientId: oregano, quantity: 1, unit: tsp }
  - { ingredientId: chili-flakes, quantity: 0.5, unit: tsp }
  - { ingredientId: red-wine-vinegar, quantity: 2, unit: tbsp }
steps:
  - Mix the flour with half the salt and rub in the butter until sandy. Add the water and knead for 2 minutes, until smooth. Wrap and chill for 1 hour while you make the filling.
  - Boil the eggs in a saucepan for 10 minutes, until hard. Cool, peel and chop them.
  - Heat a quarter of the olive oil in a skillet on medium. Cook the onions and red bell pepper for 8 minutes, until soft.
  - Add the lean ground beef, paprika, cumin and the rest of the salt. Cook for 6 minutes, breaking it up, until browned and 71 °C.
  - Fold in the green olives and chopped eggs. Spread the filling on a plate and chill for 30 minutes, until cool.
  - Heat the oven to 200 °C and line a sheet pan with parchment. Roll the dough 3 mm thick and cut it into 12 cm rounds, rerolling the scraps.
  - Mound filling on each round, leaving a wide border. Dampen the edge, fold it over, press to seal and twist the rim into a rope.
  - Set the empanadas on the pan. Beat the egg yolks and brush them thinly over the tops. Bake for 25 to 30 minutes, until deep golden. While they bake, mix the chimichurri.
  - Stir the parsley, garlic, oregano, chili flakes and red wine vinegar with the rest of the oil. Cool the empanadas for 5 minutes and serve with this dip.
