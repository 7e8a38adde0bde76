name: Mango Sticky Rice
aliases: [Khao Niao Mamuang]
description: Warm steamed rice drinks up sweet, lightly salted coconut milk and is served beside slices of ripe mango.
cuisine: thai
servings: 4
timeMin: 310
cookware: [25 cm steamer, 1 L saucepan, cheesecloth]
applianceIds: [steamer, saucepan]
tasteTags: [sweet, fresh]
courseTags: [dessert]
methodTags: [steam]
mealTimes: [snack, dinner]
ingredients:
  - { ingredientId: sticky-rice, quantity: 200, unit: g }
  - { ingredientId: split-mung-beans, quantity: 1, unit: tbsp }
  - { ingredientId: coconut-milk, quantity: 300, unit: ml, note: 'full-fat, well stirred' }
  - { ingredientId: sugar, quantity: 5, unit: tbsp }
  - { ingredientId: salt, quantity: 0.5, unit: tsp }
  - { ingredientId: cornstarch, quantity: 1, unit: tsp }
  - { ingredientId: mango, quantity: 2, unit: whole, note: ripe }
  - { ingredientId: mint, quantity: 8, unit: leaf }
steps:
  - Rinse the sticky rice until the water runs clear. Soak it in cold water for 4 hours, and soak the split mung beans in a separate cup.
  - Drain the rice and spread it in a steamer lined with cheesecloth. Cover and steam over boiling water for 25 minutes, turning it halfway, until translucent and tender. While it steams, make the toppings.
  - Drain and dry the beans. Toast them in a dry saucepan on medium-low for 6 to 8 minutes, until golden and crisp, and tip them out.
  - Warm the coconut milk, sugar and salt in the saucepan for 3 minutes, stirring, until dissolved and steaming.
  - Put the hot rice in a bowl and stir in two thirds of the coconut milk. Cover for 20 minutes, until absorbed.
  - Whisk the cornstarch into the cooled coconut milk left in the pan. Simmer for 1 minute, until it coats a spoon.
  - Peel and slice the mangoes and arrange them beside mounds of the rice. Spoon the sauce over the rice and top with the beans and mint.
