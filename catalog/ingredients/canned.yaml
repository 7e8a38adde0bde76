- id: stock
  name: stock
  pluralName: stock
  aliases: [broth]
  componentIds: [onion, celery]
  isMeatOrFish: true
  ndbNumber: '06008'
  isApproximate: true
  nutritionPer100g: { kcal: 7, proteinG: 1.14, fatG: 0.22, carbsG: 0.04, fiberG: 0, sodiumMg: 372 }
  gramsPerUnit: { cup: 240 }
  tips:
    - Store-bought stock gets saltier as it reduces. Start with a low-sodium one and season at the end.

- id: beef-stock
  name: beef stock
  pluralName: beef stock
  aliases: [beef broth, bone broth]
  parentId: stock
  componentIds: [beef]
  ndbNumber: '06008'
  nutritionPer100g: { kcal: 7, proteinG: 1.14, fatG: 0.22, carbsG: 0.04, fiberG: 0, sodiumMg: 372 }
  gramsPerUnit: { cup: 240 }
  tips:
    - A cup of regular beef stock has about 900 mg of sodium. Cubes may also contain wheat or soy, so check the label.

- id: chicken-stock
  name: chicken stock
  pluralName: chicken stock
  aliases: [chicken broth]
  parentId: stock
  componentIds: [chicken]
  ndbNumber: '06194'
  nutritionPer100g: { kcal: 6, proteinG: 0.64, fatG: 0.21, carbsG: 0.44, fiberG: 0, sodiumMg: 371 }
  gramsPerUnit: { cup: 249 }
  tips:
    - Chicken stock is very low in calories. Making your own is the surest way to control its salt.

- id: bouillon-cube
  name: bouillon cube
  pluralName: bouillon cubes
  aliases: [bouillon, stock cube, stock powder, Oxo cube]
  componentIds: [stock]
  allergens: [gluten, soy]
  ndbNumber: '06076'
  isApproximate: true
  nutritionPer100g: { kcal: 170, proteinG: 17.3, fatG: 4, carbsG: 16.1, fiberG: 0, sodiumMg: 24000 }
  gramsPerUnit: { whole: 3.6 }
  tips:
    - Bouillon cubes are mostly salt, and many contain wheat and soy. Taste the dish before you season it.

- id: beef-bouillon-cube
  name: beef bouillon cube
  pluralName: beef bouillon cubes
  aliases: [beef bouillon, beef stock cube]
  componentIds: [beef-stock]
  allergens: [gluten, soy]
  ndbNumber: '06076'
  nutritionPer100g: { kcal: 170, proteinG: 17.3, fatG: 4, carbsG: 16.1, fiberG: 0, sodiumMg: 24000 }
  gramsPerUnit: { whole: 3.6 }
  tips:
    - One small beef bouillon cube has over 850 mg of sodium. Many brands contain wheat and soy, and a few add milk.

- id: chicken-bouillon-cube
  name: chicken bouillon cube
  pluralName: chicken bouillon cubes
  aliases: [chicken bouillon, chicken stock cube]
  componentIds: [chicken-stock]
  allergens: [gluten, soy]
  ndbNumber: '06081'
  nutritionPer100g: { kcal: 198, proteinG: 14.6, fatG: 4.7, carbsG: 23.5, fiberG: 0, sodiumMg: 24000 }
  gramsPerUnit: { whole: 4.8 }
  tips:
    - A chicken bouillon cube is more than half salt, so let it replace the salt in a dish. Check the label for wheat, soy and milk.

- id: gravy-granules
  name: gravy granules
  pluralName: gravy granules
  aliases: [gravy powder, gravy mix, Bisto]
  componentIds: [stock]
  allergens: [gluten, milk, soy]
  ndbNumber: '06958'
  nutritionPer100g: { kcal: 369, proteinG: 9.8, fatG: 9.48, carbsG: 61.1, fiberG: 4.3, sodiumMg: 5203 }
  tips:
    - Gravy granules are very salty and usually contain wheat and soy. Some also contain milk.

- id: vegetable-stock
  name: vegetable stock
  pluralName: vegetable stock
  aliases: [vegetable broth, veg stock, veggie broth]
  componentIds: [onion, celery, carrot]
  ndbNumber: '06700'
  nutritionPer100g: { kcal: 5, proteinG: 0.24, fatG: 0.07, carbsG: 0.93, fiberG: 0, sodiumMg: 296 }
  gramsPerUnit: { cup: 221 }
  tips:
    - Vegetable stock can be nearly as salty as meat stock, so compare labels.

- id: dashi
  name: dashi
  pluralName: dashi
  aliases: [dashi stock, bonito stock]
  componentIds: [fish]
  ndbNumber: '06963'
  isApproximate: true
  nutritionPer100g: { kcal: 16, proteinG: 2, fatG: 0.6, carbsG: 0.4, fiberG: 0, sodiumMg: 318 }
  gramsPerUnit: { cup: 244 }
  tips:
    - Dashi gives deep savory flavor with little fat. Instant granules are much saltier than homemade.

- id: cream-of-chicken-soup
  name: cream of chicken soup
  pluralName: cream of chicken soup
  aliases: [cream of chicken, condensed chicken soup]
  componentIds: [chicken-stock, flour, heavy-cream]
  allergens: [soy]
  ndbNumber: '06016'
  nutritionPer100g: { kcal: 90, proteinG: 2.38, fatG: 5.77, carbsG: 7.16, fiberG: 0, sodiumMg: 702 }
  gramsPerUnit: { cup: 252 }
  tips:
    - Condensed chicken soup is already well salted, so a casserole made with it rarely needs more.

- id: cream-of-mushroom-soup
  name: cream of mushroom soup
  pluralName: cream of mushroom soup
  aliases: [cream of mushroom, condensed mushroom soup]
  componentIds: [mushroom, flour, heavy-cream]
  allergens: [soy]
  ndbNumber: '06043'
  nutritionPer100g: { kcal: 79, proteinG: 1.35, fatG: 5.3, carbsG: 6.8, fiberG: 0.7, sodiumMg: 691 }
  gramsPerUnit: { cup: 252 }
  tips:
    - Condensed mushroom soup is thickened with wheat flour and has about 700 mg of sodium per 100 g.

- id: canned-tomatoes
  name: canned tomato
  pluralName: canned tomatoes
  isPluralByMeasure: true
  aliases: [tinned tomatoes, crushed tomatoes, canned diced tomatoes, tinned chopped tomatoes]
  parentId: tomato
  ndbNumber: '11531'
  nutritionPer100g: { kcal: 16, proteinG: 0.79, fatG: 0.25, carbsG: 3.47, fiberG: 1.9, sodiumMg: 115 }
  gramsPerUnit: { tbsp: 15, cup: 240, whole: 111 }
  tips:
    - Canned tomatoes count as a vegetable just as fresh ones do. Look for cans with no added salt.

- id: passata
  name: passata
  pluralName: passata
  aliases: [tomato passata, strained tomatoes, tomato sauce]
  componentIds: [tomato]
  ndbNumber: '11547'
  nutritionPer100g: { kcal: 38, proteinG: 1.65, fatG: 0.21, carbsG: 8.98, fiberG: 1.9, sodiumMg: 28 }
  gramsPerUnit: { cup: 250 }
  tips:
    - Passata is just sieved tomatoes, so it usually has less salt and sugar than jarred pasta sauce.

- id: tomato-paste
  name: tomato paste
  pluralName: tomato paste
  aliases: [tomato purée, tomato concentrate]
  componentIds: [tomato]
  ndbNumber: '11546'
  nutritionPer100g: { kcal: 82, proteinG: 4.32, fatG: 0.47, carbsG: 18.91, fiberG: 4.1, sodiumMg: 59 }
  gramsPerUnit: { tbsp: 16, cup: 264 }
  tips:
    - Tomato paste is a concentrated source of lycopene and potassium, at about 13 kcal a tablespoon.

- id: sun-dried-tomato
  name: sun-dried tomato
  pluralName: sun-dried tomatoes
  isPluralByMeasure: true
  aliases: [sundried tomatoes]
  componentIds: [tomato]
  ndbNumber: '11955'
  nutritionPer100g: { kcal: 258, proteinG: 14.11, fatG: 2.97, carbsG: 55.76, fiberG: 12.3, sodiumMg: 107 }
  gramsPerUnit: { whole: 2, cup: 54 }
  tips:
    - Drying concentrates a tomato's flavor and its sugars, so a few pieces are enough.

- id: coconut-milk
  name: coconut milk
  pluralName: coconut milk
  aliases: [canned coconut milk, tinned coconut milk]
  componentIds: [coconut]
  ndbNumber: '12118'
  nutritionPer100g: { kcal: 197, proteinG: 2.02, fatG: 21.33, carbsG: 2.81, fiberG: 0, sodiumMg: 13 }
  gramsPerUnit: { tbsp: 15, cup: 226 }
  tips:
    - Canned coconut milk is about one-fifth fat, most of it saturated. Light versions have roughly half as much or less.

- id: coconut-cream
  name: coconut cream
  pluralName: coconut cream
  aliases: []
  componentIds: [coconut]
  ndbNumber: '12115'
  nutritionPer100g: { kcal: 330, proteinG: 3.63, fatG: 34.68, carbsG: 6.65, fiberG: 2.2, sodiumMg: 4 }
  gramsPerUnit: { tbsp: 15, cup: 240 }
  tips:
    - Coconut cream is dairy-free but about as rich as heavy cream, so use it by the spoonful.

- id: kidney-beans
  name: kidney bean
  pluralName: kidney beans
  isPluralByMeasure: true
  aliases: [red kidney beans, canned kidney beans]
  ndbNumber: '16145'
  nutritionPer100g: { kcal: 124, proteinG: 7.98, fatG: 1.05, carbsG: 21.49, fiberG: 5.5, sodiumMg: 231 }
  gramsPerUnit: { cup: 158 }
  tips:
    - Canned kidney beans are fully cooked and rich in fiber. Dried ones must be soaked and boiled hard before slow cooking.

- id: black-beans
  name: black bean
  pluralName: black beans
  isPluralByMeasure: true
  aliases: [turtle beans, canned black beans, frijoles negros]
  ndbNumber: '16018'
  nutritionPer100g: { kcal: 91, proteinG: 6.03, fatG: 0.29, carbsG: 16.55, fiberG: 6.9, sodiumMg: 384 }
  gramsPerUnit: { cup: 240 }
  tips:
    - Canned black beans have about 7 g of fiber per 100 g. Rinsing them removes some of the sodium.

- id: pinto-beans
  name: pinto bean
  pluralName: pinto beans
  isPluralByMeasure: true
  ndbNumber: '16146'
  nutritionPer100g: { kcal: 114, proteinG: 6.99, fatG: 0.9, carbsG: 20.22, fiberG: 5.5, sodiumMg: 239 }
  tips:
    - Pinto beans stretch ground beef in a chili and add over 5 g of fiber per 100 g.

- id: white-beans
  name: white bean
  pluralName: white beans
  isPluralByMeasure: true
  aliases: [cannellini beans, navy beans, haricot beans]
  ndbNumber: '16051'
  nutritionPer100g: { kcal: 114, proteinG: 7.26, fatG: 0.29, carbsG: 21.2, fiberG: 4.8, sodiumMg: 340 }
  gramsPerUnit: { cup: 262 }
  tips:
    - Mashed white beans thicken a stew without flour or cream, and add protein and fiber.

- id: butter-beans
  name: butter bean
  pluralName: butter beans
  isPluralByMeasure: true
  aliases: [lima beans]
  ndbNumber: '16073'
  nutritionPer100g: { kcal: 79, proteinG: 4.93, fatG: 0.17, carbsG: 14.91, fiberG: 4.8, sodiumMg: 336 }
  gramsPerUnit: { cup: 241 }
  tips:
    - Despite their name, butter beans contain no dairy. They have almost 5 g of fiber per 100 g.

- id: chickpeas
  name: chickpea
  pluralName: chickpeas
  isPluralByMeasure: true
  aliases: [garbanzo beans, garbanzos, chick peas]
  ndbNumber: '16359'
  nutritionPer100g: { kcal: 138, proteinG: 7.04, fatG: 2.47, carbsG: 22.87, fiberG: 6.3, sodiumMg: 212 }
  gramsPerUnit: { cup: 152 }
  tips:
    - Chickpeas add fiber and plant protein to a stew, so the same amount of meat feeds more people.

- id: green-olive
  name: green olive
  pluralName: green olives
  isPluralByMeasure: true
  aliases: [olive, stuffed olives, manzanilla olives]
  ndbNumber: '09195'
  nutritionPer100g: { kcal: 145, proteinG: 1.03, fatG: 15.32, carbsG: 3.84, fiberG: 3.3, sodiumMg: 1556 }
  gramsPerUnit: { whole: 2.7, tbsp: 8.4 }
  tips:
    - Green olives have mostly unsaturated fat, but brining leaves them with over 1,500 mg of sodium per 100 g.

- id: black-olive
  name: black olive
  pluralName: black olives
  isPluralByMeasure: true
  aliases: [ripe olives, Kalamata olives]
  ndbNumber: '09193'
  nutritionPer100g: { kcal: 115, proteinG: 0.84, fatG: 10.68, carbsG: 6.26, fiberG: 3.2, sodiumMg: 735 }
  gramsPerUnit: { whole: 4.4, tbsp: 8.4 }
  tips:
    - Canned black olives have about half the sodium of green ones. Brine-cured kinds such as Kalamata are saltier.

- id: capers
  name: caper
  pluralName: capers
  isPluralByMeasure: true
  aliases: []
  ndbNumber: '02054'
  nutritionPer100g: { kcal: 23, proteinG: 2.36, fatG: 0.86, carbsG: 4.89, fiberG: 3.2, sodiumMg: 2348 }
  gramsPerUnit: { tbsp: 8.6 }
  tips:
    - A tablespoon of capers has about 200 mg of sodium. Rinse them and hold back on other salt.

- id: water-chestnut
  name: water chestnut
  pluralName: water chestnuts
  isPluralByMeasure: true
  ndbNumber: '11590'
  nutritionPer100g: { kcal: 50, proteinG: 0.88, fatG: 0.06, carbsG: 12.3, fiberG: 2.5, sodiumMg: 8 }
  gramsPerUnit: { whole: 7, cup: 140 }
  tips:
    - The water chestnut is a vegetable, not a nut. It stays crisp in a stir-fry.

- id: dill-pickle
  name: dill pickle
  pluralName: dill pickles
  isPluralByMeasure: true
  aliases: [pickle, gherkin, pickled cucumber, cornichon]
  componentIds: [cucumber, dill, garlic]
  ndbNumber: '11937'
  nutritionPer100g: { kcal: 12, proteinG: 0.5, fatG: 0.3, carbsG: 2.41, fiberG: 1, sodiumMg: 809 }
  gramsPerUnit: { whole: 135, slice: 7, cup: 143 }
  tips:
    - Dill pickles have hardly any calories but about 810 mg of sodium per 100 g.

- id: pickled-ginger
  name: pickled ginger
  pluralName: pickled ginger
  aliases: [beni shoga, red pickled ginger, gari, sushi ginger]
  componentIds: [ginger]
  ndbNumber: '31033'
  isApproximate: true
  nutritionPer100g: { kcal: 20, proteinG: 0.33, fatG: 0.1, carbsG: 4.83, fiberG: 2.6, sodiumMg: 906 }
  gramsPerUnit: { tbsp: 12.5 }
  tips:
    - Pickled ginger is salty, and some kinds are sweetened too. A small pinch is enough as a garnish.

- id: pickled-mustard-greens
  name: pickled mustard greens
  pluralName: pickled mustard greens
  aliases: [suan cai, sour mustard greens, pickled greens]
  componentIds: [mustard]
  ndbNumber: '43144'
  isApproximate: true
  nutritionPer100g: { kcal: 28, proteinG: 1.1, fatG: 0.1, carbsG: 5.63, fiberG: 3.1, sodiumMg: 717 }
  gramsPerUnit: { cup: 128 }
  tips:
    - Rinse and squeeze pickled mustard greens before chopping to remove some of their salt.

- id: anchovy
  name: anchovy
  pluralName: anchovies
  isPluralByMeasure: true
  aliases: [anchovy fillet, anchovy paste]
  componentIds: [fish]
  ndbNumber: '15002'
  nutritionPer100g: { kcal: 210, proteinG: 28.89, fatG: 9.71, carbsG: 0, fiberG: 0, sodiumMg: 3668 }
  gramsPerUnit: { whole: 4 }
  tips:
    - Anchovies provide omega-3 fats, but each fillet has about 150 mg of sodium. Let them replace some of the salt.

- id: tuna
  name: tuna
  pluralName: tuna
  aliases: [canned tuna, tinned tuna]
  parentId: fish
  ndbNumber: '15121'
  nutritionPer100g: { kcal: 86, proteinG: 19.44, fatG: 0.96, carbsG: 0, fiberG: 0, sodiumMg: 247 }
  tips:
    - Canned light tuna is a lean protein and is lower in mercury than albacore.

- id: condensed-milk
  name: condensed milk
  pluralName: condensed milk
  aliases: [sweetened condensed milk]
  componentIds: [milk, sugar]
  ndbNumber: '01095'
  nutritionPer100g: { kcal: 321, proteinG: 7.91, fatG: 8.7, carbsG: 54.4, fiberG: 0, sodiumMg: 127 }
  gramsPerUnit: { cup: 306 }
  tips:
    - Condensed milk is more than half sugar by weight, so a small serving of dessert goes a long way.

- id: evaporated-milk
  name: evaporated milk
  pluralName: evaporated milk
  aliases: []
  componentIds: [milk]
  ndbNumber: '01096'
  nutritionPer100g: { kcal: 134, proteinG: 6.81, fatG: 7.56, carbsG: 10.04, fiberG: 0, sodiumMg: 106 }
  gramsPerUnit: { cup: 252 }
  tips:
    - Evaporated milk has about twice the protein and calcium of fresh milk, with far less fat than cream.
