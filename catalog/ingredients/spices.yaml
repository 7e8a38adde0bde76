- id: salt
  name: salt
  pluralName: salt
  aliases: [table salt, fine salt, sea salt, kosher salt]
  isStaple: true
  ndbNumber: '02047'
  nutritionPer100g: { kcal: 0, proteinG: 0, fatG: 0, carbsG: 0, fiberG: 0, sodiumMg: 38758 }
  gramsPerUnit: { tsp: 6, tbsp: 18, cup: 292, pinch: 0.4 }
  tips:
    - A teaspoon of salt has about 2,300 mg of sodium, the suggested daily limit for adults. Add it gradually and taste.

- id: flaky-salt
  name: flaky salt
  pluralName: flaky salt
  aliases: [flaky sea salt, sea salt flakes, finishing salt]
  parentId: salt
  isStaple: true
  ndbNumber: '02047'
  isApproximate: true
  nutritionPer100g: { kcal: 0, proteinG: 0, fatG: 0, carbsG: 0, fiberG: 0, sodiumMg: 38758 }
  gramsPerUnit: { tsp: 3, pinch: 0.2 }
  tips:
    - By weight, flaky salt has as much sodium as table salt. Sprinkled on at the end, a little tastes like more.

- id: black-pepper
  name: black pepper
  pluralName: black pepper
  aliases: [pepper, ground black pepper, ground pepper, cracked pepper, freshly ground black pepper]
  isStaple: true
  ndbNumber: '02030'
  nutritionPer100g: { kcal: 251, proteinG: 10.39, fatG: 3.26, carbsG: 63.95, fiberG: 25.3, sodiumMg: 20 }
  gramsPerUnit: { tsp: 2.3, tbsp: 6.9, pinch: 0.1 }
  tips:
    - Black pepper is nearly sodium-free. Grind it fresh and you may not miss some of the salt.

- id: black-peppercorns
  name: black peppercorn
  pluralName: black peppercorns
  isPluralByMeasure: true
  aliases: [peppercorn, whole black pepper]
  parentId: black-pepper
  isStaple: true
  ndbNumber: '02030'
  nutritionPer100g: { kcal: 251, proteinG: 10.39, fatG: 3.26, carbsG: 63.95, fiberG: 25.3, sodiumMg: 20 }
  gramsPerUnit: { tsp: 2.9 }
  tips:
    - A crust of cracked black peppercorns seasons steak with almost no sodium, though a lot can aggravate heartburn.

- id: green-peppercorns
  name: green peppercorn
  pluralName: green peppercorns
  isPluralByMeasure: true
  aliases: [brined green peppercorns]
  componentIds: [black-pepper]
  ndbNumber: '02054'
  isApproximate: true
  nutritionPer100g: { kcal: 23, proteinG: 2.36, fatG: 0.86, carbsG: 4.89, fiberG: 3.2, sodiumMg: 2348 }
  gramsPerUnit: { tbsp: 8.6 }
  tips:
    - Green peppercorns usually come in brine, so drain and rinse them to cut the salt.

- id: white-pepper
  name: white pepper
  pluralName: white pepper
  aliases: [ground white pepper]
  componentIds: [black-pepper]
  ndbNumber: '02032'
  nutritionPer100g: { kcal: 296, proteinG: 10.4, fatG: 2.12, carbsG: 68.61, fiberG: 26.2, sodiumMg: 5 }
  gramsPerUnit: { tsp: 2.4, tbsp: 7.1, pinch: 0.15 }
  tips:
    - White pepper gives gentle heat with no chili and virtually no sodium.

- id: sichuan-peppercorns
  name: Sichuan peppercorn
  pluralName: Sichuan peppercorns
  isPluralByMeasure: true
  aliases: [Sichuan pepper, Szechuan pepper, Szechuan peppercorns, hua jiao]
  ndbNumber: '02030'
  isApproximate: true
  nutritionPer100g: { kcal: 251, proteinG: 10.39, fatG: 3.26, carbsG: 63.95, fiberG: 25.3, sodiumMg: 20 }
  gramsPerUnit: { tsp: 2.3 }
  tips:
    - The tingle of Sichuan peppercorns is normal and fades in minutes. They add a lot of flavor without salt.

- id: chili-flakes
  name: chili flakes
  pluralName: chili flakes
  aliases:
    [
      chilli flakes,
      chile flakes,
      red pepper flakes,
      crushed red pepper,
      pepper flakes,
      crushed chillies,
      red chili flakes,
      gochugaru,
    ]
  componentIds: [chili]
  ndbNumber: '02031'
  isApproximate: true
  nutritionPer100g: { kcal: 318, proteinG: 12.01, fatG: 17.27, carbsG: 56.63, fiberG: 27.2, sodiumMg: 30 }
  gramsPerUnit: { tsp: 1.8, tbsp: 5.3, pinch: 0.11 }
  tips:
    - Chili flakes give heat without the salt of hot sauce. Pass them at the table so that everyone can choose their level.

- id: chili-powder
  name: chili powder
  pluralName: chili powder
  aliases: [chilli powder, chile powder]
  componentIds: [chili, cumin, garlic, oregano]
  ndbNumber: '02009'
  nutritionPer100g: { kcal: 282, proteinG: 13.46, fatG: 14.28, carbsG: 49.7, fiberG: 34.8, sodiumMg: 2867 }
  gramsPerUnit: { tsp: 2.7, tbsp: 8, pinch: 0.17 }
  tips:
    - American-style chili powder is a blend that often includes salt, so check the label before seasoning.

- id: taco-seasoning
  name: taco seasoning
  pluralName: taco seasoning
  aliases: [fajita seasoning]
  componentIds: [chili-powder, onion]
  allergens: [gluten]
  ndbNumber: '02075'
  nutritionPer100g: { kcal: 322, proteinG: 4.5, fatG: 0, carbsG: 58, fiberG: 13.3, sodiumMg: 7203 }
  gramsPerUnit: { tsp: 2.85 }
  tips:
    - Packet taco seasoning is high in salt, and some brands are thickened with wheat flour.

- id: cayenne
  name: cayenne
  pluralName: cayenne
  aliases: [cayenne pepper, ground red pepper]
  componentIds: [chili]
  ndbNumber: '02031'
  nutritionPer100g: { kcal: 318, proteinG: 12.01, fatG: 17.27, carbsG: 56.63, fiberG: 27.2, sodiumMg: 30 }
  gramsPerUnit: { tsp: 1.8, tbsp: 5.3, pinch: 0.11 }
  tips:
    - Cayenne is hot enough to irritate a sensitive stomach. Start with a pinch and build up.

- id: dried-red-chili
  name: dried red chili
  pluralName: dried red chilies
  isPluralByMeasure: true
  aliases:
    [dried chili, dried chilies, dried chilli, dried chillies, dried red chilli, dried red chillies, chile de árbol]
  parentId: chili
  ndbNumber: '11962'
  nutritionPer100g: { kcal: 324, proteinG: 10.58, fatG: 5.81, carbsG: 69.86, fiberG: 28.7, sodiumMg: 91 }
  gramsPerUnit: { cup: 37, whole: 0.5 }
  tips:
    - Frying dried red chilies releases fumes that can make you cough, so turn on the fan or open a window.

- id: ancho-chili
  name: ancho chili
  pluralName: ancho chilies
  isPluralByMeasure: true
  aliases: [ancho, ancho chile, ancho chilli, ancho pepper]
  parentId: chili
  ndbNumber: '11978'
  nutritionPer100g: { kcal: 281, proteinG: 11.86, fatG: 8.2, carbsG: 51.42, fiberG: 21.6, sodiumMg: 43 }
  gramsPerUnit: { whole: 17 }
  tips:
    - Puréed ancho chilies thicken a sauce without flour or cream, and each one adds over 3 g of fiber.

- id: guajillo-chili
  name: guajillo chili
  pluralName: guajillo chilies
  isPluralByMeasure: true
  aliases: [guajillo, guajillo chile, guajillo chilli, guajillo pepper]
  parentId: chili
  ndbNumber: '11962'
  isApproximate: true
  nutritionPer100g: { kcal: 324, proteinG: 10.58, fatG: 5.81, carbsG: 69.86, fiberG: 28.7, sodiumMg: 91 }
  gramsPerUnit: { whole: 7 }
  tips:
    - Guajillo chilies are rich in carotenoids, and a sauce made from them has only the salt that you add.

- id: shichimi-togarashi
  name: shichimi togarashi
  pluralName: shichimi togarashi
  aliases: [shichimi, togarashi, Japanese seven spice]
  componentIds: [chili, sesame-seeds, orange-zest, ginger]
  ndbNumber: '02031'
  isApproximate: true
  nutritionPer100g: { kcal: 318, proteinG: 12.01, fatG: 17.27, carbsG: 56.63, fiberG: 27.2, sodiumMg: 30 }
  gramsPerUnit: { tsp: 1.8, tbsp: 5.3, pinch: 0.11 }
  tips:
    - Shichimi togarashi is usually salt-free, but it does contain sesame seeds.

- id: paprika
  name: paprika
  pluralName: paprika
  aliases: [sweet paprika, Hungarian paprika]
  ndbNumber: '02028'
  nutritionPer100g: { kcal: 282, proteinG: 14.14, fatG: 12.89, carbsG: 53.99, fiberG: 34.9, sodiumMg: 68 }
  gramsPerUnit: { tsp: 2.3, tbsp: 6.8, pinch: 0.14 }
  tips:
    - Used by the tablespoon, paprika contributes a useful amount of vitamin A and about 2 g of fiber.

- id: smoked-paprika
  name: smoked paprika
  pluralName: smoked paprika
  aliases: [pimentón, Spanish paprika]
  parentId: paprika
  ndbNumber: '02028'
  isApproximate: true
  nutritionPer100g: { kcal: 282, proteinG: 14.14, fatG: 12.89, carbsG: 53.99, fiberG: 34.9, sodiumMg: 68 }
  gramsPerUnit: { tsp: 2.3, tbsp: 6.8, pinch: 0.14 }
  tips:
    - Smoked paprika gives a bacon-like depth without the salt or saturated fat.

- id: cumin
  name: ground cumin
  pluralName: ground cumin
  aliases: [cumin, cumin seeds, jeera]
  ndbNumber: '02014'
  nutritionPer100g: { kcal: 375, proteinG: 17.81, fatG: 22.27, carbsG: 44.24, fiberG: 10.5, sodiumMg: 168 }
  gramsPerUnit: { tsp: 2.1, tbsp: 6, pinch: 0.13 }
  tips:
    - Cumin is high in iron for a spice, and using it in place of packet seasoning saves a lot of sodium.

- id: ground-coriander
  name: ground coriander
  pluralName: ground coriander
  aliases: [coriander powder]
  parentId: coriander-seeds
  ndbNumber: '02013'
  nutritionPer100g: { kcal: 298, proteinG: 12.37, fatG: 17.77, carbsG: 54.99, fiberG: 41.9, sodiumMg: 35 }
  gramsPerUnit: { tsp: 1.8, tbsp: 5, pinch: 0.11 }
  tips:
    - Ground coriander is mild enough to use by the spoonful, adding body to a sauce without cream.

- id: coriander-seeds
  name: coriander seed
  pluralName: coriander seeds
  isPluralByMeasure: true
  aliases: [whole coriander]
  ndbNumber: '02013'
  nutritionPer100g: { kcal: 298, proteinG: 12.37, fatG: 17.77, carbsG: 54.99, fiberG: 41.9, sodiumMg: 35 }
  gramsPerUnit: { tsp: 1.8, tbsp: 5 }
  tips:
    - Toasting coriander seeds deepens their citrus aroma, which helps a broth taste full with less salt.

- id: turmeric
  name: turmeric
  pluralName: turmeric
  aliases: [ground turmeric, turmeric powder, haldi]
  ndbNumber: '02043'
  nutritionPer100g: { kcal: 312, proteinG: 9.68, fatG: 3.25, carbsG: 67.14, fiberG: 22.7, sodiumMg: 27 }
  gramsPerUnit: { tsp: 3, tbsp: 9.4, pinch: 0.19 }
  tips:
    - Turmeric is safe in cooking amounts. Concentrated supplements are different and can interact with medicines.

- id: ground-ginger
  name: ground ginger
  pluralName: ground ginger
  aliases: [ginger powder, dried ginger]
  componentIds: [ginger]
  ndbNumber: '02021'
  nutritionPer100g: { kcal: 335, proteinG: 8.98, fatG: 4.24, carbsG: 71.62, fiberG: 14.1, sodiumMg: 27 }
  gramsPerUnit: { tsp: 1.8, tbsp: 5.2, pinch: 0.11 }
  tips:
    - Ground ginger adds warmth to baking and stews for about 6 kcal a teaspoon.

- id: cinnamon
  name: ground cinnamon
  pluralName: ground cinnamon
  aliases: [cinnamon, cinnamon powder]
  ndbNumber: '02010'
  nutritionPer100g: { kcal: 247, proteinG: 3.99, fatG: 1.24, carbsG: 80.59, fiberG: 53.1, sodiumMg: 10 }
  gramsPerUnit: { tsp: 2.6, tbsp: 7.8, pinch: 0.16 }
  tips:
    - Cinnamon makes food seem sweeter, which can help you use less sugar.

- id: cinnamon-stick
  name: cinnamon stick
  pluralName: cinnamon sticks
  isPluralByMeasure: true
  aliases: [cassia bark, cinnamon quill]
  parentId: cinnamon
  ndbNumber: '02010'
  nutritionPer100g: { kcal: 247, proteinG: 3.99, fatG: 1.24, carbsG: 80.59, fiberG: 53.1, sodiumMg: 10 }
  gramsPerUnit: { whole: 2.6, stick: 2.6 }
  tips:
    - Most cinnamon sticks are cassia, which contains coumarin. Cooking amounts are fine, but large daily doses are best avoided.

- id: star-anise
  name: star anise
  pluralName: star anise
  aliases: [star anise pod, badian]
  ndbNumber: '02002'
  isApproximate: true
  nutritionPer100g: { kcal: 337, proteinG: 17.6, fatG: 15.9, carbsG: 50.02, fiberG: 14.6, sodiumMg: 16 }
  gramsPerUnit: { tsp: 2.1, tbsp: 6.7, whole: 1.05 }
  tips:
    - Buy star anise only from food suppliers. The look-alike Japanese kind, sold as incense, is toxic.

- id: cloves
  name: clove
  pluralName: cloves
  isPluralByMeasure: true
  aliases: [whole cloves, ground cloves]
  ndbNumber: '02011'
  nutritionPer100g: { kcal: 274, proteinG: 5.97, fatG: 13, carbsG: 65.53, fiberG: 33.9, sodiumMg: 277 }
  gramsPerUnit: { tsp: 2.1, tbsp: 6.5, pinch: 0.13, whole: 0.11 }
  tips:
    - A few cloves scent a whole pot without salt. Strain out whole ones, which are hard and sharp to bite.

- id: cardamom
  name: cardamom pod
  pluralName: cardamom pods
  isPluralByMeasure: true
  aliases: [cardamom, green cardamom, ground cardamom]
  ndbNumber: '02006'
  nutritionPer100g: { kcal: 311, proteinG: 10.76, fatG: 6.7, carbsG: 68.47, fiberG: 28, sodiumMg: 18 }
  gramsPerUnit: { tsp: 2, tbsp: 5.8, pinch: 0.12, whole: 0.2 }
  tips:
    - Cardamom has a naturally sweet aroma, so it is useful in dishes where you want less sugar.

- id: nutmeg
  name: nutmeg
  pluralName: nutmeg
  aliases: [ground nutmeg, grated nutmeg]
  ndbNumber: '02025'
  nutritionPer100g: { kcal: 525, proteinG: 5.84, fatG: 36.31, carbsG: 49.29, fiberG: 20.8, sodiumMg: 16 }
  gramsPerUnit: { tsp: 2.2, tbsp: 7, pinch: 0.14 }
  tips:
    - Nutmeg is a seed, not a tree nut. Use it by the pinch, as spoonfuls can make you ill.

- id: allspice
  name: allspice
  pluralName: allspice
  aliases: [ground allspice, allspice berries]
  ndbNumber: '02001'
  nutritionPer100g: { kcal: 263, proteinG: 6.09, fatG: 8.69, carbsG: 72.12, fiberG: 21.6, sodiumMg: 77 }
  gramsPerUnit: { tsp: 1.9, tbsp: 6, pinch: 0.12 }
  tips:
    - Allspice is a single dried berry rather than a blend, so it comes with no added salt or sugar.

- id: caraway-seeds
  name: caraway seed
  pluralName: caraway seeds
  isPluralByMeasure: true
  aliases: [caraway]
  ndbNumber: '02005'
  nutritionPer100g: { kcal: 333, proteinG: 19.77, fatG: 14.59, carbsG: 49.9, fiberG: 38, sodiumMg: 17 }
  gramsPerUnit: { tsp: 2.1, tbsp: 6.7 }
  tips:
    - Caraway seeds give strong flavor with almost no sodium, and close to 1 g of fiber a teaspoon.

- id: curry-powder
  name: curry powder
  pluralName: curry powder
  aliases: [Madras curry powder]
  componentIds: [chili, turmeric, cumin, ground-coriander, ginger, mustard]
  ndbNumber: '02015'
  nutritionPer100g: { kcal: 325, proteinG: 14.29, fatG: 14.01, carbsG: 55.83, fiberG: 53.2, sodiumMg: 52 }
  gramsPerUnit: { tsp: 2, tbsp: 6.3, pinch: 0.12 }
  tips:
    - Curry powder is far lower in salt and oil than jarred curry sauce. Some blends contain mustard or flour.

- id: garam-masala
  name: garam masala
  pluralName: garam masala
  aliases: []
  componentIds: [cumin, ground-coriander, cardamom, cinnamon, cloves, black-pepper]
  ndbNumber: '02015'
  isApproximate: true
  nutritionPer100g: { kcal: 325, proteinG: 14.29, fatG: 14.01, carbsG: 55.83, fiberG: 53.2, sodiumMg: 52 }
  gramsPerUnit: { tsp: 2, tbsp: 6.3, pinch: 0.12 }
  tips:
    - A pinch of garam masala at the end of cooking revives a curry without more salt or cream.

- id: garlic-powder
  name: garlic powder
  pluralName: garlic powder
  aliases: [granulated garlic, garlic granules]
  componentIds: [garlic]
  ndbNumber: '02020'
  nutritionPer100g: { kcal: 331, proteinG: 16.55, fatG: 0.73, carbsG: 72.73, fiberG: 9, sodiumMg: 60 }
  gramsPerUnit: { tsp: 3.1, tbsp: 9.7, pinch: 0.19 }
  tips:
    - Garlic powder has about 2 mg of sodium a teaspoon, while garlic salt is mostly salt.

- id: onion-powder
  name: onion powder
  pluralName: onion powder
  aliases: [granulated onion, onion granules]
  componentIds: [onion]
  ndbNumber: '02026'
  nutritionPer100g: { kcal: 341, proteinG: 10.41, fatG: 1.04, carbsG: 79.12, fiberG: 15.2, sodiumMg: 73 }
  gramsPerUnit: { tsp: 2.4, tbsp: 6.9, pinch: 0.15 }
  tips:
    - Onion powder adds savory depth to a low-salt rub. It is concentrated, so go lightly if onions upset your stomach.

- id: oregano
  name: dried oregano
  pluralName: dried oregano
  aliases: [oregano, Mexican oregano]
  ndbNumber: '02027'
  nutritionPer100g: { kcal: 265, proteinG: 9, fatG: 4.28, carbsG: 68.92, fiberG: 42.5, sodiumMg: 25 }
  gramsPerUnit: { tsp: 1, pinch: 0.06 }
  tips:
    - Rub dried oregano between your fingers to release its aroma, and taste before you add more salt.

- id: sage
  name: sage
  pluralName: sage
  aliases: [dried sage, ground sage]
  ndbNumber: '02038'
  nutritionPer100g: { kcal: 315, proteinG: 10.63, fatG: 12.75, carbsG: 60.73, fiberG: 40.3, sodiumMg: 11 }
  gramsPerUnit: { tsp: 0.7 }
  tips:
    - Sage is strong enough that a pinch can season a batch of meatballs.

- id: italian-seasoning
  name: Italian seasoning
  pluralName: Italian seasoning
  aliases: [mixed herbs, Italian herbs]
  componentIds: [oregano, basil, thyme, rosemary]
  ndbNumber: '02003'
  isApproximate: true
  nutritionPer100g: { kcal: 233, proteinG: 22.98, fatG: 4.07, carbsG: 47.75, fiberG: 37.7, sodiumMg: 76 }
  gramsPerUnit: { tsp: 0.7 }
  tips:
    - A blend of dried herbs adds flavor with almost no sodium, unless the label lists salt.

- id: bay-leaf
  name: bay leaf
  pluralName: bay leaves
  isPluralByMeasure: true
  aliases: [bay, laurel leaf, bayleaf]
  ndbNumber: '02004'
  nutritionPer100g: { kcal: 313, proteinG: 7.61, fatG: 8.36, carbsG: 74.97, fiberG: 26.3, sodiumMg: 23 }
  gramsPerUnit: { tsp: 0.6, tbsp: 1.8, whole: 0.3, leaf: 0.3 }
  tips:
    - Remove bay leaves before serving. They stay stiff after cooking and can catch in the throat.

- id: sesame-seeds
  name: sesame seed
  pluralName: sesame seeds
  isPluralByMeasure: true
  aliases: [sesame, toasted sesame seeds, white sesame seeds]
  allergens: [sesame]
  ndbNumber: '12023'
  nutritionPer100g: { kcal: 573, proteinG: 17.73, fatG: 49.67, carbsG: 23.45, fiberG: 11.8, sodiumMg: 11 }
  gramsPerUnit: { tbsp: 9, cup: 144, pinch: 0.19 }
  tips:
    - Sesame seeds provide unsaturated fat, copper and magnesium. They are a major allergen, so tell guests about a garnish.
