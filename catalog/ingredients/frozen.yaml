- id: peas
  name: pea
  pluralName: peas
  isPluralByMeasure: true
  aliases: [frozen peas, green peas, garden peas, petits pois]
  ndbNumber: '11312'
  nutritionPer100g: { kcal: 77, proteinG: 5.22, fatG: 0.4, carbsG: 13.62, fiberG: 4.5, sodiumMg: 108 }
  gramsPerUnit: { cup: 134 }
  tips:
    - Frozen peas keep most of their vitamins, and have about 5 g of protein per 100 g.

- id: edamame
  name: edamame
  pluralName: edamame
  aliases: [edamame beans]
  allergens: [soy]
  ndbNumber: '11211'
  nutritionPer100g: { kcal: 109, proteinG: 11.22, fatG: 4.73, carbsG: 7.61, fiberG: 4.8, sodiumMg: 6 }
  gramsPerUnit: { cup: 118 }
  tips:
    - Edamame are young soybeans, with about 11 g of protein per 100 g.

- id: corn
  name: corn
  pluralName: corn
  aliases: [sweetcorn, sweet corn, corn kernels, maize]
  ndbNumber: '11178'
  nutritionPer100g: { kcal: 88, proteinG: 3.02, fatG: 0.78, carbsG: 20.71, fiberG: 2.1, sodiumMg: 3 }
  gramsPerUnit: { cup: 136 }
  tips:
    - Plain frozen corn provides fiber with almost no sodium, while canned corn is usually salted.

- id: french-fries
  name: French fries
  pluralName: French fries
  aliases: [fries, oven chips, oven fries, frozen fries]
  componentIds: [potato]
  ndbNumber: '11402'
  nutritionPer100g: { kcal: 147, proteinG: 2.24, fatG: 4.66, carbsG: 24.81, fiberG: 1.9, sodiumMg: 332 }
  tips:
    - Baking or air-frying frozen French fries adds much less fat than deep-frying. Most are already salted, and some are coated in wheat.

- id: dumpling-wrapper
  name: dumpling wrapper
  pluralName: dumpling wrappers
  isPluralByMeasure: true
  aliases: [gyoza wrapper, potsticker wrapper, dumpling skin]
  componentIds: [flour]
  ndbNumber: '18368'
  isApproximate: true
  nutritionPer100g: { kcal: 291, proteinG: 9.8, fatG: 1.5, carbsG: 57.9, fiberG: 1.8, sodiumMg: 572 }
  gramsPerUnit: { whole: 8, sheet: 8 }
  tips:
    - A dumpling wrapper has under 25 kcal and little fat. Yellow ones usually contain egg.

- id: pie-crust
  name: pie crust
  pluralName: pie crusts
  aliases: [shortcrust pastry, pie dough]
  componentIds: [flour, butter, lard]
  ndbNumber: '18948'
  nutritionPer100g: { kcal: 445, proteinG: 2.97, fatG: 25.46, carbsG: 51.11, fiberG: 1.8, sodiumMg: 409 }
  gramsPerUnit: { whole: 229 }
  tips:
    - Ready-made pie crust may be made with lard or butter, so read the label.

- id: puff-pastry
  name: puff pastry
  pluralName: puff pastry
  componentIds: [flour, butter]
  ndbNumber: '18337'
  nutritionPer100g: { kcal: 551, proteinG: 7.3, fatG: 38.1, carbsG: 45.1, fiberG: 1.5, sodiumMg: 249 }
  tips:
    - Puff pastry is over one-third fat. Using it only as a lid makes a lighter pie.

- id: vanilla-ice-cream
  name: vanilla ice cream
  pluralName: vanilla ice cream
  aliases: [ice cream]
  componentIds: [heavy-cream, egg, sugar]
  ndbNumber: '19095'
  nutritionPer100g: { kcal: 207, proteinG: 3.5, fatG: 11, carbsG: 23.6, fiberG: 0.7, sodiumMg: 80 }
  gramsPerUnit: { cup: 132 }
  tips:
    - Half a cup of vanilla ice cream has about 140 kcal. Many kinds contain egg as well as milk.
