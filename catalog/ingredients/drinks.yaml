- id: water
  name: water
  pluralName: water
  aliases: [cold water, hot water, boiling water, warm water, tap water, ice water]
  isStaple: true
  ndbNumber: '14411'
  nutritionPer100g: { kcal: 0, proteinG: 0, fatG: 0, carbsG: 0, fiberG: 0, sodiumMg: 4 }
  gramsPerUnit: { cup: 237 }
  tips:
    - Water is the best everyday drink with a meal, with no sugar and no calories.

- id: orange-juice
  name: orange juice
  pluralName: orange juice
  aliases: [OJ]
  parentId: orange
  ndbNumber: '09206'
  nutritionPer100g: { kcal: 45, proteinG: 0.7, fatG: 0.2, carbsG: 10.4, fiberG: 0.2, sodiumMg: 1 }
  gramsPerUnit: { cup: 248 }
  tips:
    - Orange juice is high in vitamin C but has little fiber. One small glass a day is a sensible amount.

- id: alcohol
  name: alcohol
  pluralName: alcohol
  aliases: [liquor, spirits, liqueur, vodka, rum, whiskey, whisky, bourbon, gin, tequila]
  ndbNumber: '14037'
  isApproximate: true
  nutritionPer100g: { kcal: 231, proteinG: 0, fatG: 0, carbsG: 0, fiberG: 0, sodiumMg: 1 }
  gramsPerUnit: { cup: 222.4 }
  tips:
    - Some alcohol remains in food even after long cooking. Stock or juice can take its place in most recipes.

- id: wine
  name: wine
  pluralName: wine
  aliases: [cooking wine, sherry, port, Marsala, Madeira, vermouth]
  parentId: alcohol
  ndbNumber: '14084'
  nutritionPer100g: { kcal: 83, proteinG: 0.07, fatG: 0, carbsG: 2.72, fiberG: 0, sodiumMg: 5 }
  gramsPerUnit: { cup: 236 }
  tips:
    - Bottles sold as cooking wine are usually salted, while ordinary table wine has almost no sodium.

- id: red-wine
  name: red wine
  pluralName: red wine
  aliases: [dry red wine, Burgundy, Pinot Noir, Merlot, Cabernet Sauvignon]
  parentId: wine
  ndbNumber: '14096'
  nutritionPer100g: { kcal: 85, proteinG: 0.07, fatG: 0, carbsG: 2.61, fiberG: 0, sodiumMg: 4 }
  gramsPerUnit: { cup: 235.2 }
  tips:
    - A long simmer removes most of the alcohol in red wine, but not all. Stock with a splash of vinegar is an alcohol-free swap.

- id: white-wine
  name: white wine
  pluralName: white wine
  aliases: [dry white wine, Sauvignon Blanc, Pinot Grigio, Chardonnay]
  parentId: wine
  ndbNumber: '14106'
  nutritionPer100g: { kcal: 82, proteinG: 0.07, fatG: 0, carbsG: 2.6, fiberG: 0, sodiumMg: 5 }
  gramsPerUnit: { cup: 235.2 }
  tips:
    - White wine adds acidity without fat. It contains sulfites, which some people with asthma react to.

- id: shaoxing-wine
  name: Shaoxing wine
  pluralName: Shaoxing wine
  aliases: [Shaoxing, Shaoxing rice wine, Chinese cooking wine, Chinese rice wine, rice wine]
  parentId: alcohol
  componentIds: [rice]
  allergens: [gluten]
  ndbNumber: '43154'
  isApproximate: true
  nutritionPer100g: { kcal: 50, proteinG: 0.5, fatG: 0, carbsG: 6.3, fiberG: 0, sodiumMg: 626 }
  gramsPerUnit: { tsp: 4.9 }
  tips:
    - Shaoxing wine is brewed with wheat as well as rice, and bottles sold for cooking are salted.

- id: sake
  name: sake
  pluralName: sake
  aliases: [cooking sake, Japanese rice wine]
  parentId: alcohol
  componentIds: [rice]
  ndbNumber: '43479'
  nutritionPer100g: { kcal: 134, proteinG: 0.5, fatG: 0, carbsG: 5, fiberG: 0, sodiumMg: 2 }
  gramsPerUnit: { cup: 232.8 }
  tips:
    - Drinking sake has almost no sodium, while cooking sake has added salt.

- id: mirin
  name: mirin
  pluralName: mirin
  aliases: [sweet rice wine]
  parentId: alcohol
  componentIds: [rice]
  ndbNumber: '14057'
  isApproximate: true
  nutritionPer100g: { kcal: 160, proteinG: 0.2, fatG: 0, carbsG: 13.69, fiberG: 0, sodiumMg: 9 }
  gramsPerUnit: { cup: 236 }
  tips:
    - Mirin contains both sugar and alcohol, so cut back on other sweeteners when you use it.

- id: beer
  name: beer
  pluralName: beers
  aliases: [ale, lager, stout]
  parentId: alcohol
  allergens: [gluten]
  ndbNumber: '14003'
  nutritionPer100g: { kcal: 43, proteinG: 0.46, fatG: 0, carbsG: 3.55, fiberG: 0, sodiumMg: 4 }
  gramsPerUnit: { cup: 237.6 }
  tips:
    - Beer is brewed from barley, and cooking does not remove its gluten.

- id: brandy
  name: brandy
  pluralName: brandy
  aliases: [cognac, Armagnac]
  parentId: alcohol
  ndbNumber: '14037'
  isApproximate: true
  nutritionPer100g: { kcal: 231, proteinG: 0, fatG: 0, carbsG: 0, fiberG: 0, sodiumMg: 1 }
  gramsPerUnit: { cup: 222.4 }
  tips:
    - Flaming brandy burns off only part of its alcohol. Take the pan off the heat to add it, and never pour from the bottle.
