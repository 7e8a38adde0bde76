name: Lomo Saltado
aliases: [Peruvian Beef Stir-Fry]
description: Lima's favorite stir-fry sears steak with red onion, tomato and ají amarillo, with both fries and rice to catch the juices.
cuisine: peruvian
servings: 4
timeMin: 45
cookware: [35 cm wok, 5 L air fryer, 2 L saucepan with lid]
applianceIds: [wok, air-fryer, saucepan]
tasteTags: [savory, sour]
courseTags: [main]
methodTags: [stir-fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: sirloin-steak, quantity: 500, unit: g, note: cut into strips 1.5 cm thick }
  - { ingredientId: rice, quantity: 200, unit: g, note: rinsed }
  - { ingredientId: water, quantity: 350, unit: ml }
  - { ingredientId: french-fries, quantity: 400, unit: g, note: frozen }
  - { ingredientId: cumin, quantity: 0.5, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: salt, quantity: 0.25, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 2, unit: tbsp, note: divided }
  - { ingredientId: red-onion, quantity: 2, unit: whole, note: cut into wedges }
  - { ingredientId: aji-amarillo, quantity: 1, unit: whole, note: seeded and cut into strips }
  - { ingredientId: garlic, quantity: 3, unit: clove, note: minced }
  - { ingredientId: tomato, quantity: 3, unit: whole, note: 'firm, cut into wedges' }
  - { ingredientId: soy-sauce, quantity: 3, unit: tbsp }
  - { ingredientId: red-wine-vinegar, quantity: 2, unit: tbsp }
  - { ingredientId: cilantro, quantity: 3, unit: tbsp, note: chopped }
steps:
  - Bring the rice and water to a boil in a saucepan. Cover and cook on low for 15 minutes, until tender, then keep it covered off the heat. Go on to the next step while it cooks.
  - Air-fry the French fries at 200 °C for 15 to 18 minutes, shaking twice, until golden and crisp. While they cook, start the stir-fry.
  - Pat the sirloin steak dry and season it with the cumin, black pepper and salt.
  - Heat half the oil in a wok on high until it smokes. Sear the steak in two batches, 3 minutes each, until browned and 63 °C. Turn off the heat and rest the steak on a plate for 3 minutes.
  - Add the rest of the oil, the red onions and ají amarillo. Stir-fry on high for 2 minutes, until charred but crunchy.
  - Add the garlic and tomatoes and toss for 1 minute, until hot but still holding their shape.
  - Return the steak and pour in the soy sauce and red wine vinegar. Toss for 30 seconds, until bubbling.
  - Scatter with the cilantro and serve at once with the fries and rice.
