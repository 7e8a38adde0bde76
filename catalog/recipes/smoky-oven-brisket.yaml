name: Smoky Oven Brisket
aliases: [Texas-Style Brisket, Barbecue Brisket, BBQ Brisket, Smoked Brisket]
description: An overnight rub and a long, low roast give brisket a dark, peppery bark and juicy slices without a smoker.
cuisine: american
servings: 10
timeMin: 870
cookware: [40 × 30 cm roasting pan with rack, heavy-duty foil, instant-read thermometer]
applianceIds: [oven]
tasteTags: [smoky, savory]
courseTags: [main]
methodTags: [slow-cook, roast]
mealTimes: [dinner]
ingredients:
  # eatenFraction excludes the rendered fat that is skimmed off.
  - { ingredientId: beef-brisket, quantity: 2300, unit: g, note: fat trimmed to 5 mm, eatenFraction: 0.85 }
  - { ingredientId: smoked-paprika, quantity: 3, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 2, unit: tbsp }
  - { ingredientId: black-pepper, quantity: 4, unit: tsp, note: coarsely ground }
  - { ingredientId: salt, quantity: 3, unit: tsp }
  - { ingredientId: garlic-powder, quantity: 2, unit: tsp }
  - { ingredientId: onion-powder, quantity: 2, unit: tsp }
  - { ingredientId: cumin, quantity: 1, unit: tsp }
  - { ingredientId: mustard, quantity: 2, unit: tbsp }
  - { ingredientId: water, quantity: 350, unit: ml }
  - { ingredientId: flaky-salt, quantity: 0.25, unit: tsp }
  - { ingredientId: dill-pickle, quantity: 20, unit: slice }
  - { ingredientId: red-onion, quantity: 1, unit: whole, note: sliced into thin rings }
  - { ingredientId: parsley, quantity: 1, unit: tbsp, note: leaves only }
steps:
  - Mix the smoked paprika, brown sugar, black pepper, salt, garlic powder, onion powder and cumin until no lumps remain.
  - Pat the beef brisket dry, smear it with the mustard and press on the rub. Cover and refrigerate for 8 hours, or overnight.
  - Heat the oven to 150 °C. Set the brisket fat side up on a rack in a roasting pan. Pour the water underneath and seal the pan tightly with foil.
  - Roast for 4 hours, until the thickest part reads about 90 °C. It is safe from 63 °C, but needs far more heat to turn tender.
  - Uncover and roast for about 1 hour, until the crust is dark and a skewer slides in with no resistance.
  - Cover loosely and rest for 1 hour, so the juices settle. Skim the fat from the liquid in the pan.
  - Slice across the grain, as thick as a pencil. Moisten with the pan juices and sprinkle with the flaky salt. Serve with the dill pickles, red onion and parsley.
