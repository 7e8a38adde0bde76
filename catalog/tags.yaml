# In display order. imageId is the category's cover on Home.
# Aliases are other words that a cook may search for; an alias of several tags selects them all.
# An alias that several tags share, such as "Asian" or "nuts", stands for all of them.
- { id: spicy, group: taste, name: Spicy, aliases: [hot, fiery, spice, heat], imageId: chili-con-carne }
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

- {
    id: fry,
    group: method,
    name: Fry,
    aliases: [fried, pan-fried, deep-fried, seared, pan-seared, pan-fry, deep-fry],
    imageId: steak-au-poivre,
  }
- { id: stir-fry, group: method, name: Stir-fry, aliases: [stir-fried, stirfry], imageId: black-pepper-beef }
- { id: boil, group: method, name: Boil, aliases: [boiled, simmer, simmered], imageId: borscht }
- { id: bake, group: method, name: Bake, aliases: [baked], imageId: beef-lasagna }
- { id: roast, group: method, name: Roast, aliases: [roasted], imageId: sunday-roast-beef }
- { id: grill, group: method, name: Grill, aliases: [grilled, bbq, barbecue, barbeque], imageId: beef-shish-kebabs }
- { id: braise, group: method, name: Braise, aliases: [braised, stew, stewed, casserole], imageId: beef-bourguignon }
- { id: steam, group: method, name: Steam, aliases: [steamed], imageId: beef-tamales }
- {
    id: slow-cook,
    group: method,
    name: Slow-cook,
    aliases: [slow-cooked, crockpot, crock pot, low and slow],
    imageId: pot-roast,
  }

- { id: breakfast, group: mealTime, name: Breakfast, aliases: [brunch] }
- { id: lunch, group: mealTime, name: Lunch, aliases: [lunchtime] }
- { id: dinner, group: mealTime, name: Dinner, aliases: [supper, evening meal] }
- { id: snack, group: mealTime, name: Snack, aliases: [nibbles] }

# The builder assigns these; the rules are in server/braise/catalog/diets.py.
- { id: gluten-free, group: diet, name: Gluten-free, aliases: [gf, celiac, coeliac] }
- { id: dairy-free, group: diet, name: Dairy-free, aliases: [non-dairy, lactose-free, df] }
- { id: nut-free, group: diet, name: Nut-free }
- { id: vegetarian, group: diet, name: Vegetarian, aliases: [veggie, meatless, meat-free, veg] }
- { id: low-carb, group: diet, name: Low-carb, aliases: [low-carbohydrate, keto, carb-free] }
- { id: high-protein, group: diet, name: High-protein, aliases: [protein-rich, protein] }
- { id: lower-sodium, group: diet, name: Lower-sodium, aliases: [low-sodium, low-salt, less salt] }

- { id: gluten, group: allergen, name: Gluten, aliases: [wheat] }
- { id: milk, group: allergen, name: Milk, aliases: [dairy, lactose] }
- { id: egg, group: allergen, name: Egg }
- { id: peanuts, group: allergen, name: Peanuts, aliases: [groundnuts, nuts] }
- { id: tree-nuts, group: allergen, name: Tree nuts, aliases: [nuts] }
- { id: soy, group: allergen, name: Soy, aliases: [soya] }
- { id: sesame, group: allergen, name: Sesame }
- { id: fish, group: allergen, name: Fish, aliases: [seafood] }
- { id: shellfish, group: allergen, name: Shellfish, aliases: [crustaceans, mollusks, molluscs, seafood] }

- { id: american, group: cuisine, name: American }
- { id: argentine, group: cuisine, name: Argentine, aliases: [Argentinian, Argentina, Latin American, Latin] }
- { id: british, group: cuisine, name: British, aliases: [English, European, Britain, England] }
- { id: chinese, group: cuisine, name: Chinese, aliases: [Asian, China] }
- { id: chinese-american, group: cuisine, name: Chinese-American, aliases: [Chinese, Asian] }
- { id: cuban, group: cuisine, name: Cuban, aliases: [Latin American, Latin] }
- { id: filipino, group: cuisine, name: Filipino, aliases: [Philippine, Pinoy, Asian] }
- { id: french, group: cuisine, name: French, aliases: [European, France] }
- { id: greek, group: cuisine, name: Greek, aliases: [European, Mediterranean, Greece] }
- { id: hungarian, group: cuisine, name: Hungarian, aliases: [European, Hungary] }
- { id: indian, group: cuisine, name: Indian, aliases: [Asian] }
- { id: indonesian, group: cuisine, name: Indonesian, aliases: [Asian] }
- { id: italian, group: cuisine, name: Italian, aliases: [European, Mediterranean, Italy] }
- { id: italian-american, group: cuisine, name: Italian-American, aliases: [Italian] }
- { id: japanese, group: cuisine, name: Japanese, aliases: [Asian] }
- { id: korean, group: cuisine, name: Korean, aliases: [Asian] }
- { id: lao, group: cuisine, name: Lao, aliases: [Laotian, Asian] }
- { id: mexican, group: cuisine, name: Mexican, aliases: [Latin American, Latin, Mexico] }
- { id: moroccan, group: cuisine, name: Moroccan, aliases: [Mediterranean, Middle Eastern, Morocco] }
- { id: peruvian, group: cuisine, name: Peruvian, aliases: [Latin American, Latin] }
- { id: russian, group: cuisine, name: Russian, aliases: [European] }
- { id: swedish, group: cuisine, name: Swedish, aliases: [European, Sweden] }
- { id: taiwanese, group: cuisine, name: Taiwanese, aliases: [Asian] }
- { id: tex-mex, group: cuisine, name: Tex-Mex, aliases: [Texmex, Mexican] }
- { id: thai, group: cuisine, name: Thai, aliases: [Asian, Thailand] }
- { id: turkish, group: cuisine, name: Turkish, aliases: [Mediterranean, Middle Eastern] }
- { id: ukrainian, group: cuisine, name: Ukrainian, aliases: [European, Ukraine] }
- { id: vietnamese, group: cuisine, name: Vietnamese, aliases: [Asian] }
