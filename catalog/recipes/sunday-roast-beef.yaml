name: Sunday Roast Beef
aliases: [Roast Topside, Sunday Roast]
description: A mustard and rosemary crusted roast is carved thin and served with potatoes, carrots and the juices from the same pan.
cuisine: british
servings: 6
timeMin: 170
cookware: [40 × 30 cm flameproof roasting pan, 4 L saucepan, instant-read thermometer]
applianceIds: [oven, saucepan]
tasteTags: [savory]
courseTags: [main]
methodTags: [roast]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: top-round, quantity: 1400, unit: g, note: rolled and tied }
  - { ingredientId: salt, quantity: 2, unit: tsp, note: divided }
  - { ingredientId: potato, quantity: 1000, unit: g, note: peeled and cut into 5 cm chunks }
  - { ingredientId: beef-fat, quantity: 3, unit: tbsp }
  - { ingredientId: dijon-mustard, quantity: 1, unit: tbsp }
  - { ingredientId: rosemary, quantity: 3, unit: sprig, note: leaves chopped }
  - { ingredientId: thyme, quantity: 4, unit: sprig, note: leaves only }
  - { ingredientId: black-pepper, quantity: 1, unit: tsp }
  - { ingredientId: carrot, quantity: 8, unit: whole, note: peeled and left whole }
  - { ingredientId: beef-stock, quantity: 300, unit: ml, note: gluten-free if needed }
  - { ingredientId: flaky-salt, quantity: 0.25, unit: tsp }
steps:
  - Heat the oven to 180 °C. Pat the top round dry and rub it with three quarters of the salt. Let it stand for 30 minutes while you start the vegetables.
  - Cover the potatoes with water in a saucepan and bring to a boil. Simmer for 8 minutes, until soft at the edges. Drain and shake them in the saucepan to roughen them.
  - Melt the beef fat in a roasting pan on medium-high. Sear the meat for 8 minutes, turning, until brown all over, then take the pan off the heat.
  - Brush the meat with the Dijon mustard and press on the rosemary, thyme and black pepper.
  - Add the potatoes and carrots around it. Turn them until glossy and sprinkle with the rest of the salt.
  - Roast for 65 to 80 minutes, until the center reads 63 °C. For medium-rare, check after 50 minutes and stop at 54 °C, which is below the USDA minimum.
  - Move the meat and carrots to a warm plate and rest under foil for 20 minutes. Meanwhile, raise the oven to 230 °C, turn the potatoes and roast them until crisp.
  - Lift out the potatoes and spoon off the fat. Set the pan on the stove, keeping your oven mitts on. Add the beef stock and resting juices and boil for 4 minutes, scraping, until reduced by a third.
  - Remove the string and carve thinly across the grain. Sprinkle with the flaky salt and serve with the vegetables and pan juices.
