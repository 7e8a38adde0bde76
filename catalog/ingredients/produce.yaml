- id: onion
  name: onion
  pluralName: onions
  isPluralByMeasure: true
  aliases: [yellow onion, brown onion, Spanish onion]
  ndbNumber: '11282'
  nutritionPer100g: { kcal: 40, proteinG: 1.1, fatG: 0.1, carbsG: 9.34, fiberG: 1.7, sodiumMg: 4 }
  gramsPerUnit: { whole: 110, slice: 14, tbsp: 10, cup: 160 }
  tips:
    - Onions build flavor for only 40 kcal per 100 g, which makes it easier to cook with less salt.

- id: red-onion
  name: red onion
  pluralName: red onions
  aliases: [purple onion]
  parentId: onion
  ndbNumber: '11282'
  nutritionPer100g: { kcal: 40, proteinG: 1.1, fatG: 0.1, carbsG: 9.34, fiberG: 1.7, sodiumMg: 4 }
  gramsPerUnit: { whole: 110, slice: 14, tbsp: 10, cup: 160 }
  tips:
    - Red onion gets its color from anthocyanins, the pigments also found in berries. If it gives you heartburn raw, try it cooked.

- id: white-onion
  name: white onion
  pluralName: white onions
  aliases: []
  parentId: onion
  ndbNumber: '11282'
  nutritionPer100g: { kcal: 40, proteinG: 1.1, fatG: 0.1, carbsG: 9.34, fiberG: 1.7, sodiumMg: 4 }
  gramsPerUnit: { whole: 110, slice: 14, tbsp: 10, cup: 160 }
  tips:
    - Diced white onion is a crunchy topping with almost no fat or sodium.

- id: pearl-onion
  name: pearl onion
  pluralName: pearl onions
  isPluralByMeasure: true
  aliases: [baby onion, button onion, pickling onion]
  parentId: onion
  ndbNumber: '11282'
  isApproximate: true
  nutritionPer100g: { kcal: 40, proteinG: 1.1, fatG: 0.1, carbsG: 9.34, fiberG: 1.7, sodiumMg: 4 }
  gramsPerUnit: { cup: 160 }
  tips:
    - Fresh or frozen pearl onions are naturally low in sodium, unlike the pickled ones sold in jars.

- id: shallot
  name: shallot
  pluralName: shallots
  isPluralByMeasure: true
  aliases: [eschalot, banana shallot, echalion]
  componentIds: [onion]
  ndbNumber: '11677'
  nutritionPer100g: { kcal: 72, proteinG: 2.5, fatG: 0.1, carbsG: 16.8, fiberG: 3.2, sodiumMg: 12 }
  gramsPerUnit: { tbsp: 10, whole: 30 }
  tips:
    - Shallots contain fructans, which feed gut bacteria but can cause bloating in people with a sensitive gut.

- id: scallion
  name: scallion
  pluralName: scallions
  isPluralByMeasure: true
  aliases: [spring onion, green onion, salad onion]
  componentIds: [onion]
  ndbNumber: '11291'
  nutritionPer100g: { kcal: 32, proteinG: 1.83, fatG: 0.19, carbsG: 7.34, fiberG: 2.6, sodiumMg: 16 }
  gramsPerUnit: { tbsp: 6, cup: 100, whole: 15, stalk: 15, bunch: 105 }
  tips:
    - 'Use the green tops of scallions too: they hold most of the vitamin K and carotenoids.'

- id: leek
  name: leek
  pluralName: leeks
  isPluralByMeasure: true
  aliases: []
  ndbNumber: '11246'
  nutritionPer100g: { kcal: 61, proteinG: 1.5, fatG: 0.3, carbsG: 14.15, fiberG: 1.8, sodiumMg: 20 }
  gramsPerUnit: { cup: 89, whole: 89 }
  tips:
    - Leeks provide vitamin K and folate. Split and rinse them well, as soil hides between the layers.

- id: garlic
  name: garlic
  pluralName: garlic
  aliases: [garlic bulb]
  ndbNumber: '11215'
  nutritionPer100g: { kcal: 149, proteinG: 6.36, fatG: 0.5, carbsG: 33.06, fiberG: 2.1, sodiumMg: 17 }
  gramsPerUnit: { tsp: 2.8, cup: 136, clove: 3, whole: 3, head: 36 }
  tips:
    - Garlic adds a lot of flavor for about 4 kcal a clove, so it is a useful way to cut back on salt.

- id: ginger
  name: ginger
  pluralName: ginger
  aliases: [fresh ginger, ginger root, root ginger]
  ndbNumber: '11216'
  nutritionPer100g: { kcal: 80, proteinG: 1.82, fatG: 0.75, carbsG: 17.77, fiberG: 2, sodiumMg: 13 }
  gramsPerUnit: { tsp: 2, cup: 96, slice: 2.2 }
  tips:
    - Fresh ginger brings warmth with almost no sodium or fat. Large amounts can cause heartburn in some people.

- id: galangal
  name: galangal
  pluralName: galangal
  aliases: [galanga, Thai ginger, lengkuas]
  ndbNumber: '11216'
  isApproximate: true
  nutritionPer100g: { kcal: 80, proteinG: 1.82, fatG: 0.75, carbsG: 17.77, fiberG: 2, sodiumMg: 13 }
  gramsPerUnit: { tsp: 2, cup: 96, slice: 2.2 }
  tips:
    - Pounding fresh galangal into your own spice paste lets you control the salt, which is high in most jarred pastes.

- id: lemongrass
  name: lemongrass
  pluralName: lemongrass
  aliases: [lemon grass, serai]
  ndbNumber: '11972'
  nutritionPer100g: { kcal: 99, proteinG: 1.82, fatG: 0.49, carbsG: 25.31, fiberG: 0, sodiumMg: 6 }
  gramsPerUnit: { tbsp: 4.8, cup: 67, stalk: 14.4, whole: 14.4 }
  tips:
    - Lemongrass gives citrus flavor with almost no sodium. Slice it very finely or lift it out, as the fibers are hard to chew.

- id: makrut-lime-leaf
  name: makrut lime leaf
  pluralName: makrut lime leaves
  isPluralByMeasure: true
  aliases: [lime leaf, kaffir lime leaf]
  ndbNumber: '09156'
  isApproximate: true
  nutritionPer100g: { kcal: 47, proteinG: 1.5, fatG: 0.3, carbsG: 16, fiberG: 10.6, sodiumMg: 6 }
  gramsPerUnit: { whole: 0.5, leaf: 0.5 }
  tips:
    - Makrut lime leaves add aroma without salt or sugar. Whole leaves stay tough, so shred them finely or leave them on the plate.

- id: chili
  name: chili
  pluralName: chilies
  aliases:
    [
      chilli,
      chillies,
      chile,
      chiles,
      chilis,
      chili pepper,
      chilli pepper,
      chile pepper,
      hot pepper,
      habanero,
      Scotch bonnet,
      chipotle,
    ]
  ndbNumber: '11819'
  nutritionPer100g: { kcal: 40, proteinG: 1.87, fatG: 0.44, carbsG: 8.81, fiberG: 1.5, sodiumMg: 9 }
  gramsPerUnit: { cup: 150, whole: 14 }
  tips:
    - Fresh chilies are rich in vitamin C for their size. Wash your hands after cutting them, and keep them away from your eyes.

- id: red-chili
  name: red chili
  pluralName: red chilies
  isPluralByMeasure: true
  aliases:
    [
      red chilli,
      red chillies,
      red chile,
      red chili pepper,
      Fresno chili,
      long red chili,
      bird's eye chili,
      bird's eye chilli,
      Thai chili,
    ]
  parentId: chili
  ndbNumber: '11819'
  nutritionPer100g: { kcal: 40, proteinG: 1.87, fatG: 0.44, carbsG: 8.81, fiberG: 1.5, sodiumMg: 9 }
  gramsPerUnit: { cup: 150, whole: 14 }
  tips:
    - Most of a red chili's heat is in the pale ribs. Scrape them out if spicy food gives you heartburn.

- id: green-chili
  name: green chili
  pluralName: green chilies
  isPluralByMeasure: true
  aliases: [green chilli, green chillies, green chile, serrano, serrano pepper, poblano, poblano pepper, siling haba]
  parentId: chili
  ndbNumber: '11670'
  nutritionPer100g: { kcal: 40, proteinG: 2, fatG: 0.2, carbsG: 9.46, fiberG: 1.5, sodiumMg: 7 }
  gramsPerUnit: { cup: 150, whole: 14 }
  tips:
    - Green chilies add heat and some vitamin C with hardly any sodium, unlike most bottled hot sauces.

- id: jalapeno
  name: jalapeño
  pluralName: jalapeños
  isPluralByMeasure: true
  aliases: [jalapeño pepper, jalapeño chili]
  parentId: chili
  ndbNumber: '11979'
  nutritionPer100g: { kcal: 29, proteinG: 0.91, fatG: 0.37, carbsG: 6.5, fiberG: 2.8, sodiumMg: 3 }
  gramsPerUnit: { cup: 90, whole: 14 }
  tips:
    - A fresh jalapeño has almost no sodium, while the pickled slices in jars are very salty.

- id: aji-amarillo
  name: ají amarillo
  pluralName: ajíes amarillos
  aliases: [Peruvian yellow chili, yellow chili]
  parentId: chili
  ndbNumber: '11819'
  isApproximate: true
  nutritionPer100g: { kcal: 40, proteinG: 1.87, fatG: 0.44, carbsG: 8.81, fiberG: 1.5, sodiumMg: 9 }
  gramsPerUnit: { whole: 45 }
  tips:
    - Fresh or frozen ají amarillo is low in sodium. The jarred paste is salted, so season less if you use it.

- id: bell-pepper
  name: bell pepper
  pluralName: bell peppers
  isPluralByMeasure: true
  aliases: [sweet pepper, capsicum, mixed peppers]
  ndbNumber: '11821'
  nutritionPer100g: { kcal: 31, proteinG: 0.99, fatG: 0.3, carbsG: 6.03, fiberG: 2.1, sodiumMg: 4 }
  gramsPerUnit: { whole: 119, cup: 149 }
  tips:
    - Bell peppers are among the best sources of vitamin C, which helps the body absorb iron from beans and grains.

- id: red-bell-pepper
  name: red bell pepper
  pluralName: red bell peppers
  isPluralByMeasure: true
  aliases: [red pepper, red capsicum, pimiento]
  parentId: bell-pepper
  ndbNumber: '11821'
  nutritionPer100g: { kcal: 31, proteinG: 0.99, fatG: 0.3, carbsG: 6.03, fiberG: 2.1, sodiumMg: 4 }
  gramsPerUnit: { whole: 119, cup: 149 }
  tips:
    - One red bell pepper covers a day's vitamin C for under 40 kcal.

- id: green-bell-pepper
  name: green bell pepper
  pluralName: green bell peppers
  isPluralByMeasure: true
  aliases: [green pepper, green capsicum]
  parentId: bell-pepper
  ndbNumber: '11333'
  nutritionPer100g: { kcal: 20, proteinG: 0.86, fatG: 0.17, carbsG: 4.64, fiberG: 1.7, sodiumMg: 3 }
  gramsPerUnit: { whole: 119, cup: 149 }
  tips:
    - Green bell peppers are picked before they ripen, so they have less sugar than red ones and still plenty of vitamin C.

- id: yellow-bell-pepper
  name: yellow bell pepper
  pluralName: yellow bell peppers
  isPluralByMeasure: true
  aliases: [yellow pepper, yellow capsicum]
  parentId: bell-pepper
  ndbNumber: '11951'
  nutritionPer100g: { kcal: 27, proteinG: 1, fatG: 0.21, carbsG: 6.32, fiberG: 0.9, sodiumMg: 2 }
  gramsPerUnit: { whole: 119, cup: 149 }
  tips:
    - Cook yellow bell peppers quickly and leave a little crunch to keep more of their vitamin C.

- id: orange-bell-pepper
  name: orange bell pepper
  pluralName: orange bell peppers
  isPluralByMeasure: true
  aliases: [orange pepper, orange capsicum]
  parentId: bell-pepper
  ndbNumber: '11821'
  isApproximate: true
  nutritionPer100g: { kcal: 31, proteinG: 0.99, fatG: 0.3, carbsG: 6.03, fiberG: 2.1, sodiumMg: 4 }
  gramsPerUnit: { whole: 119, cup: 149 }
  tips:
    - Orange bell peppers owe their color to carotenoids, which are absorbed better with a little oil.

- id: tomato
  name: tomato
  pluralName: tomatoes
  isPluralByMeasure: true
  aliases: [plum tomato, Roma tomato, vine tomato, beefsteak tomato, beef tomato]
  ndbNumber: '11529'
  nutritionPer100g: { kcal: 18, proteinG: 0.88, fatG: 0.2, carbsG: 3.89, fiberG: 1.2, sodiumMg: 5 }
  gramsPerUnit: { whole: 123, slice: 20, cup: 180 }
  tips:
    - Tomatoes supply vitamin C and potassium. Cooking them with a little oil makes their lycopene easier to absorb.

- id: cherry-tomato
  name: cherry tomato
  pluralName: cherry tomatoes
  isPluralByMeasure: true
  aliases: [grape tomato, baby plum tomato]
  parentId: tomato
  ndbNumber: '11529'
  nutritionPer100g: { kcal: 18, proteinG: 0.88, fatG: 0.2, carbsG: 3.89, fiberG: 1.2, sodiumMg: 5 }
  gramsPerUnit: { whole: 17, cup: 149 }
  tips:
    - Cherry tomatoes have about 3 kcal each. Quarter them for young children, who can choke on whole ones.

- id: potato
  name: potato
  pluralName: potatoes
  isPluralByMeasure: true
  aliases: [russet potato, floury potato, baking potato, Yukon Gold, Maris Piper, spud]
  ndbNumber: '11352'
  nutritionPer100g: { kcal: 77, proteinG: 2.05, fatG: 0.09, carbsG: 17.49, fiberG: 2.1, sodiumMg: 6 }
  gramsPerUnit: { cup: 150, whole: 213 }
  tips:
    - Potatoes provide potassium and vitamin C with almost no fat. Cut away sprouts and green patches before cooking.

- id: baby-potato
  name: baby potato
  pluralName: baby potatoes
  isPluralByMeasure: true
  aliases: [new potato, salad potato, waxy potato, fingerling potato]
  parentId: potato
  ndbNumber: '11352'
  nutritionPer100g: { kcal: 77, proteinG: 2.05, fatG: 0.09, carbsG: 17.49, fiberG: 2.1, sodiumMg: 6 }
  gramsPerUnit: { cup: 150 }
  tips:
    - Leave the skins on baby potatoes for a little more fiber.

- id: sweet-potato
  name: sweet potato
  pluralName: sweet potatoes
  isPluralByMeasure: true
  aliases: [kumara]
  ndbNumber: '11507'
  nutritionPer100g: { kcal: 86, proteinG: 1.57, fatG: 0.05, carbsG: 20.12, fiberG: 3, sodiumMg: 55 }
  gramsPerUnit: { cup: 133, whole: 130 }
  tips:
    - Orange sweet potatoes are rich in beta-carotene and have 3 g of fiber per 100 g.

- id: butternut-squash
  name: butternut squash
  pluralName: butternut squash
  aliases: [butternut]
  ndbNumber: '11485'
  nutritionPer100g: { kcal: 45, proteinG: 1, fatG: 0.1, carbsG: 11.69, fiberG: 2, sodiumMg: 4 }
  gramsPerUnit: { cup: 140 }
  tips:
    - Butternut squash has about half the carbohydrate of sweet potato and cooks in the same time.

- id: carrot
  name: carrot
  pluralName: carrots
  isPluralByMeasure: true
  aliases: []
  ndbNumber: '11124'
  nutritionPer100g: { kcal: 41, proteinG: 0.93, fatG: 0.24, carbsG: 9.58, fiberG: 2.8, sodiumMg: 69 }
  gramsPerUnit: { whole: 61, cup: 128 }
  tips:
    - Carrots are rich in beta-carotene, which the body turns into vitamin A. Cooking makes it easier to absorb.

- id: turnip
  name: turnip
  pluralName: turnips
  isPluralByMeasure: true
  ndbNumber: '11564'
  nutritionPer100g: { kcal: 28, proteinG: 0.9, fatG: 0.1, carbsG: 6.43, fiberG: 1.8, sodiumMg: 67 }
  gramsPerUnit: { whole: 122, cup: 130 }
  tips:
    - Turnips can replace potatoes in a stew for less than half the carbohydrate.

- id: parsnip
  name: parsnip
  pluralName: parsnips
  isPluralByMeasure: true
  ndbNumber: '11298'
  nutritionPer100g: { kcal: 75, proteinG: 1.2, fatG: 0.3, carbsG: 17.99, fiberG: 4.9, sodiumMg: 10 }
  gramsPerUnit: { cup: 133 }
  tips:
    - Parsnips sweeten a stew and have almost 5 g of fiber per 100 g.

- id: celery
  name: celery
  pluralName: celery
  aliases: [celery stalk, celery stick, celery rib]
  ndbNumber: '11143'
  nutritionPer100g: { kcal: 16, proteinG: 0.69, fatG: 0.17, carbsG: 2.97, fiberG: 1.6, sodiumMg: 80 }
  gramsPerUnit: { tbsp: 7.5, cup: 101, stalk: 40, stick: 40, whole: 40 }
  tips:
    - Celery is mostly water, at 16 kcal per 100 g, so it stretches a sauce or stew without making it heavier.

- id: beet
  name: beet
  pluralName: beets
  isPluralByMeasure: true
  aliases: [beetroot, red beet]
  ndbNumber: '11080'
  nutritionPer100g: { kcal: 43, proteinG: 1.61, fatG: 0.17, carbsG: 9.56, fiberG: 2.8, sodiumMg: 78 }
  gramsPerUnit: { cup: 136, whole: 82 }
  tips:
    - Beets are a good source of folate. They can turn urine pink for a day or so, which is harmless.

- id: daikon
  name: daikon
  pluralName: daikon
  aliases: [mooli, daikon radish, white radish, labanos]
  componentIds: [radish]
  ndbNumber: '11430'
  nutritionPer100g: { kcal: 18, proteinG: 0.6, fatG: 0.1, carbsG: 4.1, fiberG: 1.6, sodiumMg: 21 }
  gramsPerUnit: { whole: 338 }
  tips:
    - Daikon adds bulk and some vitamin C to a soup for only 18 kcal per 100 g.

- id: radish
  name: radish
  pluralName: radishes
  isPluralByMeasure: true
  aliases: [red radish]
  ndbNumber: '11429'
  nutritionPer100g: { kcal: 16, proteinG: 0.68, fatG: 0.1, carbsG: 3.4, fiberG: 1.6, sodiumMg: 39 }
  gramsPerUnit: { cup: 116, whole: 4.5 }
  tips:
    - Sliced radishes give crunch at about 1 kcal each, a light swap for fried toppings.

- id: cabbage
  name: cabbage
  pluralName: cabbages
  aliases: [green cabbage, white cabbage]
  ndbNumber: '11109'
  nutritionPer100g: { kcal: 25, proteinG: 1.28, fatG: 0.1, carbsG: 5.8, fiberG: 2.5, sodiumMg: 18 }
  gramsPerUnit: { head: 908, whole: 908, cup: 70, leaf: 23 }
  tips:
    - Cabbage is high in vitamins C and K. In a soup, the vitamins that seep into the broth are eaten too.

- id: napa-cabbage
  name: napa cabbage
  pluralName: napa cabbages
  aliases: [Chinese cabbage, Chinese leaf, wombok]
  parentId: cabbage
  ndbNumber: '11119'
  nutritionPer100g: { kcal: 16, proteinG: 1.2, fatG: 0.2, carbsG: 3.23, fiberG: 1.2, sodiumMg: 9 }
  gramsPerUnit: { cup: 76 }
  tips:
    - Chopped napa cabbage keeps a meat filling juicy with less fat, and adds folate.

- id: bok-choy
  name: bok choy
  pluralName: bok choy
  aliases: [pak choi, baby bok choy]
  ndbNumber: '11116'
  nutritionPer100g: { kcal: 13, proteinG: 1.5, fatG: 0.2, carbsG: 2.18, fiberG: 1, sodiumMg: 65 }
  gramsPerUnit: { cup: 70, leaf: 14 }
  tips:
    - Bok choy offers vitamins A, C and K, along with calcium in a form that the body absorbs well.

- id: broccoli
  name: broccoli
  pluralName: broccoli
  aliases: [broccoli florets, calabrese]
  ndbNumber: '11090'
  nutritionPer100g: { kcal: 34, proteinG: 2.82, fatG: 0.37, carbsG: 6.64, fiberG: 2.6, sodiumMg: 33 }
  gramsPerUnit: { cup: 91, head: 608, bunch: 608 }
  tips:
    - Steam or stir-fry broccoli briefly. Long boiling drains away much of its vitamin C and folate.

- id: cauliflower
  name: cauliflower
  pluralName: cauliflowers
  aliases: [cauliflower florets, cauliflower steak]
  ndbNumber: '11135'
  nutritionPer100g: { kcal: 25, proteinG: 1.92, fatG: 0.28, carbsG: 4.97, fiberG: 2, sodiumMg: 30 }
  gramsPerUnit: { cup: 107, head: 588, whole: 588 }
  tips:
    - With 5 g of carbohydrate per 100 g, cauliflower is a light partner for potato in a mash.

- id: green-beans
  name: green bean
  pluralName: green beans
  isPluralByMeasure: true
  aliases: [French beans, string beans, fine beans, haricots verts]
  ndbNumber: '11052'
  nutritionPer100g: { kcal: 31, proteinG: 1.83, fatG: 0.22, carbsG: 6.97, fiberG: 2.7, sodiumMg: 6 }
  gramsPerUnit: { cup: 100, whole: 5.5 }
  tips:
    - Green beans give nearly 3 g of fiber per 100 g, and frozen ones are about as nutritious as fresh.

- id: snow-peas
  name: snow pea
  pluralName: snow peas
  isPluralByMeasure: true
  aliases: [mangetout, sugar snap peas, snap peas]
  ndbNumber: '11300'
  nutritionPer100g: { kcal: 42, proteinG: 2.8, fatG: 0.2, carbsG: 7.55, fiberG: 2.6, sodiumMg: 4 }
  gramsPerUnit: { cup: 63 }
  tips:
    - Snow peas are eaten with their pods and need only a minute or two in a wok.

- id: asparagus
  name: asparagus
  pluralName: asparagus
  aliases: [asparagus spears]
  ndbNumber: '11011'
  nutritionPer100g: { kcal: 20, proteinG: 2.2, fatG: 0.12, carbsG: 3.88, fiberG: 2.1, sodiumMg: 2 }
  gramsPerUnit: { whole: 16, cup: 134 }
  tips:
    - Asparagus has only 20 kcal per 100 g and cooks while a steak rests.

- id: bean-sprouts
  name: bean sprout
  pluralName: bean sprouts
  isPluralByMeasure: true
  aliases: [beansprouts, mung bean sprouts]
  ndbNumber: '11043'
  nutritionPer100g: { kcal: 30, proteinG: 3.04, fatG: 0.18, carbsG: 5.94, fiberG: 1.8, sodiumMg: 6 }
  gramsPerUnit: { cup: 104 }
  tips:
    - Raw bean sprouts can carry bacteria. Cook them until steaming for anyone pregnant, very young, elderly or with weak immunity.

- id: mushroom
  name: mushroom
  pluralName: mushrooms
  isPluralByMeasure: true
  aliases: [oyster mushroom, portobello, wild mushroom, shiitake, shiitake mushroom]
  ndbNumber: '11260'
  nutritionPer100g: { kcal: 22, proteinG: 3.09, fatG: 0.34, carbsG: 3.26, fiberG: 1, sodiumMg: 5 }
  gramsPerUnit: { whole: 18, cup: 70 }
  tips:
    - Chopped mushrooms can replace a quarter of the ground beef in many dishes, keeping the savory taste with less fat.

- id: button-mushroom
  name: button mushroom
  pluralName: button mushrooms
  isPluralByMeasure: true
  aliases: [white mushroom, cremini, cremini mushroom, chestnut mushroom, champignon]
  parentId: mushroom
  ndbNumber: '11260'
  nutritionPer100g: { kcal: 22, proteinG: 3.09, fatG: 0.34, carbsG: 3.26, fiberG: 1, sodiumMg: 5 }
  gramsPerUnit: { whole: 18, cup: 70 }
  tips:
    - Button mushrooms supply riboflavin, niacin and selenium for just 22 kcal per 100 g.

- id: eggplant
  name: eggplant
  pluralName: eggplants
  aliases: [aubergine, egg plant, brinjal]
  ndbNumber: '11209'
  nutritionPer100g: { kcal: 25, proteinG: 0.98, fatG: 0.18, carbsG: 5.88, fiberG: 3, sodiumMg: 2 }
  gramsPerUnit: { cup: 82, whole: 548 }
  tips:
    - Eggplant has only 25 kcal per 100 g but soaks up oil. Brush it lightly and roast it instead of frying.

- id: zucchini
  name: zucchini
  pluralName: zucchini
  aliases: [courgette]
  ndbNumber: '11477'
  nutritionPer100g: { kcal: 17, proteinG: 1.21, fatG: 0.32, carbsG: 3.11, fiberG: 1, sodiumMg: 8 }
  gramsPerUnit: { whole: 196, cup: 124 }
  tips:
    - Keep the skin on zucchini, since much of its fiber and most of its carotenoids are there.

- id: cucumber
  name: cucumber
  pluralName: cucumbers
  aliases: [English cucumber, Persian cucumber]
  ndbNumber: '11205'
  nutritionPer100g: { kcal: 15, proteinG: 0.65, fatG: 0.11, carbsG: 3.63, fiberG: 0.5, sodiumMg: 2 }
  gramsPerUnit: { cup: 104, whole: 301 }
  tips:
    - Cucumber is about 95% water. Wash it and leave the peel on for its vitamin K.

- id: lettuce
  name: lettuce
  pluralName: lettuces
  aliases: [leaf lettuce, green leaf lettuce, romaine, cos, little gem, butter lettuce, iceberg, salad leaves]
  ndbNumber: '11253'
  nutritionPer100g: { kcal: 15, proteinG: 1.36, fatG: 0.15, carbsG: 2.87, fiberG: 1.3, sodiumMg: 28 }
  gramsPerUnit: { cup: 36, leaf: 15, head: 360, whole: 360 }
  tips:
    - The darker the lettuce, the more vitamin A and folate it tends to have. Its leaves make light wraps.

- id: spinach
  name: spinach
  pluralName: spinach
  aliases: [baby spinach]
  ndbNumber: '11457'
  nutritionPer100g: { kcal: 23, proteinG: 2.86, fatG: 0.39, carbsG: 3.63, fiberG: 2.2, sodiumMg: 79 }
  gramsPerUnit: { cup: 30, bunch: 340 }
  tips:
    - Spinach is very high in vitamin K. If you take warfarin, keep the amount you eat steady from week to week.

- id: kale
  name: kale
  pluralName: kale
  aliases: [curly kale, cavolo nero]
  ndbNumber: '11233'
  nutritionPer100g: { kcal: 49, proteinG: 4.28, fatG: 0.93, carbsG: 8.75, fiberG: 3.6, sodiumMg: 38 }
  gramsPerUnit: { cup: 16 }
  tips:
    - Kale holds its shape in a soup. Strip out the tough stems first.

- id: water-spinach
  name: water spinach
  pluralName: water spinach
  aliases: [kangkong, kangkung, morning glory, ong choy]
  ndbNumber: '11503'
  nutritionPer100g: { kcal: 19, proteinG: 2.6, fatG: 0.2, carbsG: 3.14, fiberG: 2.1, sodiumMg: 113 }
  gramsPerUnit: { cup: 56 }
  tips:
    - Water spinach provides vitamins A and C. It grows in wet ground, so wash it well and eat it cooked.

- id: watercress
  name: watercress
  pluralName: watercress
  aliases: []
  ndbNumber: '11591'
  nutritionPer100g: { kcal: 11, proteinG: 2.3, fatG: 0.1, carbsG: 1.29, fiberG: 0.5, sodiumMg: 41 }
  gramsPerUnit: { cup: 34, sprig: 2.5 }
  tips:
    - Watercress packs vitamins C and K into just 11 kcal per 100 g.

- id: arugula
  name: arugula
  pluralName: arugula
  aliases: [rocket, wild rocket, rucola]
  ndbNumber: '11959'
  nutritionPer100g: { kcal: 25, proteinG: 2.58, fatG: 0.66, carbsG: 3.65, fiberG: 1.6, sodiumMg: 27 }
  gramsPerUnit: { cup: 20 }
  tips:
    - Arugula supplies vitamin K and folate, and is peppery enough to need only lemon and a little oil.

- id: avocado
  name: avocado
  pluralName: avocados
  aliases: [Hass avocado]
  ndbNumber: '09038'
  nutritionPer100g: { kcal: 167, proteinG: 1.96, fatG: 15.41, carbsG: 8.64, fiberG: 6.8, sodiumMg: 8 }
  gramsPerUnit: { cup: 230, whole: 136 }
  tips:
    - Most of the fat in avocado is monounsaturated, and 100 g also gives about 7 g of fiber.

- id: cilantro
  name: cilantro
  pluralName: cilantro
  aliases: [coriander, coriander leaves, fresh coriander, Chinese parsley]
  ndbNumber: '11165'
  nutritionPer100g: { kcal: 23, proteinG: 2.13, fatG: 0.52, carbsG: 3.67, fiberG: 2.8, sodiumMg: 46 }
  gramsPerUnit: { cup: 16, sprig: 2.22, bunch: 55.56 }
  tips:
    - Cilantro freshens a dish without salt. It is usually eaten raw, so rinse it well under running water.

- id: parsley
  name: parsley
  pluralName: parsley
  aliases: [flat-leaf parsley, Italian parsley, curly parsley]
  ndbNumber: '11297'
  nutritionPer100g: { kcal: 36, proteinG: 2.97, fatG: 0.79, carbsG: 6.33, fiberG: 3.3, sodiumMg: 56 }
  gramsPerUnit: { tbsp: 3.8, cup: 60, sprig: 1, bunch: 60 }
  tips:
    - Used by the handful, parsley is a real source of vitamins K and C.

- id: basil
  name: basil
  pluralName: basil
  aliases: [sweet basil, basil leaves]
  ndbNumber: '02044'
  nutritionPer100g: { kcal: 23, proteinG: 3.15, fatG: 0.64, carbsG: 2.65, fiberG: 1.6, sodiumMg: 4 }
  gramsPerUnit: { tbsp: 2.65, cup: 24, leaf: 0.5, whole: 0.5, sprig: 3, bunch: 48 }
  tips:
    - Basil provides vitamin K. Add it at the end, when its aroma is strongest, and you may need less salt.

- id: thai-basil
  name: Thai basil
  pluralName: Thai basil
  aliases: [holy basil, Asian basil, horapa]
  parentId: basil
  ndbNumber: '02044'
  isApproximate: true
  nutritionPer100g: { kcal: 23, proteinG: 3.15, fatG: 0.64, carbsG: 2.65, fiberG: 1.6, sodiumMg: 4 }
  gramsPerUnit: { tbsp: 2.65, cup: 24, leaf: 0.5, whole: 0.5, sprig: 3, bunch: 48 }
  tips:
    - A big handful of Thai basil adds bold flavor with next to no sodium, so try it before reaching for more fish sauce.

- id: mint
  name: mint
  pluralName: mint
  aliases: [mint leaves, spearmint]
  ndbNumber: '02065'
  nutritionPer100g: { kcal: 44, proteinG: 3.29, fatG: 0.73, carbsG: 8.41, fiberG: 6.8, sodiumMg: 30 }
  gramsPerUnit: { tbsp: 1.6, leaf: 0.15, whole: 0.15, sprig: 1.2, bunch: 25.6 }
  tips:
    - Mint tastes sweet and cool without sugar. In large amounts it can aggravate acid reflux in some people.

- id: dill
  name: dill
  pluralName: dill
  aliases: [dill weed]
  ndbNumber: '02045'
  nutritionPer100g: { kcal: 43, proteinG: 3.46, fatG: 1.12, carbsG: 7.02, fiberG: 2.1, sodiumMg: 61 }
  gramsPerUnit: { cup: 8.9, sprig: 0.2, bunch: 26.7 }
  tips:
    - Dill stirred into plain yogurt makes a sauce with far less fat than mayonnaise.

- id: chives
  name: chive
  pluralName: chives
  isPluralByMeasure: true
  aliases: []
  ndbNumber: '11156'
  nutritionPer100g: { kcal: 30, proteinG: 3.27, fatG: 0.73, carbsG: 4.35, fiberG: 2.5, sodiumMg: 3 }
  gramsPerUnit: { tsp: 1, tbsp: 3 }
  tips:
    - Chives give a mild onion flavor, and are often better tolerated than onion by people with a sensitive gut.

- id: thyme
  name: thyme
  pluralName: thyme
  aliases: [thyme leaves]
  ndbNumber: '02049'
  nutritionPer100g: { kcal: 101, proteinG: 5.56, fatG: 1.68, carbsG: 24.45, fiberG: 14, sodiumMg: 9 }
  gramsPerUnit: { tsp: 0.8, sprig: 0.4 }
  tips:
    - Thyme keeps its flavor through long cooking, which helps a stew taste full with less salt.

- id: rosemary
  name: rosemary
  pluralName: rosemary
  aliases: []
  ndbNumber: '02063'
  nutritionPer100g: { kcal: 131, proteinG: 3.31, fatG: 5.86, carbsG: 20.7, fiberG: 14.1, sodiumMg: 26 }
  gramsPerUnit: { tsp: 0.7, tbsp: 1.7, sprig: 1.7 }
  tips:
    - Rosemary seasons meat boldly with very little sodium. Chop the needles finely so that they are easy to swallow.

- id: lemon
  name: lemon
  pluralName: lemons
  isPluralByMeasure: true
  aliases: [lemon wedge]
  ndbNumber: '09150'
  nutritionPer100g: { kcal: 29, proteinG: 1.1, fatG: 0.3, carbsG: 9.32, fiberG: 2.8, sodiumMg: 2 }
  gramsPerUnit: { whole: 84, slice: 7 }
  tips:
    - A squeeze of lemon adds vitamin C and sharpens flavor, so try it before adding more salt.

- id: lemon-juice
  name: lemon juice
  pluralName: lemon juice
  aliases: []
  parentId: lemon
  ndbNumber: '09152'
  nutritionPer100g: { kcal: 22, proteinG: 0.35, fatG: 0.24, carbsG: 6.9, fiberG: 0.3, sodiumMg: 1 }
  gramsPerUnit: { cup: 244 }
  tips:
    - The vitamin C in lemon juice helps the body absorb iron from greens and beans eaten at the same meal.

- id: lemon-zest
  name: lemon zest
  pluralName: lemon zest
  aliases: [lemon peel, lemon rind]
  parentId: lemon
  ndbNumber: '09156'
  nutritionPer100g: { kcal: 47, proteinG: 1.5, fatG: 0.3, carbsG: 16, fiberG: 10.6, sodiumMg: 6 }
  gramsPerUnit: { tsp: 2, tbsp: 6 }
  tips:
    - Lemon zest gives plenty of aroma with little acid. Scrub the fruit before you grate it.

- id: lime
  name: lime
  pluralName: limes
  isPluralByMeasure: true
  aliases: [lime wedge]
  ndbNumber: '09159'
  nutritionPer100g: { kcal: 30, proteinG: 0.7, fatG: 0.2, carbsG: 10.54, fiberG: 2.8, sodiumMg: 2 }
  gramsPerUnit: { whole: 67 }
  tips:
    - Wash your hands after squeezing limes, since the juice can make skin burn more easily in sunlight.

- id: lime-juice
  name: lime juice
  pluralName: lime juice
  aliases: []
  parentId: lime
  ndbNumber: '09160'
  nutritionPer100g: { kcal: 25, proteinG: 0.42, fatG: 0.07, carbsG: 8.42, fiberG: 0.4, sodiumMg: 2 }
  gramsPerUnit: { cup: 242 }
  tips:
    - Lime juice makes a lively dressing without oil, at about 4 kcal a tablespoon.

- id: orange
  name: orange
  pluralName: oranges
  isPluralByMeasure: true
  aliases: [navel orange]
  ndbNumber: '09200'
  nutritionPer100g: { kcal: 47, proteinG: 0.94, fatG: 0.12, carbsG: 11.75, fiberG: 2.4, sodiumMg: 0 }
  gramsPerUnit: { whole: 131 }
  tips:
    - One orange gives most of a day's vitamin C, plus about 3 g of fiber that juicing leaves behind.

- id: orange-zest
  name: orange zest
  pluralName: orange zest
  aliases: [orange peel, orange rind]
  parentId: orange
  ndbNumber: '09216'
  nutritionPer100g: { kcal: 97, proteinG: 1.5, fatG: 0.2, carbsG: 25, fiberG: 10.6, sodiumMg: 3 }
  gramsPerUnit: { tsp: 2, tbsp: 6 }
  tips:
    - Orange zest makes a dish seem sweeter without added sugar. Wash the fruit well first.

- id: apple
  name: apple
  pluralName: apples
  isPluralByMeasure: true
  aliases: [cooking apple, Bramley, Granny Smith]
  ndbNumber: '09003'
  nutritionPer100g: { kcal: 52, proteinG: 0.26, fatG: 0.17, carbsG: 13.81, fiberG: 2.4, sodiumMg: 1 }
  gramsPerUnit: { cup: 125, whole: 182 }
  tips:
    - A medium apple has about 4 g of fiber, a good part of it in the skin.

- id: pear
  name: pear
  pluralName: pears
  isPluralByMeasure: true
  aliases: []
  ndbNumber: '09252'
  nutritionPer100g: { kcal: 57, proteinG: 0.36, fatG: 0.14, carbsG: 15.23, fiberG: 3.1, sodiumMg: 1 }
  gramsPerUnit: { cup: 140, whole: 178 }
  tips:
    - With the skin on, one pear provides more than 5 g of fiber.

- id: asian-pear
  name: Asian pear
  pluralName: Asian pears
  aliases: [nashi, Korean pear, nashi pear]
  parentId: pear
  ndbNumber: '09340'
  nutritionPer100g: { kcal: 42, proteinG: 0.5, fatG: 0.23, carbsG: 10.65, fiberG: 3.6, sodiumMg: 0 }
  gramsPerUnit: { whole: 122 }
  tips:
    - Grated Asian pear sweetens and tenderizes a marinade, so you can use less sugar.

- id: mango
  name: mango
  pluralName: mangoes
  aliases: []
  ndbNumber: '09176'
  nutritionPer100g: { kcal: 60, proteinG: 0.82, fatG: 0.38, carbsG: 14.98, fiberG: 1.6, sodiumMg: 1 }
  gramsPerUnit: { cup: 165, whole: 336 }
  tips:
    - Mango is rich in vitamin C and sweet enough to be dessert at 60 kcal per 100 g.

- id: pineapple
  name: pineapple
  pluralName: pineapples
  ndbNumber: '09266'
  nutritionPer100g: { kcal: 50, proteinG: 0.54, fatG: 0.12, carbsG: 13.12, fiberG: 1.4, sodiumMg: 1 }
  gramsPerUnit: { whole: 905, cup: 165, slice: 84 }
  tips:
    - Raw pineapple has an enzyme that softens meat, so keep a marinade with it short.

- id: raspberry
  name: raspberry
  pluralName: raspberries
  isPluralByMeasure: true
  aliases: []
  ndbNumber: '09302'
  nutritionPer100g: { kcal: 52, proteinG: 1.2, fatG: 0.65, carbsG: 11.94, fiberG: 6.5, sodiumMg: 1 }
  gramsPerUnit: { cup: 123, whole: 1.9 }
  tips:
    - Raspberries are among the highest-fiber fruits, with more than 6 g per 100 g.

- id: blackberry
  name: blackberry
  pluralName: blackberries
  isPluralByMeasure: true
  aliases: [brambles]
  ndbNumber: '09042'
  nutritionPer100g: { kcal: 43, proteinG: 1.39, fatG: 0.49, carbsG: 9.61, fiberG: 5.3, sodiumMg: 1 }
  gramsPerUnit: { cup: 144 }
  tips:
    - Blackberries offer about 5 g of fiber per 100 g, along with vitamins C and K.

- id: blueberry
  name: blueberry
  pluralName: blueberries
  isPluralByMeasure: true
  aliases: []
  ndbNumber: '09050'
  nutritionPer100g: { kcal: 57, proteinG: 0.74, fatG: 0.33, carbsG: 14.49, fiberG: 2.4, sodiumMg: 1 }
  gramsPerUnit: { cup: 148, whole: 1.36 }
  tips:
    - Blueberries provide fiber and vitamin K, and unsweetened frozen ones are just as good a choice as fresh.

- id: tofu
  name: tofu
  pluralName: tofu
  aliases: [bean curd, firm tofu]
  allergens: [soy]
  ndbNumber: '16426'
  nutritionPer100g: { kcal: 144, proteinG: 17.27, fatG: 8.72, carbsG: 2.78, fiberG: 2.3, sodiumMg: 14 }
  gramsPerUnit: { cup: 252 }
  tips:
    - Firm tofu is a complete plant protein. Kinds set with calcium sulfate are a good source of calcium too.

- id: kimchi
  name: kimchi
  pluralName: kimchi
  aliases: [kimchee]
  componentIds: [napa-cabbage, chili, garlic, ginger, scallion, fish-sauce, shrimp]
  ndbNumber: '11118'
  nutritionPer100g: { kcal: 15, proteinG: 1.1, fatG: 0.5, carbsG: 2.4, fiberG: 1.6, sodiumMg: 498 }
  gramsPerUnit: { cup: 150 }
  tips:
    - Kimchi is low in calories but has about 500 mg of sodium per 100 g. Most kinds contain fish sauce or shrimp.
