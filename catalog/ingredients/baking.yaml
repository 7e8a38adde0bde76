- id: flour
  name: all-purpose flour
  pluralName: all-purpose flour
  aliases: [flour, plain flour, wheat flour, white flour, AP flour]
  allergens: [gluten]
  ndbNumber: '20081'
  nutritionPer100g: { kcal: 364, proteinG: 10.33, fatG: 0.98, carbsG: 76.31, fiberG: 2.7, sodiumMg: 2 }
  gramsPerUnit: { cup: 125 }
  tips:
    - Flour is a raw food and can carry bacteria, so do not taste dough or batter before it is cooked.

- id: self-rising-flour
  name: self-rising flour
  pluralName: self-rising flour
  aliases: [self-raising flour]
  componentIds: [flour, baking-powder]
  ndbNumber: '20082'
  nutritionPer100g: { kcal: 354, proteinG: 9.89, fatG: 0.97, carbsG: 74.22, fiberG: 2.7, sodiumMg: 1193 }
  gramsPerUnit: { cup: 125 }
  tips:
    - Self-rising flour already contains baking powder, and American brands also add salt.

- id: cornstarch
  name: cornstarch
  pluralName: cornstarch
  aliases: [cornflour, corn starch]
  componentIds: [corn]
  ndbNumber: '20027'
  nutritionPer100g: { kcal: 381, proteinG: 0.26, fatG: 0.05, carbsG: 91.27, fiberG: 0.9, sodiumMg: 9 }
  gramsPerUnit: { cup: 128 }
  tips:
    - Cornstarch thickens a sauce without fat or gluten, and you need only about half as much as flour.

- id: masa-harina
  name: masa harina
  pluralName: masa harina
  aliases: [masa, masa flour, corn masa]
  componentIds: [corn]
  ndbNumber: '20017'
  nutritionPer100g: { kcal: 363, proteinG: 8.46, fatG: 3.69, carbsG: 76.59, fiberG: 6.4, sodiumMg: 5 }
  gramsPerUnit: { cup: 114 }
  tips:
    - Masa harina is naturally gluten-free. The corn is treated with an alkali, which adds calcium and frees up its niacin.

- id: baking-powder
  name: baking powder
  pluralName: baking powder
  aliases: []
  componentIds: [cornstarch]
  ndbNumber: '18369'
  nutritionPer100g: { kcal: 53, proteinG: 0, fatG: 0, carbsG: 27.7, fiberG: 0.2, sodiumMg: 10600 }
  gramsPerUnit: { tsp: 4.6, pinch: 0.29 }
  tips:
    - A teaspoon of baking powder has nearly 500 mg of sodium. A few brands contain wheat starch.

- id: baking-soda
  name: baking soda
  pluralName: baking soda
  aliases: [bicarbonate of soda, bicarb, sodium bicarbonate]
  ndbNumber: '18372'
  nutritionPer100g: { kcal: 0, proteinG: 0, fatG: 0, carbsG: 0, fiberG: 0, sodiumMg: 27360 }
  gramsPerUnit: { tsp: 4.6, pinch: 0.29 }
  tips:
    - Baking soda has over 1,200 mg of sodium a teaspoon, so use just a little when tenderizing beef.

- id: yeast
  name: yeast
  pluralName: yeast
  aliases: [active dry yeast, instant yeast, dried yeast]
  ndbNumber: '18375'
  nutritionPer100g: { kcal: 325, proteinG: 40.44, fatG: 7.61, carbsG: 41.22, fiberG: 26.9, sodiumMg: 51 }
  gramsPerUnit: { tsp: 4 }
  tips:
    - Yeast raises dough with almost no sodium. Keep an opened pack sealed in the fridge.

- id: sugar
  name: sugar
  pluralName: sugar
  aliases: [white sugar, granulated sugar, caster sugar, superfine sugar]
  ndbNumber: '19335'
  nutritionPer100g: { kcal: 387, proteinG: 0, fatG: 0, carbsG: 99.98, fiberG: 0, sodiumMg: 1 }
  gramsPerUnit: { tsp: 4.2, cup: 200, pinch: 0.26 }
  tips:
    - A teaspoon of sugar is about 4 g. Guidelines suggest keeping added sugars under a tenth of your daily calories.

- id: brown-sugar
  name: brown sugar
  pluralName: brown sugar
  aliases: [light brown sugar, dark brown sugar, soft brown sugar, muscovado, demerara, palm sugar]
  parentId: sugar
  ndbNumber: '19334'
  nutritionPer100g: { kcal: 380, proteinG: 0.12, fatG: 0, carbsG: 98.09, fiberG: 0, sodiumMg: 28 }
  gramsPerUnit: { tsp: 4.6, cup: 220 }
  tips:
    - Brown sugar is white sugar with a little molasses, and the two are nutritionally much the same.

- id: powdered-sugar
  name: powdered sugar
  pluralName: powdered sugar
  aliases: [icing sugar, confectioners' sugar]
  parentId: sugar
  componentIds: [cornstarch]
  ndbNumber: '19336'
  nutritionPer100g: { kcal: 389, proteinG: 0, fatG: 0, carbsG: 99.77, fiberG: 0, sodiumMg: 2 }
  gramsPerUnit: { tsp: 2.5, tbsp: 8, cup: 120 }
  tips:
    - Dusting with powdered sugar through a sieve uses far less sugar than icing does.

- id: molasses
  name: molasses
  pluralName: molasses
  aliases: [black treacle, treacle]
  componentIds: [sugar]
  ndbNumber: '19304'
  nutritionPer100g: { kcal: 290, proteinG: 0, fatG: 0.1, carbsG: 74.73, fiberG: 0, sodiumMg: 37 }
  gramsPerUnit: { cup: 337 }
  tips:
    - Molasses has some iron and potassium, but it is still about three-quarters sugar.

- id: dark-chocolate
  name: dark chocolate
  pluralName: dark chocolate
  aliases: [bittersweet chocolate]
  componentIds: [cocoa-powder, sugar]
  allergens: [milk, soy]
  ndbNumber: '19904'
  nutritionPer100g: { kcal: 598, proteinG: 7.79, fatG: 42.63, carbsG: 45.9, fiberG: 10.9, sodiumMg: 20 }
  tips:
    - Dark chocolate often contains soy lecithin and some milk, so read the label.

- id: cocoa-powder
  name: cocoa powder
  pluralName: cocoa powder
  aliases: [unsweetened cocoa]
  ndbNumber: '19165'
  nutritionPer100g: { kcal: 228, proteinG: 19.6, fatG: 13.7, carbsG: 57.9, fiberG: 37, sodiumMg: 21 }
  gramsPerUnit: { tbsp: 5.4 }
  tips:
    - A spoonful of unsweetened cocoa deepens a chili without adding sugar.

- id: maple-syrup
  name: maple syrup
  pluralName: maple syrup
  ndbNumber: '19353'
  nutritionPer100g: { kcal: 260, proteinG: 0.04, fatG: 0.06, carbsG: 67.04, fiberG: 0, sodiumMg: 12 }
  gramsPerUnit: { tbsp: 20 }
  tips:
    - Maple syrup counts as added sugar, at about 50 kcal a tablespoon.

- id: vanilla-extract
  name: vanilla extract
  pluralName: vanilla extract
  aliases: [vanilla, vanilla essence]
  componentIds: [alcohol]
  ndbNumber: '02050'
  nutritionPer100g: { kcal: 288, proteinG: 0.06, fatG: 0.06, carbsG: 12.65, fiberG: 0, sodiumMg: 9 }
  gramsPerUnit: { tsp: 4.2, tbsp: 13, cup: 208 }
  tips:
    - Vanilla extract makes desserts seem sweeter with less sugar. It is made with alcohol, though alcohol-free kinds exist.

- id: coconut
  name: coconut
  pluralName: coconuts
  aliases: [fresh coconut]
  ndbNumber: '12104'
  nutritionPer100g: { kcal: 354, proteinG: 3.33, fatG: 33.49, carbsG: 15.23, fiberG: 9, sodiumMg: 20 }
  gramsPerUnit: { cup: 80, whole: 397 }
  tips:
    - Fresh coconut has 9 g of fiber per 100 g, but most of its fat is saturated.

- id: shredded-coconut
  name: shredded coconut
  pluralName: shredded coconut
  aliases: [desiccated coconut, unsweetened coconut, coconut flakes, grated coconut]
  parentId: coconut
  ndbNumber: '12108'
  nutritionPer100g: { kcal: 660, proteinG: 6.88, fatG: 64.53, carbsG: 23.65, fiberG: 16.3, sodiumMg: 37 }
  gramsPerUnit: { cup: 80 }
  tips:
    - 'Choose unsweetened shredded coconut and use it sparingly: it is nearly two-thirds fat.'

- id: mixed-nuts
  name: mixed nuts
  pluralName: mixed nuts
  aliases: [nuts]
  componentIds: [peanuts, almonds, cashews, hazelnuts, pecans]
  ndbNumber: '12135'
  nutritionPer100g: { kcal: 607, proteinG: 19.5, fatG: 53.5, carbsG: 22.42, fiberG: 6.4, sodiumMg: 4 }
  gramsPerUnit: { cup: 131 }
  tips:
    - Nuts are rich in unsaturated fat and fiber. A small handful of unsalted ones, about 30 g, is a serving.

- id: peanuts
  name: peanut
  pluralName: peanuts
  isPluralByMeasure: true
  aliases: [groundnuts, roasted peanuts, monkey nuts]
  allergens: [peanuts]
  ndbNumber: '16390'
  nutritionPer100g: { kcal: 587, proteinG: 24.35, fatG: 49.66, carbsG: 21.26, fiberG: 8.4, sodiumMg: 6 }
  gramsPerUnit: { cup: 146 }
  tips:
    - Peanuts are about one-quarter protein. They are a major allergen, and whole ones can choke young children.

- id: almonds
  name: almond
  pluralName: almonds
  isPluralByMeasure: true
  aliases: [blanched almonds, ground almonds, almond flour]
  allergens: [tree-nuts]
  ndbNumber: '12061'
  nutritionPer100g: { kcal: 579, proteinG: 21.15, fatG: 49.93, carbsG: 21.55, fiberG: 12.5, sodiumMg: 1 }
  gramsPerUnit: { cup: 143, whole: 1.2 }
  tips:
    - A small handful of almonds gives about half a day's vitamin E and over 3 g of fiber.

- id: sliced-almonds
  name: sliced almonds
  pluralName: sliced almonds
  aliases: [flaked almonds, slivered almonds]
  parentId: almonds
  ndbNumber: '12061'
  nutritionPer100g: { kcal: 579, proteinG: 21.15, fatG: 49.93, carbsG: 21.55, fiberG: 12.5, sodiumMg: 1 }
  gramsPerUnit: { cup: 92 }
  tips:
    - Sliced almonds toast in a dry pan, adding crunch, fiber and unsaturated fat with no salt.

- id: pecans
  name: pecan
  pluralName: pecans
  isPluralByMeasure: true
  aliases: [pecan nuts]
  allergens: [tree-nuts]
  ndbNumber: '12142'
  nutritionPer100g: { kcal: 691, proteinG: 9.17, fatG: 71.97, carbsG: 13.86, fiberG: 9.6, sodiumMg: 0 }
  gramsPerUnit: { cup: 109 }
  tips:
    - Pecans are over 70% fat, most of it unsaturated. Chop them and a few will cover a whole dessert.

- id: walnuts
  name: walnut
  pluralName: walnuts
  isPluralByMeasure: true
  aliases: []
  allergens: [tree-nuts]
  ndbNumber: '12155'
  nutritionPer100g: { kcal: 654, proteinG: 15.23, fatG: 65.21, carbsG: 13.71, fiberG: 6.7, sodiumMg: 2 }
  gramsPerUnit: { cup: 117 }
  tips:
    - Walnuts have more plant omega-3 fat than any other common nut.

- id: cashews
  name: cashew
  pluralName: cashews
  isPluralByMeasure: true
  aliases: [cashew nuts]
  allergens: [tree-nuts]
  ndbNumber: '12087'
  nutritionPer100g: { kcal: 553, proteinG: 18.22, fatG: 43.85, carbsG: 30.19, fiberG: 3.3, sodiumMg: 12 }
  gramsPerUnit: { cup: 137 }
  tips:
    - Cashews provide magnesium, copper and zinc. Choose unsalted ones for a stir-fry that already has soy sauce.

- id: hazelnuts
  name: hazelnut
  pluralName: hazelnuts
  isPluralByMeasure: true
  aliases: [filberts, cobnuts]
  allergens: [tree-nuts]
  ndbNumber: '12120'
  nutritionPer100g: { kcal: 628, proteinG: 14.95, fatG: 60.75, carbsG: 16.7, fiberG: 9.7, sodiumMg: 0 }
  gramsPerUnit: { cup: 115 }
  tips:
    - Hazelnuts are rich in vitamin E and monounsaturated fat, with nearly 10 g of fiber per 100 g.

- id: macadamias
  name: macadamia
  pluralName: macadamias
  isPluralByMeasure: true
  aliases: [macadamia nuts]
  allergens: [tree-nuts]
  ndbNumber: '12131'
  nutritionPer100g: { kcal: 718, proteinG: 7.91, fatG: 75.77, carbsG: 13.82, fiberG: 8.6, sodiumMg: 5 }
  gramsPerUnit: { cup: 134 }
  tips:
    - Macadamias are about three-quarters fat, most of it monounsaturated, so a few make a portion.

- id: pistachios
  name: pistachio
  pluralName: pistachios
  isPluralByMeasure: true
  aliases: [pistachio nuts]
  allergens: [tree-nuts]
  ndbNumber: '12151'
  nutritionPer100g: { kcal: 560, proteinG: 20.16, fatG: 45.32, carbsG: 27.17, fiberG: 10.6, sodiumMg: 1 }
  gramsPerUnit: { cup: 123 }
  tips:
    - Pistachios are about one-fifth protein. People who are allergic to cashews often react to them too.

- id: pine-nuts
  name: pine nut
  pluralName: pine nuts
  isPluralByMeasure: true
  aliases: [pine kernels, pignoli]
  allergens: [tree-nuts]
  ndbNumber: '12147'
  nutritionPer100g: { kcal: 673, proteinG: 13.69, fatG: 68.37, carbsG: 13.08, fiberG: 3.7, sodiumMg: 2 }
  gramsPerUnit: { cup: 135 }
  tips:
    - Pine nuts supply manganese and vitamin E. Toast them and a spoonful goes a long way.

- id: raisins
  name: raisin
  pluralName: raisins
  isPluralByMeasure: true
  aliases: []
  ndbNumber: '09298'
  nutritionPer100g: { kcal: 299, proteinG: 3.07, fatG: 0.46, carbsG: 79.18, fiberG: 3.7, sodiumMg: 11 }
  gramsPerUnit: { cup: 145 }
  tips:
    - Raisins keep the fiber and potassium of grapes, with the sugar concentrated. A small handful is a portion.

- id: golden-raisins
  name: golden raisin
  pluralName: golden raisins
  isPluralByMeasure: true
  aliases: [sultana]
  parentId: raisins
  ndbNumber: '09297'
  nutritionPer100g: { kcal: 302, proteinG: 3.39, fatG: 0.46, carbsG: 79.52, fiberG: 4, sodiumMg: 12 }
  gramsPerUnit: { cup: 145 }
  tips:
    - Golden raisins are usually treated with sulfites, which can bother some people with asthma.

- id: currants
  name: currant
  pluralName: currants
  isPluralByMeasure: true
  aliases: [dried currants, Zante currants]
  ndbNumber: '09085'
  nutritionPer100g: { kcal: 283, proteinG: 4.08, fatG: 0.27, carbsG: 74.08, fiberG: 6.8, sodiumMg: 8 }
  gramsPerUnit: { cup: 144 }
  tips:
    - Dried currants sweeten baking while adding about 7 g of fiber per 100 g.

- id: date
  name: date
  pluralName: dates
  isPluralByMeasure: true
  aliases: [Medjool date, pitted dates]
  ndbNumber: '09421'
  nutritionPer100g: { kcal: 277, proteinG: 1.81, fatG: 0.15, carbsG: 74.97, fiberG: 6.7, sodiumMg: 1 }
  gramsPerUnit: { whole: 24, cup: 147 }
  tips:
    - Dates bring fiber and potassium along with their sugar. One Medjool has about 66 kcal.

- id: dried-apricot
  name: dried apricot
  pluralName: dried apricots
  isPluralByMeasure: true
  aliases: [apricot]
  ndbNumber: '09032'
  nutritionPer100g: { kcal: 241, proteinG: 3.39, fatG: 0.51, carbsG: 62.64, fiberG: 7.3, sodiumMg: 10 }
  gramsPerUnit: { cup: 130, whole: 7 }
  tips:
    - Dried apricots are rich in potassium and fiber. The bright orange ones are preserved with sulfites.

- id: candied-orange-peel
  name: candied orange peel
  pluralName: candied orange peel
  aliases: [candied peel, mixed peel]
  componentIds: [orange, sugar]
  ndbNumber: '09426'
  isApproximate: true
  nutritionPer100g: { kcal: 322, proteinG: 0.34, fatG: 0.07, carbsG: 82.74, fiberG: 1.6, sodiumMg: 98 }
  gramsPerUnit: { cup: 147 }
  tips:
    - Candied orange peel is mostly sugar. Fresh zest can replace part of it with just as much aroma.
