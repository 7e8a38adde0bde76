name: Mince Pies
aliases: [Mincemeat Pies, Christmas Pies]
description: Buttery star-topped tarts, one for each person, are filled the old way with brandied fruit, spice and beef suet.
cuisine: british
servings: 12
timeMin: 150
cookware: [12-cup muffin pan, 2 L saucepan, 9 cm fluted cutter, 6 cm star cutter, rolling pin]
applianceIds: [oven, saucepan]
tasteTags: [sweet]
courseTags: [dessert]
methodTags: [bake]
mealTimes: [snack]
ingredients:
  - { ingredientId: raisins, quantity: 60, unit: g }
  - { ingredientId: golden-raisins, quantity: 60, unit: g }
  - { ingredientId: currants, quantity: 60, unit: g }
  - { ingredientId: candied-orange-peel, quantity: 25, unit: g, note: finely chopped }
  - { ingredientId: apple, quantity: 0.5, unit: whole, note: peeled and grated }
  - { ingredientId: beef-suet, quantity: 30, unit: g, note: shredded }
  - { ingredientId: brown-sugar, quantity: 4, unit: tbsp }
  - { ingredientId: orange-juice, quantity: 60, unit: ml }
  - { ingredientId: cinnamon, quantity: 0.5, unit: tsp }
  - { ingredientId: allspice, quantity: 0.25, unit: tsp }
  - { ingredientId: nutmeg, quantity: 0.25, unit: tsp }
  - { ingredientId: brandy, quantity: 2, unit: tbsp }
  - { ingredientId: flour, quantity: 190, unit: g }
  - { ingredientId: salt, quantity: 0.25, unit: tsp }
  - { ingredientId: powdered-sugar, quantity: 30, unit: g, note: divided }
  - { ingredientId: butter, quantity: 7, unit: tbsp, note: 'cold, diced' }
  - { ingredientId: egg-yolk, quantity: 1, unit: whole }
  - { ingredientId: water, quantity: 30, unit: ml, note: cold }
steps:
  - Put the raisins, golden raisins, currants, candied orange peel, apple, beef suet, brown sugar, orange juice, cinnamon, allspice and nutmeg in a saucepan.
  - Stir on low for 12 to 15 minutes, until plump and glossy. Off the heat, add the brandy. Spread on a plate and cool for 1 hour while you make the pastry.
  - Mix the flour, salt and two thirds of the powdered sugar. Rub in the butter until it looks like crumbs.
  - Stir in the egg yolk and water and press just until a dough forms. Flatten, wrap and chill for 45 minutes, until firm.
  - Heat the oven to 190 °C. Roll the dough 3 mm thick, cut 9 cm rounds and press them into a muffin pan. Reroll the scraps and cut a star for each.
  - Fill the shells three quarters full with the fruit and lay the stars on top.
  - Bake for 20 to 22 minutes, until the pastry is golden and the filling bubbles.
  - Cool in the pan for 15 minutes, until firm enough to lift out. Dust with the rest of the powdered sugar.
