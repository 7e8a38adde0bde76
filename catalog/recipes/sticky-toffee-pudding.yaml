name: Sticky Toffee Pudding
aliases: [Sticky Date Pudding, Sticky Toffee Cake]
description: A dark, tender date sponge is soaked in hot toffee sauce and topped with pecans and vanilla ice cream.
cuisine: british
servings: 9
timeMin: 85
cookware: [20 cm square baking dish, 2 L saucepan, electric mixer]
applianceIds: [oven, baking-dish, saucepan]
tasteTags: [sweet]
courseTags: [dessert]
methodTags: [bake]
mealTimes: [dinner]
ingredients:
  - { ingredientId: date, quantity: 200, unit: g, note: pitted and chopped }
  - { ingredientId: water, quantity: 240, unit: ml, note: boiling }
  - { ingredientId: baking-soda, quantity: 1, unit: tsp }
  - { ingredientId: butter, quantity: 12, unit: tbsp, note: 'soft, divided' }
  - { ingredientId: brown-sugar, quantity: 280, unit: g, note: divided }
  - { ingredientId: egg, quantity: 2, unit: whole }
  - { ingredientId: molasses, quantity: 1, unit: tbsp }
  - { ingredientId: vanilla-extract, quantity: 1, unit: tsp }
  - { ingredientId: flour, quantity: 180, unit: g }
  - { ingredientId: baking-powder, quantity: 1.5, unit: tsp }
  - { ingredientId: salt, quantity: 0.5, unit: tsp, note: divided }
  - { ingredientId: heavy-cream, quantity: 200, unit: ml }
  - { ingredientId: vanilla-ice-cream, quantity: 400, unit: g }
  - { ingredientId: pecans, quantity: 40, unit: g, note: toasted and chopped }
steps:
  - Heat the oven to 180 °C and line a baking dish with parchment.
  - Cover the dates with the boiling water and stir in the baking soda. Soak for 15 minutes, until soft, then mash them in their liquid.
  - Beat half the butter with half the brown sugar for 3 minutes, until fluffy. Beat in the eggs one by one, then the molasses and vanilla extract.
  - Fold in the flour, baking powder and half the salt, then the dates, just until no dry streaks remain.
  - Scrape into the dish. Bake for 30 to 35 minutes, until springy and a skewer comes out clean. While it bakes, make the toffee.
  - Melt the rest of the butter, sugar and salt in a saucepan on medium. Add the heavy cream and simmer for 3 minutes, until the toffee coats a spoon.
  - Prick the hot sponge all over and pour on a third of the toffee. Leave for 15 minutes, until it soaks in.
  - Gently rewarm the rest of the toffee. Cut the sponge into squares and top with the vanilla ice cream, toffee and pecans.
