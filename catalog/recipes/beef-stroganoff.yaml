name: Beef Stroganoff
aliases: [Govyadina po-Stroganovski, Beef Stroganov]
description: Quickly seared steak and golden mushrooms are folded into a tangy sour cream sauce over wide egg noodles.
cuisine: russian
servings: 4
timeMin: 45
cookware: [30 cm skillet, 6 L stockpot]
applianceIds: [skillet, stockpot]
tasteTags: [savory]
courseTags: [main]
methodTags: [fry, boil]
mealTimes: [dinner]
ingredients:
  - { ingredientId: sirloin-steak, quantity: 500, unit: g, note: cut into strips 1 cm thick }
  - { ingredientId: salt, quantity: 0.75, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 1, unit: tbsp }
  - { ingredientId: butter, quantity: 2, unit: tbsp }
  - { ingredientId: button-mushroom, quantity: 300, unit: g, note: sliced }
  - { ingredientId: onion, quantity: 1, unit: whole, note: thinly sliced }
  - { ingredientId: egg-noodles, quantity: 280, unit: g, note: wide }
  - { ingredientId: flour, quantity: 15, unit: g }
  - { ingredientId: beef-stock, quantity: 300, unit: ml }
  - { ingredientId: dijon-mustard, quantity: 1, unit: tbsp }
  - { ingredientId: sour-cream, quantity: 180, unit: g, note: at room temperature }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
steps:
  - Put a stockpot of lightly salted water on to boil. Pat the sirloin steak dry and season it with the salt and black pepper.
  - Heat the oil in a skillet on high. Sear the steak in two batches, 2 to 3 minutes each, until browned and 63 °C. Turn off the heat and rest the steak on a plate for 3 minutes.
  - Melt the butter in the skillet on medium-high. Fry the button mushrooms and onion for 8 to 10 minutes, until dry and golden.
  - Boil the egg noodles for 7 to 8 minutes, until just tender. While they boil, finish the sauce.
  - Stir the flour into the skillet on medium for 1 minute. Add the beef stock and Dijon mustard and simmer for 4 minutes, until it coats a spoon.
  - Turn the heat to low. Stir in the sour cream and the steak with its juices. Warm for 1 minute, until steaming, without letting it boil.
  - Drain the noodles, spoon the stroganoff over them and scatter with the parsley.
