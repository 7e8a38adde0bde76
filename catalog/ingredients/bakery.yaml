- id: bread
  name: bread
  pluralName: bread
  aliases: [white bread, sandwich bread, sliced bread, toast, crusty bread, baguette, sourdough, rye bread]
  componentIds: [flour]
  ndbNumber: '18069'
  nutritionPer100g: { kcal: 266, proteinG: 8.85, fatG: 3.33, carbsG: 49.42, fiberG: 2.7, sodiumMg: 490 }
  gramsPerUnit: { slice: 29 }
  tips:
    - Bread is a bigger source of salt than it tastes. Whole-grain loaves have about twice the fiber of white.

- id: burger-bun
  name: burger bun
  pluralName: burger buns
  aliases: [hamburger bun, sesame bun, sesame seed bun, sesame burger bun, bun, bap]
  componentIds: [bread, sesame-seeds]
  allergens: [soy]
  ndbNumber: '18350'
  nutritionPer100g: { kcal: 279, proteinG: 9.77, fatG: 3.91, carbsG: 50.12, fiberG: 1.8, sodiumMg: 494 }
  gramsPerUnit: { whole: 44 }
  tips:
    - Burger buns often contain sesame and soy, and brioche kinds add milk and egg. Whole wheat ones offer more fiber.

- id: hoagie-roll
  name: hoagie roll
  pluralName: hoagie rolls
  aliases: [sub roll, hero roll, sandwich roll, bread roll]
  componentIds: [bread]
  ndbNumber: '18349'
  isApproximate: true
  nutritionPer100g: { kcal: 277, proteinG: 8.6, fatG: 4.3, carbsG: 50.2, fiberG: 3.2, sodiumMg: 574 }
  gramsPerUnit: { whole: 76 }
  tips:
    - A hoagie roll equals about three slices of bread. Pull out some of the soft middle to make room for vegetables.

- id: flatbread
  name: flatbread
  pluralName: flatbreads
  aliases: [pita, pitta, pita bread, pitta bread, lavash]
  componentIds: [bread]
  ndbNumber: '18041'
  isApproximate: true
  nutritionPer100g: { kcal: 275, proteinG: 9.1, fatG: 1.2, carbsG: 55.7, fiberG: 2.2, sodiumMg: 536 }
  gramsPerUnit: { whole: 60 }
  tips:
    - Whole wheat flatbread has more than twice the fiber of white, and wraps just as well.

- id: naan
  name: naan
  pluralName: naans
  aliases: [naan bread]
  componentIds: [bread, yogurt]
  ndbNumber: '28307'
  nutritionPer100g: { kcal: 291, proteinG: 9.62, fatG: 5.65, carbsG: 50.43, fiberG: 2.2, sodiumMg: 465 }
  gramsPerUnit: { whole: 90 }
  tips:
    - One naan has about 260 kcal. If you are having rice too, half is usually enough.

- id: corn-tortilla
  name: corn tortilla
  pluralName: corn tortillas
  isPluralByMeasure: true
  aliases: []
  componentIds: [corn]
  ndbNumber: '18363'
  nutritionPer100g: { kcal: 218, proteinG: 5.7, fatG: 2.85, carbsG: 44.64, fiberG: 6.3, sodiumMg: 45 }
  gramsPerUnit: { whole: 24 }
  tips:
    - Corn tortillas have more fiber and far less sodium than flour ones. Check for added wheat if you avoid gluten.

- id: flour-tortilla
  name: flour tortilla
  pluralName: flour tortillas
  isPluralByMeasure: true
  aliases: [tortilla, wheat tortilla, tortilla wrap]
  componentIds: [flour]
  ndbNumber: '18364'
  nutritionPer100g: { kcal: 306, proteinG: 8.2, fatG: 7.99, carbsG: 49.38, fiberG: 3.5, sodiumMg: 736 }
  gramsPerUnit: { whole: 48 }
  tips:
    - A flour tortilla can hold over 300 mg of sodium, so smaller ones are worth choosing.

- id: breadcrumbs
  name: breadcrumbs
  pluralName: breadcrumbs
  aliases: [bread crumbs, panko, panko breadcrumbs, dried breadcrumbs]
  componentIds: [bread]
  ndbNumber: '18079'
  nutritionPer100g: { kcal: 395, proteinG: 13.35, fatG: 5.3, carbsG: 71.98, fiberG: 4.5, sodiumMg: 732 }
  gramsPerUnit: { cup: 108 }
  tips:
    - Plain breadcrumbs are already salted, and seasoned ones more so. Some brands add milk, soy or sesame, so check the label.
