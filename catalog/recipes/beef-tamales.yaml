name: Beef Tamales
aliases: [Tamales de Res, Tamales Rojos]
description: Soft corn dough is wrapped around shredded beef in a mellow red chili sauce and steamed in husks, about three for each person.
cuisine: mexican
servings: 6
timeMin: 225
cookware: [6 L pressure cooker, deep 28 cm steamer, 1.5 L blender, electric mixer]
applianceIds: [pressure-cooker, steamer]
tasteTags: [savory, spicy, smoky]
courseTags: [main]
methodTags: [steam, braise]
mealTimes: [breakfast, lunch, dinner]
ingredients:
  - { ingredientId: beef-chuck, quantity: 700, unit: g, note: cut into 5 cm chunks }
  - { ingredientId: corn-husk, quantity: 24, unit: whole, note: includes spares, eatenFraction: 0 }
  - { ingredientId: guajillo-chili, quantity: 4, unit: whole, note: stemmed and seeded }
  - { ingredientId: ancho-chili, quantity: 2, unit: whole, note: stemmed and seeded }
  - { ingredientId: white-onion, quantity: 0.5, unit: whole }
  - { ingredientId: garlic, quantity: 4, unit: clove, note: peeled }
  - { ingredientId: beef-stock, quantity: 750, unit: ml, note: gluten-free if needed }
  - { ingredientId: cumin, quantity: 1, unit: tsp }
  - { ingredientId: oregano, quantity: 1, unit: tsp }
  - { ingredientId: salt, quantity: 1, unit: tsp, note: divided }
  - { ingredientId: lard, quantity: 120, unit: g, note: soft }
  - { ingredientId: baking-powder, quantity: 1.5, unit: tsp }
  - { ingredientId: masa-harina, quantity: 350, unit: g }
  - { ingredientId: salsa, quantity: 120, unit: g, note: red }
  - { ingredientId: queso-fresco, quantity: 60, unit: g, note: crumbled }
  - { ingredientId: cilantro, quantity: 2, unit: tbsp, note: chopped }
  - { ingredientId: lime, quantity: 1, unit: whole, note: cut into wedges }
steps:
  - Cover the corn husks with hot water and weigh them down with a plate. Soak for 1 hour, until pliable, while you make the filling.
  - Put the beef chuck, guajillo chilies, ancho chilies, onion, garlic and beef stock in a pressure cooker. Lock the lid and cook on high pressure for 40 minutes.
  - Let the pressure fall by itself, about 15 minutes, then open. Lift out the beef, which should pull apart easily, and shred it. Strain what is left, keeping both the broth and the vegetables.
  - Put the vegetables in a blender with the cumin, oregano, half the salt and a ladle of broth. Vent the lid for the steam and blend for 1 minute, until smooth. Stir this into the beef.
  - Beat the lard, baking powder and the rest of the salt for 3 minutes, until fluffy.
  - Add the masa harina, then beat in lukewarm broth a ladle at a time for 5 minutes, until the dough spreads like thick frosting.
  - Spread a thin, palm-size square of dough on the wide end of each husk. Add a line of beef, fold in the sides so the dough meets, and fold up the tail.
  - Stand the tamales open end up in a steamer over boiling water. Cover with the spare husks and the lid. Steam for 60 to 75 minutes, until the dough peels cleanly from a husk. Do not let the pot boil dry.
  - Turn off the heat and rest the tamales uncovered for 10 minutes, until firm.
  - Unwrap and top with the salsa, queso fresco and cilantro. Serve with the lime.
