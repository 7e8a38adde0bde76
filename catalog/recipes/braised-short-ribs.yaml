name: Braised Short Ribs
aliases: [Red Wine Short Ribs]
description: Bone-in ribs braise in red wine until they barely hold together, then settle onto mashed potatoes with their own gravy.
cuisine: american
servings: 6
timeMin: 245
cookware: [6 L Dutch oven, 4 L saucepan, fine strainer, potato masher]
applianceIds: [dutch-oven, oven, saucepan]
tasteTags: [savory]
courseTags: [main]
methodTags: [braise]
mealTimes: [dinner]
ingredients:
  # eatenFraction excludes the bones (SR28 gives 27% refuse), connective tissue and skimmed fat.
  - {
      ingredientId: beef-short-ribs,
      quantity: 2000,
      unit: g,
      note: 'bone-in, trimmed of surface fat, cut into 8 cm lengths',
      eatenFraction: 0.65,
    }
  - { ingredientId: salt, quantity: 2, unit: tsp, note: divided }
  - { ingredientId: black-pepper, quantity: 1, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 1, unit: tbsp }
  # eatenFraction excludes the strained vegetables, here and in the next 3 rows.
  - { ingredientId: onion, quantity: 1, unit: whole, note: chopped, eatenFraction: 0.3 }
  - { ingredientId: carrot, quantity: 2, unit: whole, note: chopped, eatenFraction: 0.3 }
  - { ingredientId: celery, quantity: 2, unit: stalk, note: chopped, eatenFraction: 0.3 }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: crushed, eatenFraction: 0.3 }
  - { ingredientId: tomato-paste, quantity: 2, unit: tbsp }
  - { ingredientId: flour, quantity: 15, unit: g }
  # eatenFraction excludes the alcohol that evaporates.
  - { ingredientId: red-wine, quantity: 500, unit: ml, note: dry, eatenFraction: 0.5 }
  - { ingredientId: beef-stock, quantity: 500, unit: ml }
  - { ingredientId: thyme, quantity: 6, unit: sprig }
  - { ingredientId: potato, quantity: 1200, unit: g, note: peeled and quartered }
  - { ingredientId: butter, quantity: 4, unit: tbsp }
  - { ingredientId: milk, quantity: 180, unit: ml, note: warm }
  - { ingredientId: parsley, quantity: 2, unit: tbsp, note: chopped }
  - { ingredientId: flaky-salt, quantity: 0.25, unit: tsp }
steps:
  - Heat the oven to 160 °C. Pat the beef short ribs dry and season them with the black pepper and half the salt.
  - Heat the oil in a Dutch oven on medium-high. Sear the ribs in two batches, 10 minutes each, until deeply browned. Set them aside and pour off most of the fat.
  - Cook the onion, carrots and celery on medium for 6 minutes, until golden. Stir in the garlic, tomato paste and flour for 1 minute, until brick red.
  - Stir in the red wine, scraping the base. Boil for 8 minutes, until reduced by half.
  - Add the beef stock, thyme and ribs and bring to a simmer. Cover and braise in the oven for 2 hours 15 minutes, until nearly tender.
  - Leave the ribs in the oven while you make the mash. Cover the potatoes with cold water in a saucepan and bring to a boil. Simmer for 18 to 20 minutes, until soft right through.
  - Drain and mash them with the butter, milk and the rest of the salt until smooth. Cover to keep warm.
  - When a fork twists easily in the meat, lift out the ribs and cover them with foil. Strain the liquid, skim off the fat and boil it for 8 to 10 minutes, until it coats a spoon.
  - Set the ribs on the mashed potatoes and spoon the gravy over them. Finish with the parsley and flaky salt.
