- id: rice
  name: rice
  pluralName: rice
  aliases: [white rice, long-grain rice, long-grain white rice, basmati, basmati rice]
  ndbNumber: '20044'
  nutritionPer100g: { kcal: 365, proteinG: 7.13, fatG: 0.66, carbsG: 79.95, fiberG: 1.3, sodiumMg: 5 }
  gramsPerUnit: { cup: 185 }
  tips:
    - Cool leftover rice quickly and refrigerate it, ideally within an hour. Reheat it only once, until steaming hot.

- id: jasmine-rice
  name: jasmine rice
  pluralName: jasmine rice
  aliases: [Thai fragrant rice, fragrant rice]
  parentId: rice
  ndbNumber: '20444'
  nutritionPer100g: { kcal: 365, proteinG: 7.13, fatG: 0.66, carbsG: 79.95, fiberG: 1.3, sodiumMg: 5 }
  gramsPerUnit: { cup: 185 }
  tips:
    - Jasmine rice digests quickly. Eating it with vegetables and protein softens the rise in blood sugar.

- id: short-grain-rice
  name: short-grain rice
  pluralName: short-grain rice
  aliases: [sushi rice, Japanese rice]
  parentId: rice
  ndbNumber: '20052'
  nutritionPer100g: { kcal: 358, proteinG: 6.5, fatG: 0.52, carbsG: 79.15, fiberG: 2.8, sodiumMg: 1 }
  gramsPerUnit: { cup: 200 }
  tips:
    - Short-grain rice packs tightly into a bowl, so portions are easy to underestimate. About 75 g uncooked serves one.

- id: sticky-rice
  name: sticky rice
  pluralName: sticky rice
  aliases: [glutinous rice, sweet rice]
  parentId: rice
  ndbNumber: '20054'
  nutritionPer100g: { kcal: 370, proteinG: 6.81, fatG: 0.55, carbsG: 81.68, fiberG: 2.8, sodiumMg: 7 }
  gramsPerUnit: { cup: 185 }
  tips:
    - Sticky rice is also sold as glutinous rice, but it contains no gluten. The name describes its texture.

- id: pasta
  name: pasta
  pluralName: pasta
  aliases: [penne, macaroni, rigatoni, fusilli]
  componentIds: [flour]
  ndbNumber: '20120'
  nutritionPer100g: { kcal: 371, proteinG: 13.04, fatG: 1.51, carbsG: 74.67, fiberG: 3.2, sodiumMg: 6 }
  gramsPerUnit: { cup: 95 }
  tips:
    - Pasta cooked al dente digests a little more slowly than soft pasta, and whole wheat kinds add fiber.

- id: spaghetti
  name: spaghetti
  pluralName: spaghetti
  aliases: [linguine, spaghettini]
  parentId: pasta
  ndbNumber: '20120'
  nutritionPer100g: { kcal: 371, proteinG: 13.04, fatG: 1.51, carbsG: 74.67, fiberG: 3.2, sodiumMg: 6 }
  tips:
    - A 75 g portion of dry spaghetti has about 280 kcal and 10 g of protein before any sauce.

- id: fresh-pasta
  name: fresh pasta
  pluralName: fresh pasta
  aliases: [homemade pasta, fresh spaghetti, fresh linguine, fresh penne]
  parentId: pasta
  componentIds: [egg]
  ndbNumber: '20093'
  nutritionPer100g: { kcal: 288, proteinG: 11.31, fatG: 2.3, carbsG: 54.73, fiberG: 0, sodiumMg: 26 }
  tips:
    - Fresh pasta is usually made with egg. It holds more water than dried pasta, so a portion weighs more.

- id: tagliatelle
  name: tagliatelle
  pluralName: tagliatelle
  aliases: [egg tagliatelle, fettuccine, pappardelle, egg pasta]
  parentId: pasta
  componentIds: [egg]
  ndbNumber: '20109'
  isApproximate: true
  nutritionPer100g: { kcal: 384, proteinG: 14.16, fatG: 4.44, carbsG: 71.27, fiberG: 3.3, sodiumMg: 21 }
  tips:
    - Tagliatelle is usually made with egg as well as wheat, which matters if you are cooking for someone with an allergy.

- id: lasagna-sheet
  name: lasagna sheet
  pluralName: lasagna sheets
  isPluralByMeasure: true
  aliases: [lasagne sheet, lasagna noodles, pasta sheets]
  parentId: pasta
  componentIds: [egg]
  ndbNumber: '20120'
  nutritionPer100g: { kcal: 371, proteinG: 13.04, fatG: 1.51, carbsG: 74.67, fiberG: 3.2, sodiumMg: 6 }
  gramsPerUnit: { sheet: 19.1, whole: 19.1 }
  tips:
    - Lasagna sheets are low in fat; the richness comes from the layers between. Fresh and no-boil kinds often contain egg.

- id: egg-noodles
  name: egg noodles
  pluralName: egg noodles
  aliases: [wide egg noodles]
  componentIds: [flour, egg]
  ndbNumber: '20109'
  nutritionPer100g: { kcal: 384, proteinG: 14.16, fatG: 4.44, carbsG: 71.27, fiberG: 3.3, sodiumMg: 21 }
  gramsPerUnit: { cup: 38 }
  tips:
    - Dry egg noodles have about 14 g of protein per 100 g, and enriched kinds add iron and folate.

- id: wheat-noodles
  name: wheat noodles
  pluralName: wheat noodles
  aliases: [noodles, Chinese noodles, udon, ramen, somen]
  componentIds: [flour]
  # Uses the dry pasta row: the dry somen row counts sodium that is discarded with the cooking water.
  ndbNumber: '20420'
  isApproximate: true
  nutritionPer100g: { kcal: 371, proteinG: 13.04, fatG: 1.51, carbsG: 74.67, fiberG: 3.2, sodiumMg: 6 }
  tips:
    - Wheat noodles are often made with salt. Boil them apart from the soup and much of it drains away with the water.

- id: rice-noodles
  name: rice noodles
  pluralName: rice noodles
  aliases: [flat rice noodles, rice sticks, rice vermicelli, pho noodles, bánh phở]
  componentIds: [rice]
  ndbNumber: '20133'
  nutritionPer100g: { kcal: 364, proteinG: 5.95, fatG: 0.56, carbsG: 80.18, fiberG: 1.6, sodiumMg: 182 }
  tips:
    - Rice noodles are naturally gluten-free but low in fiber, so pile on the herbs and vegetables.

- id: pearl-barley
  name: pearl barley
  pluralName: pearl barley
  aliases: [barley, pearled barley]
  allergens: [gluten]
  ndbNumber: '20005'
  nutritionPer100g: { kcal: 352, proteinG: 9.91, fatG: 1.16, carbsG: 77.72, fiberG: 15.6, sodiumMg: 9 }
  gramsPerUnit: { cup: 200 }
  tips:
    - Dry pearl barley has about 16 g of fiber per 100 g, including the soluble kind found in oats.

- id: couscous
  name: couscous
  pluralName: couscous
  aliases: []
  componentIds: [flour]
  ndbNumber: '20028'
  nutritionPer100g: { kcal: 376, proteinG: 12.76, fatG: 0.64, carbsG: 77.43, fiberG: 5, sodiumMg: 10 }
  gramsPerUnit: { cup: 173 }
  tips:
    - Couscous is made from wheat, so it contains gluten. The whole wheat kind cooks as fast and has more fiber.

- id: oats
  name: oats
  pluralName: oats
  aliases: [rolled oats, porridge oats, oatmeal]
  allergens: [gluten]
  ndbNumber: '08120'
  nutritionPer100g: { kcal: 379, proteinG: 13.15, fatG: 6.52, carbsG: 67.7, fiberG: 10.1, sodiumMg: 6 }
  gramsPerUnit: { cup: 81 }
  tips:
    - Oats are rich in soluble fiber. They are often processed alongside wheat, so look for a gluten-free label if you need one.

- id: lentils
  name: lentil
  pluralName: lentils
  isPluralByMeasure: true
  aliases: [red lentils, green lentils, brown lentils]
  ndbNumber: '16069'
  nutritionPer100g: { kcal: 352, proteinG: 24.63, fatG: 1.06, carbsG: 63.35, fiberG: 10.7, sodiumMg: 6 }
  gramsPerUnit: { tbsp: 12, cup: 192 }
  tips:
    - Lentils bring fiber, folate and protein with very little fat, and can replace part of the beef in a sauce.

- id: split-mung-beans
  name: split mung bean
  pluralName: split mung beans
  isPluralByMeasure: true
  aliases: [mung beans, moong dal, yellow mung beans]
  ndbNumber: '16080'
  isApproximate: true
  nutritionPer100g: { kcal: 347, proteinG: 23.86, fatG: 1.15, carbsG: 62.62, fiberG: 16.3, sodiumMg: 15 }
  gramsPerUnit: { tbsp: 13, cup: 207 }
  tips:
    - Dry split mung beans are almost one-quarter protein and are a good source of folate.
