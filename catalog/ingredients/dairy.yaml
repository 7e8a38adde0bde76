- id: egg
  name: egg
  pluralName: eggs
  isPluralByMeasure: true
  aliases: [hen's egg, whole egg, free-range egg]
  allergens: [egg]
  ndbNumber: '01123'
  nutritionPer100g: { kcal: 143, proteinG: 12.56, fatG: 9.51, carbsG: 0.72, fiberG: 0, sodiumMg: 142 }
  gramsPerUnit: { whole: 50 }
  tips:
    - One large egg has about 6 g of protein. Cook the yolk until firm for anyone pregnant, very young, elderly or with weak immunity.

- id: egg-yolk
  name: egg yolk
  pluralName: egg yolks
  isPluralByMeasure: true
  aliases: [yolk]
  parentId: egg
  ndbNumber: '01125'
  nutritionPer100g: { kcal: 322, proteinG: 15.86, fatG: 26.54, carbsG: 3.59, fiberG: 0, sodiumMg: 48 }
  gramsPerUnit: { cup: 243, whole: 17 }
  tips:
    - The egg yolk holds nearly all of an egg's choline and vitamin D, as well as its fat and cholesterol.

- id: egg-white
  name: egg white
  pluralName: egg whites
  isPluralByMeasure: true
  aliases: []
  parentId: egg
  ndbNumber: '01124'
  nutritionPer100g: { kcal: 52, proteinG: 10.9, fatG: 0.17, carbsG: 0.73, fiberG: 0, sodiumMg: 166 }
  gramsPerUnit: { cup: 243, whole: 33 }
  tips:
    - An egg white gives nearly 4 g of protein for about 17 kcal, with almost no fat.

- id: milk
  name: milk
  pluralName: milk
  aliases: [whole milk, full-fat milk, cow's milk]
  allergens: [milk]
  ndbNumber: '01077'
  nutritionPer100g: { kcal: 61, proteinG: 3.15, fatG: 3.25, carbsG: 4.8, fiberG: 0, sodiumMg: 43 }
  gramsPerUnit: { tbsp: 15, cup: 244 }
  tips:
    - Milk is a good source of calcium and vitamin B12. Lower-fat kinds have just as much calcium as whole milk.

- id: almond-milk
  name: almond milk
  pluralName: almond milk
  componentIds: [almonds]
  ndbNumber: '14091'
  nutritionPer100g: { kcal: 15, proteinG: 0.59, fatG: 1.1, carbsG: 0.58, fiberG: 0, sodiumMg: 71 }
  gramsPerUnit: { cup: 262 }
  tips:
    - Unsweetened almond milk is low in energy, but it has little protein.

- id: soy-milk
  name: soy milk
  pluralName: soy milk
  aliases: [soya milk, soymilk]
  allergens: [soy]
  ndbNumber: '16120'
  nutritionPer100g: { kcal: 54, proteinG: 3.27, fatG: 1.75, carbsG: 6.28, fiberG: 0.6, sodiumMg: 51 }
  gramsPerUnit: { cup: 243 }
  tips:
    - Soy milk has about as much protein as cow's milk. Choose an unsweetened one for savory dishes.

- id: buttermilk
  name: buttermilk
  pluralName: buttermilk
  aliases: []
  componentIds: [milk]
  ndbNumber: '01088'
  nutritionPer100g: { kcal: 40, proteinG: 3.31, fatG: 0.88, carbsG: 4.79, fiberG: 0, sodiumMg: 190 }
  gramsPerUnit: { cup: 245 }
  tips:
    - Despite its name, cultured buttermilk is usually low in fat, with about 1 g per 100 g.

- id: butter
  name: butter
  pluralName: butter
  aliases: [unsalted butter]
  componentIds: [milk]
  ndbNumber: '01145'
  nutritionPer100g: { kcal: 717, proteinG: 0.85, fatG: 81.11, carbsG: 0.06, fiberG: 0, sodiumMg: 11 }
  gramsPerUnit: { tbsp: 14.2, cup: 227, stick: 113 }
  tips:
    - Butter is about 80% fat, most of it saturated. Cook in oil and finish with a small piece for the flavor.

- id: margarine
  name: margarine
  pluralName: margarine
  allergens: [milk, soy]
  ndbNumber: '04610'
  nutritionPer100g: { kcal: 717, proteinG: 0.16, fatG: 80.71, carbsG: 0.7, fiberG: 0, sodiumMg: 751 }
  gramsPerUnit: { tbsp: 14, stick: 113 }
  tips:
    - Stick margarine has as much fat as butter, and often contains soy and milk solids.

- id: ghee
  name: ghee
  pluralName: ghee
  aliases: [clarified butter]
  componentIds: [butter]
  ndbNumber: '01003'
  nutritionPer100g: { kcal: 876, proteinG: 0.28, fatG: 99.48, carbsG: 0, fiberG: 0, sodiumMg: 2 }
  gramsPerUnit: { tbsp: 12.8, cup: 205 }
  tips:
    - Ghee has very little lactose, but it is not safe for a milk allergy and has even more saturated fat than butter.

- id: heavy-cream
  name: heavy cream
  pluralName: heavy cream
  aliases: [cream, double cream, whipping cream, heavy whipping cream]
  componentIds: [milk]
  ndbNumber: '01053'
  nutritionPer100g: { kcal: 340, proteinG: 2.84, fatG: 36.08, carbsG: 2.74, fiberG: 0, sodiumMg: 27 }
  gramsPerUnit: { tbsp: 15, cup: 238 }
  tips:
    - Heavy cream has about 50 kcal a tablespoon. Reduce a sauce first and you will need less of it.

- id: half-and-half
  name: half-and-half
  pluralName: half-and-half
  aliases: [half & half]
  componentIds: [milk]
  ndbNumber: '01049'
  nutritionPer100g: { kcal: 123, proteinG: 3.13, fatG: 10.39, carbsG: 4.73, fiberG: 0, sodiumMg: 61 }
  gramsPerUnit: { cup: 242 }
  tips:
    - Half-and-half has about a third of the fat of heavy cream. It can split if it boils.

- id: sour-cream
  name: sour cream
  pluralName: sour cream
  aliases: [soured cream, crème fraîche, smetana, crema]
  componentIds: [milk]
  ndbNumber: '01056'
  nutritionPer100g: { kcal: 198, proteinG: 2.44, fatG: 19.35, carbsG: 4.63, fiberG: 0, sodiumMg: 31 }
  gramsPerUnit: { tbsp: 12, cup: 230 }
  tips:
    - Sour cream is about one-fifth fat. Plain Greek yogurt gives a similar tang with more protein.

- id: yogurt
  name: yogurt
  pluralName: yogurt
  aliases: [yoghurt, plain yogurt, natural yogurt, natural yoghurt]
  componentIds: [milk]
  ndbNumber: '01116'
  nutritionPer100g: { kcal: 61, proteinG: 3.47, fatG: 3.25, carbsG: 4.66, fiberG: 0, sodiumMg: 46 }
  gramsPerUnit: { cup: 245 }
  tips:
    - Plain yogurt supplies calcium without added sugar, and many people who struggle with lactose find it easier than milk.

- id: greek-yogurt
  name: Greek yogurt
  pluralName: Greek yogurt
  aliases: [Greek yoghurt, strained yogurt]
  parentId: yogurt
  ndbNumber: '01293'
  nutritionPer100g: { kcal: 97, proteinG: 9, fatG: 5, carbsG: 3.98, fiberG: 0, sodiumMg: 35 }
  gramsPerUnit: { cup: 245 }
  tips:
    - Straining gives Greek yogurt about 9 g of protein per 100 g, more than twice as much as regular yogurt.

- id: cheese
  name: cheese
  pluralName: cheeses
  aliases: [grated cheese, shredded cheese]
  componentIds: [milk]
  ndbNumber: '01009'
  isApproximate: true
  nutritionPer100g: { kcal: 404, proteinG: 22.87, fatG: 33.31, carbsG: 3.09, fiberG: 0, sodiumMg: 653 }
  gramsPerUnit: { cup: 113, slice: 28 }
  tips:
    - Cheese is rich in calcium and protein, and also in salt and saturated fat. Grating makes a small piece go further.

- id: cheddar
  name: cheddar
  pluralName: cheddar
  aliases: [cheddar cheese, sharp cheddar, mature cheddar]
  parentId: cheese
  ndbNumber: '01009'
  nutritionPer100g: { kcal: 404, proteinG: 22.87, fatG: 33.31, carbsG: 3.09, fiberG: 0, sodiumMg: 653 }
  gramsPerUnit: { cup: 113, slice: 28 }
  tips:
    - Cheddar is about one-third fat. Choose a sharp one and you can use less for the same flavor.

- id: monterey-jack
  name: Monterey Jack
  pluralName: Monterey Jack
  aliases: [Jack cheese]
  parentId: cheese
  ndbNumber: '01025'
  nutritionPer100g: { kcal: 373, proteinG: 24.48, fatG: 30.28, carbsG: 0.68, fiberG: 0, sodiumMg: 600 }
  gramsPerUnit: { cup: 113, slice: 28 }
  tips:
    - Monterey Jack melts smoothly, so a thin layer covers a burger or a quesadilla.

- id: american-cheese
  name: American cheese
  pluralName: American cheese
  aliases: [processed cheese, burger cheese, cheese singles]
  parentId: cheese
  ndbNumber: '01042'
  nutritionPer100g: { kcal: 366, proteinG: 18.13, fatG: 30.71, carbsG: 4.78, fiberG: 0, sodiumMg: 1671 }
  gramsPerUnit: { slice: 21 }
  tips:
    - American cheese has more than twice the sodium of cheddar, so go easy on the salt in the rest of the meal.

- id: provolone
  name: provolone
  pluralName: provolone
  aliases: [provolone cheese]
  parentId: cheese
  ndbNumber: '01035'
  nutritionPer100g: { kcal: 351, proteinG: 25.58, fatG: 26.62, carbsG: 2.14, fiberG: 0, sodiumMg: 876 }
  gramsPerUnit: { cup: 132, slice: 28 }
  tips:
    - A slice of provolone gives about 7 g of protein and a useful amount of calcium, for around 100 kcal.

- id: swiss-cheese
  name: Swiss cheese
  pluralName: Swiss cheese
  aliases: [Emmental]
  parentId: cheese
  ndbNumber: '01040'
  nutritionPer100g: { kcal: 393, proteinG: 26.96, fatG: 30.99, carbsG: 1.44, fiberG: 0, sodiumMg: 187 }
  gramsPerUnit: { cup: 108 }
  tips:
    - Swiss cheese is one of the cheeses lowest in sodium, with under 200 mg per 100 g.

- id: mozzarella
  name: mozzarella
  pluralName: mozzarella
  aliases: [mozzarella cheese]
  parentId: cheese
  ndbNumber: '01026'
  nutritionPer100g: { kcal: 300, proteinG: 22.17, fatG: 22.35, carbsG: 2.19, fiberG: 0, sodiumMg: 627 }
  gramsPerUnit: { cup: 112 }
  tips:
    - Mozzarella has about a third less fat than cheddar, and part-skim kinds have less again.

- id: ricotta
  name: ricotta
  pluralName: ricotta
  aliases: [ricotta cheese]
  parentId: cheese
  ndbNumber: '01036'
  nutritionPer100g: { kcal: 174, proteinG: 11.26, fatG: 12.98, carbsG: 3.04, fiberG: 0, sodiumMg: 84 }
  gramsPerUnit: { cup: 246 }
  tips:
    - Ricotta has less fat and sodium than hard cheeses. Use it within a few days of opening.

- id: parmesan
  name: Parmesan
  pluralName: Parmesan
  aliases: [Parmesan cheese, Parmigiano, Parmigiano-Reggiano, Grana Padano, parm]
  parentId: cheese
  ndbNumber: '01033'
  nutritionPer100g: { kcal: 392, proteinG: 35.75, fatG: 25.83, carbsG: 3.22, fiberG: 0, sodiumMg: 1376 }
  gramsPerUnit: { tbsp: 5, cup: 100 }
  tips:
    - Parmesan is high in calcium and very low in lactose. It is salty too, so add it before your final seasoning.

- id: queso-fresco
  name: queso fresco
  pluralName: queso fresco
  aliases: [queso blanco]
  parentId: cheese
  ndbNumber: '01228'
  nutritionPer100g: { kcal: 299, proteinG: 18.09, fatG: 23.82, carbsG: 2.98, fiberG: 0, sodiumMg: 751 }
  gramsPerUnit: { cup: 122 }
  tips:
    - Buy queso fresco made from pasteurized milk. Even then, it is safest cooked for anyone pregnant or with weak immunity.

- id: feta
  name: feta
  pluralName: feta
  aliases: [feta cheese]
  parentId: cheese
  ndbNumber: '01019'
  nutritionPer100g: { kcal: 264, proteinG: 14.21, fatG: 21.28, carbsG: 4.09, fiberG: 0, sodiumMg: 917 }
  gramsPerUnit: { cup: 150 }
  tips:
    - Feta is stored in brine. A quick rinse washes off some of the salt.

- id: blue-cheese
  name: blue cheese
  pluralName: blue cheese
  aliases: [Stilton, Gorgonzola]
  parentId: cheese
  ndbNumber: '01004'
  nutritionPer100g: { kcal: 353, proteinG: 21.4, fatG: 28.74, carbsG: 2.34, fiberG: 0, sodiumMg: 1146 }
  gramsPerUnit: { cup: 135 }
  tips:
    - Blue cheese has over 1,100 mg of sodium per 100 g, so salt a steak lightly when serving them together.

- id: cream-cheese
  name: cream cheese
  pluralName: cream cheese
  aliases: [soft cheese]
  componentIds: [cheese]
  ndbNumber: '01017'
  nutritionPer100g: { kcal: 350, proteinG: 6.15, fatG: 34.44, carbsG: 5.52, fiberG: 0, sodiumMg: 314 }
  gramsPerUnit: { tbsp: 14.5, cup: 232 }
  tips:
    - Cream cheese has as much fat as cheddar but only about a quarter of the protein, so spread it thinly.
