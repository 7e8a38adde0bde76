name: Steak au Poivre
aliases: [Filet au Poivre, Peppercorn Steak]
description: Tenderloin steaks in a crust of cracked pepper are finished with a brandy and cream sauce from the same pan.
cuisine: french
servings: 4
timeMin: 60
cookware: [30 cm heavy skillet, mortar and pestle, instant-read thermometer]
applianceIds: [skillet]
tasteTags: [savory, spicy]
courseTags: [main]
methodTags: [fry]
mealTimes: [dinner]
ingredients:
  - { ingredientId: beef-tenderloin, quantity: 680, unit: g, note: cut into steaks 3.5 cm thick }
  - { ingredientId: salt, quantity: 0.75, unit: tsp }
  - { ingredientId: black-peppercorns, quantity: 4, unit: tsp }
  - { ingredientId: vegetable-oil, quantity: 1, unit: tbsp }
  - { ingredientId: butter, quantity: 2, unit: tbsp }
  - { ingredientId: thyme, quantity: 4, unit: sprig }
  - { ingredientId: shallot, quantity: 2, unit: whole, note: minced }
  # eatenFraction excludes the alcohol that evaporates.
  - { ingredientId: brandy, quantity: 4, unit: tbsp, eatenFraction: 0.5 }
  - { ingredientId: beef-stock, quantity: 180, unit: ml, note: gluten-free if needed }
  - { ingredientId: heavy-cream, quantity: 160, unit: ml }
  - { ingredientId: green-peppercorns, quantity: 3, unit: tsp, note: 'in brine, drained' }
  - { ingredientId: parsley, quantity: 1, unit: tbsp, note: chopped }
steps:
  - Pat the beef tenderloin dry and season it with the salt. Coarsely crush the black peppercorns and press them onto both sides. Let stand for 20 minutes.
  - Heat the oil in a skillet on medium-high until it shimmers. Sear the steaks for 4 minutes, until crusted underneath.
  - Turn them, lower the heat to medium and add the butter and thyme.
  - Baste for 6 to 8 minutes, until the center reads 63 °C. For medium-rare, stop sooner at 54 °C, which is below the USDA minimum.
  - Rest the steaks on a warm plate for at least 5 minutes. Meanwhile, cook the shallots in the skillet for 2 minutes, until soft.
  - Turn off the burner and add the brandy from a cup, standing back, as it can ignite. Return to medium and simmer for 1 minute, until almost dry.
  - Add the beef stock and boil for 3 minutes, until reduced by half. Add the heavy cream and green peppercorns and simmer for 3 minutes, until it coats a spoon.
  - Return the steaks with their juices and spoon the sauce over them. Scatter with the parsley.
