name: Thai Beef Salad
aliases: [Yam Nua, Yum Neua]
description: Warm seared steak, cool cucumber and handfuls of herbs meet in a hot and sour lime dressing.
cuisine: thai
servings: 4
timeMin: 35
cookware: [30 cm cast-iron skillet, mortar and pestle, instant-read thermometer]
applianceIds: [skillet]
tasteTags: [spicy, sour, fresh]
courseTags: [salad, main]
methodTags: [fry]
mealTimes: [lunch, dinner]
ingredients:
  - { ingredientId: sirloin-steak, quantity: 500, unit: g, note: cut 2.5 cm thick }
  - { ingredientId: sticky-rice, quantity: 1, unit: tbsp, note: uncooked }
  - { ingredientId: soy-sauce, quantity: 1, unit: tbsp }
  - { ingredientId: vegetable-oil, quantity: 1, unit: tbsp }
  - { ingredientId: lime-juice, quantity: 4, unit: tbsp }
  - { ingredientId: fish-sauce, quantity: 2, unit: tbsp }
  - { ingredientId: brown-sugar, quantity: 1, unit: tbsp }
  - { ingredientId: red-chili, quantity: 2, unit: whole, note: thinly sliced }
  - { ingredientId: cucumber, quantity: 1, unit: whole, note: sliced }
  - { ingredientId: cherry-tomato, quantity: 200, unit: g, note: halved }
  - { ingredientId: red-onion, quantity: 0.5, unit: whole, note: thinly sliced }
  - { ingredientId: mint, quantity: 0.5, unit: cup, note: leaves only }
  - { ingredientId: cilantro, quantity: 6, unit: tbsp, note: roughly chopped }
  - { ingredientId: lettuce, quantity: 8, unit: leaf }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Rub the sirloin steak with the soy sauce and set it aside.
  - Toast the sticky rice in a dry skillet on medium for 5 minutes, shaking often, until deep golden. Pound it to a coarse powder.
  - Heat the oil in the skillet on medium-high. Pat the steak dry and sear it for 4 minutes, until well browned underneath.
  - Turn and cook for 4 to 5 minutes, until the center reads 63 °C. For medium-rare, stop sooner at 54 °C, which is below the USDA minimum.
  - Rest the steak for 5 minutes. Meanwhile, stir the lime juice, fish sauce, brown sugar and red chilies in a large bowl until the sugar dissolves.
  - Slice the steak thinly across the grain. Toss it in the dressing with the cucumber, cherry tomatoes, red onion, mint and cilantro.
  - Line a platter with the lettuce and pile the salad on top. Sprinkle with the toasted rice and serve with the lime.
