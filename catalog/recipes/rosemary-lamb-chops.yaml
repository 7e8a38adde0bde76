name: Rosemary Lamb Chops
aliases: [Paidakia, Grilled Lamb Cutlets]
description: Rib chops rubbed with rosemary and garlic are grilled taverna style, with charred lemon to squeeze over them.
cuisine: greek
servings: 4
timeMin: 70
cookware: [57 cm charcoal or gas grill, instant-read thermometer]
applianceIds: [grill]
tasteTags: [savory, smoky]
courseTags: [main]
methodTags: [grill]
mealTimes: [dinner]
ingredients:
  # eatenFraction excludes the bones and the rendered fat.
  - { ingredientId: lamb-chop, quantity: 900, unit: g, note: 'frenched rib chops, 2.5 cm thick', eatenFraction: 0.6 }
  - { ingredientId: garlic, quantity: 1, unit: head, note: halved crosswise }
  - { ingredientId: rosemary, quantity: 4, unit: sprig, note: leaves chopped }
  - { ingredientId: oregano, quantity: 1, unit: tsp }
  - { ingredientId: salt, quantity: 0.75, unit: tsp }
  - { ingredientId: black-pepper, quantity: 0.5, unit: tsp }
  # eatenFraction excludes the oil that drips off on the grill.
  - { ingredientId: olive-oil, quantity: 3, unit: tbsp, note: divided, eatenFraction: 0.7 }
  - { ingredientId: lemon, quantity: 2, unit: whole, note: halved }
  - { ingredientId: flaky-salt, quantity: 0.25, unit: tsp }
steps:
  - Peel and mince the top half of the garlic. Mix it with the rosemary, oregano, salt, black pepper and two thirds of the olive oil.
  - Rub this over the lamb chops and marinate for 45 minutes while you get the grill going.
  - Heat the grill to medium-high, about 15 minutes, leaving one side cooler.
  - Drizzle the root half of the garlic with the rest of the oil and wrap it in foil. Cook it on the cooler side, lid down, for 30 minutes, until soft.
  - Grill the chops on the hot side for 3 to 4 minutes a side, until browned and 63 °C inside. Move them away from any flames.
  - Rest the chops for 5 minutes. Meanwhile, grill the lemons cut side down for 3 minutes, until charred.
  - Sprinkle the chops with the flaky salt and their resting juices. Serve with the lemons and soft garlic for squeezing.
