name: Mongolian Beef
aliases: [Menggu Niurou]
description: Crisp-edged flank steak and plenty of scallions in a sticky soy and brown sugar glaze, spooned over jasmine rice.
cuisine: chinese-american
servings: 4
timeMin: 30
cookware: [35 cm wok, 2 L saucepan with lid]
applianceIds: [wok, saucepan]
tasteTags: [sweet, salty, savory]
courseTags: [main]
methodTags: [stir-fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: flank-steak, quantity: 500, unit: g, note: thinly sliced across the grain }
  - { ingredientId: jasmine-rice, quantity: 300, unit: g, note: rinsed }
  - { ingredientId: water, quantity: 450, unit: ml }
  - { ingredientId: cornstarch, quantity: 3, unit: tbsp }
  - { ingredientId: soy-sauce, quantity: 4, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 4, unit: tbsp }
  - { ingredientId: beef-stock, quantity: 80, unit: ml }
  - { ingredientId: vegetable-oil, quantity: 3, unit: tbsp }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: minced }
  - { ingredientId: ginger, quantity: 1, unit: tbsp, note: grated }
  - { ingredientId: dried-red-chili, quantity: 6, unit: whole, note: left whole, eatenFraction: 0 }
  - { ingredientId: scallion, quantity: 6, unit: whole, note: cut into short lengths }
  - { ingredientId: sesame-seeds, quantity: 2, unit: tsp, note: toasted }
steps:
  - Bring the rice and water to a boil in a saucepan. Cover and cook on low for 15 minutes, until tender, then turn off the heat.
  - While it cooks, toss the flank steak with the cornstarch until every slice is coated. In a cup, stir the soy sauce, brown sugar and beef stock until smooth.
  - Heat the oil in a wok on high until it shimmers. Sear the steak in two batches, 3 minutes each, until crisp at the edges and at least 63 °C. Turn off the heat and rest the steak on a plate for 3 minutes.
  - Turn the heat to medium and stir-fry the garlic, ginger and dried red chilies for 30 seconds, until fragrant. Pour in the soy sauce mixture and boil for 2 minutes, until syrupy.
  - Return the steak, add the scallions and toss for 1 minute, until glossy. Spoon over the rice and sprinkle with the sesame seeds.
