- authorEmail: cook@example.com
  imageId: beef-barley-soup
  isApproved: true
  recipe:
    name: Sunday Barley Soup
    servings: 6
    timeMin: 110
    tasteTags: [savory]
    courseTags: [soup]
    methodTags: [boil]
    cookware: [large pot with lid]
    ingredients:
      - { name: beef chuck, quantity: 600, unit: g }
      - { name: olive oil, quantity: 1, unit: tbsp }
      - { name: onion, quantity: 1, unit: whole }
      - { name: carrots, quantity: 3, unit: whole }
      - { name: beef stock, quantity: 2, unit: l }
      - { name: pearl barley, quantity: 150, unit: g }
    steps:
      - Cut the beef chuck into small cubes and brown it in the olive oil for 8 minutes.
      - Dice the onion and carrots, add them to the pot and cook for 5 minutes.
      - Pour in the beef stock, cover and simmer for 45 minutes.
      - Add the pearl barley and simmer for 40 minutes, until the grains and the meat are tender.

- authorEmail: ines@example.com
  imageId: chili-con-carne
  isApproved: true
  recipe:
    name: Match Day Chili
    servings: 4
    timeMin: 60
    tasteTags: [spicy]
    courseTags: [main]
    methodTags: [braise]
    cookware: [Dutch oven]
    ingredients:
      - { name: ground beef, quantity: 500, unit: g }
      - { name: onion, quantity: 1, unit: whole }
      - { name: jalapeños, quantity: 2, unit: whole }
      - { name: cumin, quantity: 2, unit: tsp }
      - { name: canned tomatoes, quantity: 400, unit: g }
      - { name: kidney beans, quantity: 250, unit: g }
      - { name: salt }
    steps:
      - Brown the ground beef for 8 minutes, breaking it up as it cooks.
      - Chop the onion and jalapeños, stir them in with the cumin and cook for 5 minutes.
      - Add the canned tomatoes and kidney beans, cover and simmer for 40 minutes.
      - Season with salt and serve.

- authorEmail: minjun@example.com
  imageId: bulgogi
  isApproved: true
  recipe:
    name: Weeknight Bulgogi
    servings: 2
    timeMin: 30
    tasteTags: [sweet, salty]
    courseTags: [main]
    methodTags: [stir-fry]
    cookware: [large skillet]
    ingredients:
      - { name: sirloin steak, quantity: 300, unit: g }
      - { name: soy sauce, quantity: 2, unit: tbsp }
      - { name: brown sugar, quantity: 1, unit: tbsp }
      - { name: garlic, quantity: 2, unit: clove }
      - { name: sesame oil, quantity: 2, unit: tsp }
      - { name: spring onions, quantity: 2, unit: whole }
    steps:
      - Slice the sirloin steak as thinly as you can.
      - Toss it with the soy sauce, brown sugar and grated garlic, and leave it for 15 minutes.
      - Heat the sesame oil and sear the slices for 3 minutes, until the edges caramelize.
      - Slice the spring onions and scatter them on top.

- authorEmail: ines@example.com
  imageId: carne-asada-tacos
  isApproved: false
  recipe:
    name: Backyard Steak Tacos
    servings: 4
    timeMin: 50
    tasteTags: [smoky, fresh]
    courseTags: [main]
    methodTags: [grill]
    cookware: [grill]
    ingredients:
      - { name: flank steak, quantity: 600, unit: g }
      - { name: lime juice, quantity: 3, unit: tbsp }
      - { name: salt, quantity: 1, unit: tsp }
      - { name: corn tortillas, quantity: 12, unit: whole }
      - { name: cilantro }
    steps:
      - Rub the flank steak with the lime juice and salt, and leave it for 30 minutes.
      - Grill it over high heat for 4 minutes on each side, then rest it for 5 minutes.
      - Warm the corn tortillas, fill them with the chopped steak and top with cilantro.

- authorEmail: cook@example.com
  imageId: beef-and-broccoli
  isApproved: false
  recipe:
    name: Ginger Beef with Broccoli
    servings: 3
    timeMin: 20
    tasteTags: [savory]
    courseTags: [main]
    methodTags: [stir-fry]
    cookware: [wok]
    ingredients:
      - { name: flank steak, quantity: 400, unit: g }
      - { name: vegetable oil, quantity: 1, unit: tbsp }
      - { name: broccoli, quantity: 350, unit: g }
      - { name: ginger, quantity: 20, unit: g }
      - { name: oyster sauce, quantity: 3, unit: tbsp }
    steps:
      - Slice the flank steak thinly, sear it in the vegetable oil for 2 minutes and lift it out.
      - Stir-fry the broccoli and grated ginger with a splash of water for 4 minutes.
      - Return the steak, add the oyster sauce and toss for 1 minute.
