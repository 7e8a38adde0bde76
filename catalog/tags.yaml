# In display order. Aliases are other words that a cook may search for; imageId is the category's cover on Home.
- { id: spicy, group: taste, name: Spicy, aliases: [hot, fiery], imageId: chili-con-carne }
- { id: sour, group: taste, name: Sour, aliases: [tangy, zesty], imageId: beef-sinigang }
- { id: salty, group: taste, name: Salty, imageId: beef-and-broccoli }
- { id: sweet, group: taste, name: Sweet, imageId: orange-beef }
- { id: savory, group: taste, name: Savory, aliases: [savoury, umami], imageId: beef-stroganoff }
- { id: smoky, group: taste, name: Smoky, aliases: [smokey], imageId: smoky-oven-brisket }
- { id: fresh, group: taste, name: Fresh, aliases: [refreshing], imageId: beef-larb-lettuce-cups }

- { id: starter, group: course, name: Starter, aliases: [appetizer, appetiser, first course], imageId: beef-satay }
- { id: soup, group: course, name: Soup, imageId: beef-pho }
- { id: salad, group: course, name: Salad, imageId: thai-beef-salad }
- { id: main, group: course, name: Main, aliases: [main course, main dish, entree], imageId: steak-with-chimichurri }
- { id: side, group: course, name: Side, aliases: [side dish], imageId: beef-fat-roast-potatoes }
- { id: dessert, group: course, name: Dessert, aliases: [pudding], imageId: caramel-flan }

- { id: fry, group: method, name: Fry, aliases: [fried, pan-fried, deep-fried, seared], imageId: steak-au-poivre }
- { id: stir-fry, group: method, name: Stir-fry, aliases: [stir-fried, stirfry], imageId: black-pepper-beef }
- { id: boil, group: method, name: Boil, aliases: [boiled, simmer, simmered], imageId: borscht }
- { id: bake, group: method, name: Bake, aliases: [baked], imageId: beef-lasagna }
- { id: roast, group: method, name: Roast, aliases: [roasted], imageId: sunday-roast-beef }
- { id: grill, group: method, name: Grill, aliases: [grilled, bbq, barbecue, barbeque], imageId: beef-shish-kebabs }
- { id: braise, group: method, name: Braise, aliases: [braised, stew, stewed], imageId: beef-bourguignon }
- { id: steam, group: method, name: Steam, aliases: [steamed], imageId: beef-tamales }
- { id: slow-cook, group: method, name: Slow-cook, aliases: [slow-cooked, crockpot, crock pot], imageId: pot-roast }

- { id: breakfast, group: mealTime, name: Breakfast, aliases: [brunch] }
- { id: lunch, group: mealTime, name: Lunch, aliases: [lunchtime] }
- { id: dinner, group: mealTime, name: Dinner, aliases: [supper, evening meal] }
- { id: snack, group: mealTime, name: Snack, aliases: [nibbles] }

# The builder assigns these; the rules are in server/braise/catalog/diets.py.
- { id: gluten-free, group: diet, name: Gluten-free, aliases: [gf, celiac, coeliac] }
- { id: dairy-free, group: diet, name: Dairy-free, aliases: [non-dairy, lactose-free] }
- { id: nut-free, group: diet, name: Nut-free }
- { id: vegetarian, group: diet, name: Vegetarian, aliases: [veggie, meatless, meat-free] }
- { id: low-carb, group: diet, name: Low-carb, aliases: [low-carbohydrate] }
- { id: high-protein, group: diet, name: High-protein, aliases: [protein-rich] }
- { id: lower-sodium, group: diet, name: Lower-sodium, aliases: [low-sodium, low-salt] }

- { id: gluten, group: allergen, name: Gluten, aliases: [wheat] }
- { id: milk, group: allergen, name: Milk, aliases: [dairy, lactose] }
- { id: egg, group: allergen, name: Egg }
- { id: peanuts, group: allergen, name: Peanuts, aliases: [groundnuts] }
- { id: tree-nuts, group: allergen, name: Tree nuts, aliases: [nuts] }
- { id: soy, group: allergen, name: Soy, aliases: [soya] }
- { id: sesame, group: allergen, name: Sesame }
- { id: fish, group: allergen, name: Fish }
- { id: shellfish, group: allergen, name: Shellfish, aliases: [crustaceans, mollusks, molluscs] }

- { id: american, group: cuisine, name: American }
- { id: argentine, group: cuisine, name: Argentine, aliases: [Argentinian] }
- { id: british, group: cuisine, name: British, aliases: [English] }
- { id: chinese, group: cuisine, name: Chinese }
- { id: chinese-american, group: cuisine, name: Chinese-American }
- { id: cuban, group: cuisine, name: Cuban }
- { id: filipino, group: cuisine, name: Filipino, aliases: [Philippine, Pinoy] }
- { id: french, group: cuisine, name: French }
- { id: greek, group: cuisine, name: Greek }
- { id: hungarian, group: cuisine, name: Hungarian }
- { id: indian, group: cuisine, name: Indian }
- { id: indonesian, group: cuisine, name: Indonesian }
- { id: italian, group: cuisine, name: Italian }
- { id: italian-american, group: cuisine, name: Italian-American }
- { id: japanese, group: cuisine, name: Japanese }
- { id: korean, group: cuisine, name: Korean }
- { id: lao, group: cuisine, name: Lao, aliases: [Laotian] }
- { id: mexican, group: cuisine, name: Mexican }
- { id: moroccan, group: cuisine, name: Moroccan }
- { id: peruvian, group: cuisine, name: Peruvian }
- { id: russian, group: cuisine, name: Russian }
- { id: spanish, group: cuisine, name: Spanish }
- { id: swedish, group: cuisine, name: Swedish }
- { id: taiwanese, group: cuisine, name: Taiwanese }
- { id: tex-mex, group: cuisine, name: Tex-Mex, aliases: [Texmex] }
- { id: thai, group: cuisine, name: Thai }
- { id: turkish, group: cuisine, name: Turkish }
- { id: ukrainian, group: cuisine, name: Ukrainian }
- { id: vietnamese, group: cuisine, name: Vietnamese }
