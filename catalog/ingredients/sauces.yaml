- id: oil
  name: oil
  pluralName: oil
  aliases: [cooking oil, frying oil]
  ndbNumber: '04582'
  isApproximate: true
  nutritionPer100g: { kcal: 884, proteinG: 0, fatG: 100, carbsG: 0, fiberG: 0, sodiumMg: 0 }
  gramsPerUnit: { tsp: 4.5, tbsp: 14, cup: 218 }
  tips:
    - Any oil has about 120 kcal a tablespoon. Measuring it instead of pouring is an easy way to use less.

- id: vegetable-oil
  name: vegetable oil
  pluralName: vegetable oil
  aliases: [canola oil, rapeseed oil, sunflower oil, neutral oil, veg oil]
  parentId: oil
  ndbNumber: '04582'
  nutritionPer100g: { kcal: 884, proteinG: 0, fatG: 100, carbsG: 0, fiberG: 0, sodiumMg: 0 }
  gramsPerUnit: { tsp: 4.5, tbsp: 14, cup: 218 }
  tips:
    - Vegetable oils such as canola are low in saturated fat, which makes them a good everyday swap for butter or dripping.

- id: olive-oil
  name: olive oil
  pluralName: olive oil
  aliases: [extra virgin olive oil, EVOO]
  parentId: oil
  ndbNumber: '04053'
  nutritionPer100g: { kcal: 884, proteinG: 0, fatG: 100, carbsG: 0, fiberG: 0, sodiumMg: 2 }
  gramsPerUnit: { tsp: 4.5, tbsp: 13.5, cup: 216 }
  tips:
    - Olive oil is mostly monounsaturated fat, the kind that heart-health guidelines favor in place of saturated fat.

- id: peanut-oil
  name: peanut oil
  pluralName: peanut oil
  aliases: [groundnut oil, arachis oil]
  parentId: oil
  componentIds: [peanuts]
  ndbNumber: '04042'
  nutritionPer100g: { kcal: 884, proteinG: 0, fatG: 100, carbsG: 0, fiberG: 0, sodiumMg: 0 }
  gramsPerUnit: { tsp: 4.5, tbsp: 13.5, cup: 216 }
  tips:
    - Peanut oil is mostly unsaturated. Unrefined and roasted kinds keep the proteins that trigger peanut allergy.

- id: sesame-oil
  name: sesame oil
  pluralName: sesame oil
  aliases: [toasted sesame oil]
  componentIds: [sesame-seeds]
  ndbNumber: '04058'
  nutritionPer100g: { kcal: 884, proteinG: 0, fatG: 100, carbsG: 0, fiberG: 0, sodiumMg: 0 }
  gramsPerUnit: { tsp: 4.5, tbsp: 13.6, cup: 218 }
  tips:
    - A teaspoon of toasted sesame oil flavors a whole dish for about 40 kcal. It is not safe for a sesame allergy.

- id: chili-oil
  name: chili oil
  pluralName: chili oil
  aliases: [chilli oil, chile oil]
  componentIds: [chili, sesame-oil]
  allergens: [soy]
  ndbNumber: '04044'
  isApproximate: true
  nutritionPer100g: { kcal: 884, proteinG: 0, fatG: 100, carbsG: 0, fiberG: 0, sodiumMg: 0 }
  gramsPerUnit: { tsp: 4.5, tbsp: 13.6, cup: 218 }
  tips:
    - Chili oil is as rich as any other oil. Many jars contain sesame or soy, and some add peanuts or shrimp.

- id: soy-sauce
  name: soy sauce
  pluralName: soy sauce
  aliases: [soya sauce, light soy sauce, light soy, shoyu]
  allergens: [soy, gluten]
  ndbNumber: '16123'
  nutritionPer100g: { kcal: 53, proteinG: 8.14, fatG: 0.57, carbsG: 4.93, fiberG: 0.8, sodiumMg: 5493 }
  gramsPerUnit: { tsp: 5.3, tbsp: 16, cup: 255 }
  tips:
    - A tablespoon of soy sauce has nearly 900 mg of sodium. Most is brewed with wheat, so it is not gluten-free.

- id: dark-soy-sauce
  name: dark soy sauce
  pluralName: dark soy sauce
  aliases: [dark soy, dark soya sauce]
  parentId: soy-sauce
  ndbNumber: '16123'
  isApproximate: true
  nutritionPer100g: { kcal: 53, proteinG: 8.14, fatG: 0.57, carbsG: 4.93, fiberG: 0.8, sodiumMg: 5493 }
  gramsPerUnit: { tsp: 5.3, tbsp: 16, cup: 255 }
  tips:
    - Dark soy sauce tastes milder than light but is just as high in sodium. A teaspoon is often enough for color.

- id: teriyaki-sauce
  name: teriyaki sauce
  pluralName: teriyaki sauce
  aliases: [teriyaki]
  componentIds: [soy-sauce, mirin, sugar, garlic]
  ndbNumber: '06112'
  nutritionPer100g: { kcal: 89, proteinG: 5.93, fatG: 0.02, carbsG: 15.56, fiberG: 0.1, sodiumMg: 3833 }
  gramsPerUnit: { tbsp: 18 }
  tips:
    - A tablespoon of teriyaki sauce has almost 700 mg of sodium, so it can replace the salt.

- id: tamari
  name: tamari
  pluralName: tamari
  aliases: [tamari sauce]
  allergens: [soy]
  ndbNumber: '16124'
  nutritionPer100g: { kcal: 60, proteinG: 10.51, fatG: 0.1, carbsG: 5.57, fiberG: 0.8, sodiumMg: 5586 }
  gramsPerUnit: { tbsp: 18 }
  tips:
    - Tamari is as salty as soy sauce. Most is brewed without wheat, but check the label if you avoid gluten.

- id: oyster-sauce
  name: oyster sauce
  pluralName: oyster sauce
  aliases: []
  componentIds: [oyster]
  allergens: [gluten, soy]
  ndbNumber: '06176'
  nutritionPer100g: { kcal: 51, proteinG: 1.35, fatG: 0.25, carbsG: 10.92, fiberG: 0.3, sodiumMg: 2733 }
  gramsPerUnit: { tbsp: 18 }
  tips:
    - Oyster sauce has about 500 mg of sodium a tablespoon, and often contains wheat and soy as well as shellfish.

- id: fish-sauce
  name: fish sauce
  pluralName: fish sauce
  aliases: [nam pla, nuoc mam, patis]
  componentIds: [anchovy]
  ndbNumber: '06179'
  nutritionPer100g: { kcal: 35, proteinG: 5.06, fatG: 0.01, carbsG: 3.64, fiberG: 0, sodiumMg: 7851 }
  gramsPerUnit: { tbsp: 18 }
  tips:
    - One tablespoon of fish sauce holds about 1,400 mg of sodium, over half the daily limit. Add it by the teaspoon.

- id: hoisin-sauce
  name: hoisin sauce
  pluralName: hoisin sauce
  aliases: [hoisin]
  componentIds: [garlic, chili, sesame-seeds, sugar]
  allergens: [soy, gluten]
  ndbNumber: '06175'
  nutritionPer100g: { kcal: 220, proteinG: 3.31, fatG: 3.39, carbsG: 44.08, fiberG: 2.8, sodiumMg: 1615 }
  gramsPerUnit: { tbsp: 16 }
  tips:
    - Hoisin sauce is high in both sugar and salt, so a dish that uses it rarely needs more of either.

- id: worcestershire-sauce
  name: Worcestershire sauce
  pluralName: Worcestershire sauce
  aliases: [Worcestershire, Worcester sauce]
  componentIds: [anchovy, onion, garlic, tamarind-paste]
  allergens: [gluten]
  ndbNumber: '06971'
  nutritionPer100g: { kcal: 78, proteinG: 0, fatG: 0, carbsG: 19.46, fiberG: 0, sodiumMg: 980 }
  gramsPerUnit: { tbsp: 17, cup: 275 }
  tips:
    - Worcestershire sauce has about a fifth of the sodium of soy sauce. It contains anchovies, and often barley malt vinegar.

- id: chili-bean-paste
  name: chili bean paste
  pluralName: chili bean paste
  aliases: [doubanjiang, toban djan, chilli bean paste, chili bean sauce, spicy bean paste]
  componentIds: [chili]
  allergens: [soy, gluten]
  ndbNumber: '16112'
  isApproximate: true
  nutritionPer100g: { kcal: 198, proteinG: 12.79, fatG: 6.01, carbsG: 25.37, fiberG: 5.4, sodiumMg: 3728 }
  gramsPerUnit: { tbsp: 17, cup: 275 }
  tips:
    - Chili bean paste is fermented with plenty of salt. Taste the dish before you add soy sauce as well.

- id: fermented-black-beans
  name: fermented black bean
  pluralName: fermented black beans
  isPluralByMeasure: true
  aliases: [salted black beans, douchi]
  allergens: [soy]
  ndbNumber: '16112'
  isApproximate: true
  nutritionPer100g: { kcal: 198, proteinG: 12.79, fatG: 6.01, carbsG: 25.37, fiberG: 5.4, sodiumMg: 3728 }
  gramsPerUnit: { tbsp: 17 }
  tips:
    - Fermented black beans are salted soybeans. Rinse them before use to remove some of the salt.

- id: gochujang
  name: gochujang
  pluralName: gochujang
  aliases: [Korean chili paste, Korean chilli paste, red pepper paste]
  componentIds: [chili, rice]
  allergens: [soy, gluten]
  ndbNumber: '16112'
  isApproximate: true
  nutritionPer100g: { kcal: 198, proteinG: 12.79, fatG: 6.01, carbsG: 25.37, fiberG: 5.4, sodiumMg: 3728 }
  gramsPerUnit: { tbsp: 17, cup: 275 }
  tips:
    - Gochujang brings syrup and salt along with its heat, and most brands contain wheat or barley.

- id: miso
  name: miso
  pluralName: miso
  aliases: [miso paste, white miso, soybean paste, doenjang]
  componentIds: [rice]
  allergens: [soy, gluten]
  ndbNumber: '16112'
  nutritionPer100g: { kcal: 198, proteinG: 12.79, fatG: 6.01, carbsG: 25.37, fiberG: 5.4, sodiumMg: 3728 }
  gramsPerUnit: { tbsp: 17, cup: 275 }
  tips:
    - Miso has over 600 mg of sodium a tablespoon, so use it in place of salt. Some kinds are made with barley.

- id: red-curry-paste
  name: red curry paste
  pluralName: red curry paste
  aliases: [curry paste, Thai curry paste, Thai red curry paste]
  componentIds: [chili, garlic, shallot, lemongrass, galangal, cilantro, shrimp]
  ndbNumber: '06631'
  isApproximate: true
  nutritionPer100g: { kcal: 93, proteinG: 1.93, fatG: 0.93, carbsG: 19.16, fiberG: 2.2, sodiumMg: 2124 }
  gramsPerUnit: { tsp: 6.5 }
  tips:
    - Red curry paste is salty and usually contains shrimp paste, which matters for a shellfish allergy.

- id: hot-sauce
  name: hot sauce
  pluralName: hot sauce
  aliases: [chili sauce, chilli sauce, hot pepper sauce, Tabasco, sriracha]
  componentIds: [chili, garlic]
  ndbNumber: '06168'
  nutritionPer100g: { kcal: 11, proteinG: 0.51, fatG: 0.37, carbsG: 1.75, fiberG: 0.3, sodiumMg: 2643 }
  gramsPerUnit: { tsp: 4.7 }
  tips:
    - Hot sauce has almost no calories, but each teaspoon adds over 100 mg of sodium.

- id: salsa
  name: salsa
  pluralName: salsa
  aliases: [tomato salsa, red salsa, salsa roja, pico de gallo]
  componentIds: [tomato, onion, chili, garlic, cilantro]
  ndbNumber: '06164'
  nutritionPer100g: { kcal: 29, proteinG: 1.52, fatG: 0.17, carbsG: 6.64, fiberG: 1.9, sodiumMg: 711 }
  gramsPerUnit: { tbsp: 18, cup: 260 }
  tips:
    - At 29 kcal per 100 g, salsa is a much lighter topping than cheese or sour cream, though jars can be salty.

- id: salsa-verde
  name: salsa verde
  pluralName: salsa verde
  aliases: [green salsa, tomatillo salsa]
  componentIds: [onion, chili, garlic, cilantro]
  ndbNumber: '27047'
  nutritionPer100g: { kcal: 38, proteinG: 1.13, fatG: 0.89, carbsG: 6.36, fiberG: 1.9, sodiumMg: 600 }
  gramsPerUnit: { tbsp: 15 }
  tips:
    - Tomatillo-based salsa verde is very low in fat. Stretch a salty jar with fresh lime and chopped onion.

- id: tamarind-paste
  name: tamarind paste
  pluralName: tamarind paste
  aliases: [tamarind, tamarind pulp, tamarind concentrate]
  ndbNumber: '09322'
  isApproximate: true
  nutritionPer100g: { kcal: 239, proteinG: 2.8, fatG: 0.6, carbsG: 62.5, fiberG: 5.1, sodiumMg: 28 }
  gramsPerUnit: { cup: 264 }
  tips:
    - Plain tamarind paste sours a soup with very little sodium, unlike instant soup mixes.

- id: ketchup
  name: ketchup
  pluralName: ketchup
  aliases: [tomato ketchup, catsup]
  componentIds: [tomato, onion, sugar]
  ndbNumber: '11935'
  nutritionPer100g: { kcal: 101, proteinG: 1.04, fatG: 0.1, carbsG: 27.4, fiberG: 0.3, sodiumMg: 907 }
  gramsPerUnit: { tbsp: 17, cup: 240 }
  tips:
    - A tablespoon of ketchup contains about a teaspoon of sugar.

- id: barbecue-sauce
  name: barbecue sauce
  pluralName: barbecue sauce
  aliases: [BBQ sauce]
  componentIds: [tomato, onion, garlic, sugar, mustard]
  ndbNumber: '06150'
  nutritionPer100g: { kcal: 172, proteinG: 0.82, fatG: 0.63, carbsG: 40.77, fiberG: 0.9, sodiumMg: 1027 }
  gramsPerUnit: { tbsp: 17, cup: 286 }
  tips:
    - Most of the calories in barbecue sauce come from sugar. Brush it on late so that it does not burn.

- id: pesto
  name: pesto
  pluralName: pesto
  aliases: [basil pesto, green pesto]
  componentIds: [basil, pine-nuts, cashews, parmesan, garlic]
  ndbNumber: '06626'
  nutritionPer100g: { kcal: 418, proteinG: 9.83, fatG: 37.6, carbsG: 10.09, fiberG: 1.8, sodiumMg: 603 }
  gramsPerUnit: { cup: 252 }
  tips:
    - Jarred pesto often contains cashews as well as pine nuts and cheese.

- id: mayonnaise
  name: mayonnaise
  pluralName: mayonnaise
  aliases: [mayo]
  componentIds: [egg, mustard]
  ndbNumber: '04025'
  nutritionPer100g: { kcal: 680, proteinG: 0.96, fatG: 74.85, carbsG: 0.57, fiberG: 0, sodiumMg: 635 }
  gramsPerUnit: { tbsp: 13.8, cup: 220 }
  tips:
    - Mayonnaise is about three-quarters oil. Mixing it half and half with yogurt nearly halves the calories.

- id: mustard
  name: mustard
  pluralName: mustard
  aliases: [yellow mustard, American mustard, prepared mustard]
  ndbNumber: '02046'
  nutritionPer100g: { kcal: 60, proteinG: 3.74, fatG: 3.34, carbsG: 5.83, fiberG: 4, sodiumMg: 1104 }
  gramsPerUnit: { tsp: 5, cup: 249 }
  tips:
    - Mustard has about 3 kcal a teaspoon, a light alternative to mayonnaise. English mustard often contains wheat flour.

- id: dijon-mustard
  name: Dijon mustard
  pluralName: Dijon mustard
  aliases: [Dijon, wholegrain mustard, whole grain mustard]
  parentId: mustard
  ndbNumber: '02046'
  isApproximate: true
  nutritionPer100g: { kcal: 60, proteinG: 3.74, fatG: 3.34, carbsG: 5.83, fiberG: 4, sodiumMg: 1104 }
  gramsPerUnit: { tsp: 5, cup: 249 }
  tips:
    - Dijon mustard binds a dressing so that it needs less oil. It is salty, so season afterward.

- id: horseradish
  name: horseradish
  pluralName: horseradish
  aliases: [prepared horseradish]
  ndbNumber: '02055'
  nutritionPer100g: { kcal: 48, proteinG: 1.18, fatG: 0.69, carbsG: 11.29, fiberG: 3.3, sodiumMg: 420 }
  gramsPerUnit: { tsp: 5, tbsp: 15 }
  tips:
    - Plain horseradish is nearly fat-free. Creamed sauces are richer and often contain milk or egg.

- id: vinegar
  name: vinegar
  pluralName: vinegar
  aliases: []
  ndbNumber: '02053'
  isApproximate: true
  nutritionPer100g: { kcal: 18, proteinG: 0, fatG: 0, carbsG: 0.04, fiberG: 0, sodiumMg: 2 }
  gramsPerUnit: { tsp: 5, tbsp: 14.9, cup: 238 }
  tips:
    - A splash of vinegar at the end of cooking lifts a flat dish, often doing the job of extra salt.

- id: white-vinegar
  name: white vinegar
  pluralName: white vinegar
  aliases: [distilled vinegar, distilled white vinegar, spirit vinegar]
  parentId: vinegar
  ndbNumber: '02053'
  nutritionPer100g: { kcal: 18, proteinG: 0, fatG: 0, carbsG: 0.04, fiberG: 0, sodiumMg: 2 }
  gramsPerUnit: { tsp: 5, tbsp: 14.9, cup: 238 }
  tips:
    - Quick pickles made with white vinegar can be far less salty than store-bought ones. Keep them in the refrigerator.

- id: rice-vinegar
  name: rice vinegar
  pluralName: rice vinegar
  aliases: [rice wine vinegar]
  parentId: vinegar
  componentIds: [rice]
  ndbNumber: '02048'
  isApproximate: true
  nutritionPer100g: { kcal: 21, proteinG: 0, fatG: 0, carbsG: 0.93, fiberG: 0, sodiumMg: 5 }
  gramsPerUnit: { tsp: 5, tbsp: 14.9, cup: 239 }
  tips:
    - Choose plain rice vinegar. Bottles labeled "seasoned" have added sugar and salt.

- id: black-vinegar
  name: Chinese black vinegar
  pluralName: Chinese black vinegar
  aliases: [black vinegar, Chinkiang vinegar, Zhenjiang vinegar]
  parentId: vinegar
  componentIds: [rice]
  allergens: [gluten]
  ndbNumber: '02069'
  isApproximate: true
  nutritionPer100g: { kcal: 88, proteinG: 0.49, fatG: 0, carbsG: 17.03, fiberG: 0, sodiumMg: 23 }
  gramsPerUnit: { tsp: 5.3, tbsp: 16, cup: 255 }
  tips:
    - Chinese black vinegar makes a dip with much less sodium than soy sauce. It is usually brewed with wheat bran.

- id: red-wine-vinegar
  name: red wine vinegar
  pluralName: red wine vinegar
  aliases: [wine vinegar, white wine vinegar, sherry vinegar]
  parentId: vinegar
  ndbNumber: '02068'
  nutritionPer100g: { kcal: 19, proteinG: 0.04, fatG: 0, carbsG: 0.27, fiberG: 0, sodiumMg: 8 }
  gramsPerUnit: { tsp: 5, tbsp: 14.9, cup: 239 }
  tips:
    - Red wine vinegar has about 3 kcal a tablespoon, and only a trace of alcohol is left after fermentation.

- id: cider-vinegar
  name: cider vinegar
  pluralName: cider vinegar
  aliases: [apple cider vinegar]
  parentId: vinegar
  componentIds: [apple]
  ndbNumber: '02048'
  nutritionPer100g: { kcal: 21, proteinG: 0, fatG: 0, carbsG: 0.93, fiberG: 0, sodiumMg: 5 }
  gramsPerUnit: { tsp: 5, tbsp: 14.9, cup: 239 }
  tips:
    - Enjoy cider vinegar in food. Drinking it neat can wear tooth enamel and irritate the throat.

- id: malt-vinegar
  name: malt vinegar
  pluralName: malt vinegar
  parentId: vinegar
  allergens: [gluten]
  ndbNumber: '02048'
  isApproximate: true
  nutritionPer100g: { kcal: 21, proteinG: 0, fatG: 0, carbsG: 0.93, fiberG: 0, sodiumMg: 5 }
  gramsPerUnit: { tbsp: 14.9 }
  tips:
    - Malt vinegar is brewed from barley, so it is not gluten-free.

- id: balsamic-vinegar
  name: balsamic vinegar
  pluralName: balsamic vinegar
  aliases: [balsamic]
  parentId: vinegar
  ndbNumber: '02069'
  nutritionPer100g: { kcal: 88, proteinG: 0.49, fatG: 0, carbsG: 17.03, fiberG: 0, sodiumMg: 23 }
  gramsPerUnit: { tsp: 5.3, tbsp: 16, cup: 255 }
  tips:
    - Balsamic vinegar is sweeter than other vinegars but still has only about 14 kcal a tablespoon. Glazes have much more sugar.

- id: peanut-butter
  name: peanut butter
  pluralName: peanut butter
  aliases: [smooth peanut butter, crunchy peanut butter]
  componentIds: [peanuts]
  ndbNumber: '16098'
  nutritionPer100g: { kcal: 598, proteinG: 22.21, fatG: 51.36, carbsG: 22.31, fiberG: 5, sodiumMg: 426 }
  gramsPerUnit: { tbsp: 16, cup: 258 }
  tips:
    - Peanut butter offers protein and mostly unsaturated fat. The simplest jars list only peanuts and salt.

- id: tahini
  name: tahini
  pluralName: tahini
  aliases: [sesame paste, tahina]
  componentIds: [sesame-seeds]
  ndbNumber: '12166'
  nutritionPer100g: { kcal: 595, proteinG: 17, fatG: 53.76, carbsG: 21.19, fiberG: 9.3, sodiumMg: 115 }
  gramsPerUnit: { tbsp: 15 }
  tips:
    - Tahini makes a creamy sauce without dairy, and its fat is mostly unsaturated.

- id: hummus
  name: hummus
  pluralName: hummus
  aliases: [houmous]
  componentIds: [chickpeas, tahini, garlic, lemon]
  ndbNumber: '16158'
  nutritionPer100g: { kcal: 166, proteinG: 7.9, fatG: 9.6, carbsG: 14.29, fiberG: 6, sodiumMg: 379 }
  gramsPerUnit: { tbsp: 15 }
  tips:
    - Hummus has far less fat than mayonnaise as a spread. It contains sesame.

- id: honey
  name: honey
  pluralName: honey
  aliases: [runny honey]
  ndbNumber: '19296'
  nutritionPer100g: { kcal: 304, proteinG: 0.3, fatG: 0, carbsG: 82.4, fiberG: 0.2, sodiumMg: 4 }
  gramsPerUnit: { tbsp: 21, cup: 339 }
  tips:
    - Honey counts as added sugar. Never give it to a baby under 1 year old, even cooked.

- id: lingonberry-jam
  name: lingonberry jam
  pluralName: lingonberry jam
  aliases: [lingonberries, lingonberry preserves, lingonberry sauce]
  componentIds: [sugar]
  ndbNumber: '09081'
  isApproximate: true
  nutritionPer100g: { kcal: 159, proteinG: 0.9, fatG: 0.15, carbsG: 40.4, fiberG: 1.1, sodiumMg: 5 }
  gramsPerUnit: { cup: 277 }
  tips:
    - Lingonberry jam tastes tart but is well sweetened. A spoonful on the side is plenty.
