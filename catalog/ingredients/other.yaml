- id: tortilla-chips
  name: tortilla chip
  pluralName: tortilla chips
  isPluralByMeasure: true
  aliases: [corn chips, nacho chips, totopos, corn tortilla chips]
  componentIds: [corn]
  ndbNumber: '19056'
  nutritionPer100g: { kcal: 472, proteinG: 7.1, fatG: 20.68, carbsG: 67.78, fiberG: 5.4, sodiumMg: 328 }
  tips:
    - Tortilla chips have about 470 kcal per 100 g. Beans and fresh salsa make a smaller pile more filling.

- id: taco-shell
  name: taco shell
  pluralName: taco shells
  componentIds: [corn]
  ndbNumber: '18360'
  nutritionPer100g: { kcal: 476, proteinG: 6.41, fatG: 21.79, carbsG: 63.49, fiberG: 6.7, sodiumMg: 324 }
  gramsPerUnit: { whole: 12.9 }
  tips:
    - Crisp taco shells have several times the fat of soft corn tortillas.

- id: corn-husk
  name: dried corn husk
  pluralName: dried corn husks
  isPluralByMeasure: true
  aliases: [corn husk, tamale wrappers, hojas]
  componentIds: [corn]
  # Inedible, so the USDA row for water supplies the zero values.
  ndbNumber: '14411'
  isApproximate: true
  nutritionPer100g: { kcal: 0, proteinG: 0, fatG: 0, carbsG: 0, fiberG: 0, sodiumMg: 4 }
  tips:
    - Corn husks are wrappers and are not eaten. They let tamales steam with no extra fat.
