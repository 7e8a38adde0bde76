- id: use-a-thermometer
  area: food
  title: Trust a thermometer, not the color
  body: >-
    Ground beef can turn brown before it is safe. Cook it to 71 °C (160 °F), and take steaks and roasts to 63 °C
    (145 °F) with a 3-minute rest. Slide the probe into a burger from the side so that the tip reaches the center.

- id: thaw-in-the-fridge
  area: food
  title: Thaw on the bottom shelf
  body: >-
    Put frozen meat in a dish at the bottom of the fridge, where it cannot drip on anything. Allow a day for a pack of
    ground beef and two or three for a roast. On the counter, the outside warms enough for bacteria to grow while the
    middle is still ice.

- id: skip-rinsing-meat
  area: food
  title: Don’t rinse raw meat
  body: >-
    Rinsing does not make meat safer, and it splashes bacteria around the sink. Pat the surface dry with a paper
    towel, throw the towel away and wash your hands. Dry meat browns better, too.

- id: stretch-ground-beef
  area: food
  title: Stretch ground beef with lentils
  body: >-
    Replace a third of the beef in chili, ragù or cottage pie with cooked brown lentils. They take on the flavor of
    the sauce, add fiber that meat lacks and lower the saturated fat in every serving.

- id: acid-before-salt
  area: food
  title: Try lemon before more salt
  body: >-
    A stew that tastes flat often needs acid rather than salt. Stir in a teaspoon of vinegar or a squeeze of lemon,
    taste again, and only then reach for the salt.

- id: pair-iron-with-vitamin-c
  area: food
  title: Give iron a partner
  body: >-
    Vitamin C helps you absorb the iron in beans, grains and greens. Bell peppers, broccoli, tomatoes or an orange at
    the same meal will do it. Tea and coffee work the other way, so have them between meals if your iron runs low.

- id: chill-and-skim
  area: food
  title: Chill a braise, then lift off the fat
  body: >-
    Make short ribs or pot roast a day ahead and refrigerate them in shallow containers. The fat sets into a firm
    layer that comes off with a spoon, and the sauce tastes better for the wait.

- id: rinse-canned-beans
  area: food
  title: Rinse canned beans
  body: >-
    A good share of the sodium in a can of beans is in the liquid. Tip them into a sieve and rinse until the foam is
    gone, or buy the kind with no added salt and season them yourself.

- id: reserve-marinade
  area: food
  title: Set some marinade aside first
  body: >-
    Marinate in the fridge, and pour off what you want for serving before the meat goes in. Marinade that has touched
    raw meat needs to come to a full, rolling boil before anyone eats it.

- id: cool-rice-quickly
  area: food
  title: Get leftover rice into the fridge
  body: >-
    Rice can carry spores that survive cooking and make a toxin as it sits warm, and reheating does not destroy the
    toxin. Spread leftover rice out, refrigerate it within an hour and reheat it only once, until steaming.

- id: daily-sunscreen
  area: beauty
  title: Sunscreen comes first
  body: >-
    Sun exposure is the main avoidable cause of wrinkles and dark spots. Use a broad-spectrum SPF 30 or higher on your
    face, ears, neck and hands, and reapply every two hours outdoors. An afternoon at the grill counts.

- id: hand-cream-by-the-sink
  area: beauty
  title: Keep hand cream by the sink
  body: >-
    Cooks wash their hands often, and every wash takes some of the skin’s oils with it. When you finish cooking, pat
    them dry and rub in a fragrance-free cream while they are still a little damp.

- id: gloves-for-dishes
  area: beauty
  title: Wear gloves for the dishes
  body: >-
    Nails swell in water and shrink as they dry, which makes them peel and split over time. Cotton-lined rubber gloves
    keep out both the water and the detergent. Turn them inside out to dry.

- id: lime-juice-and-sun
  area: beauty
  title: Wash off lime juice before you go outside
  body: >-
    Lime juice on the skin reacts with sunlight and can leave blisters or brown marks that last for months. Lemon,
    celery and parsnip can do the same. Wash your hands and forearms with soap after handling them.

- id: keep-food-off-your-face
  area: beauty
  title: Leave lemon and baking soda in the kitchen
  body: >-
    Homemade masks with lemon juice, baking soda, cinnamon or garlic can irritate or even burn the skin. A mild
    cleanser, lukewarm water and a plain moisturizer are kinder, and cost little more.

- id: protein-for-hair
  area: beauty
  title: Feed your hair at the table
  body: >-
    Hair is mostly protein, and crash diets or low iron can make it shed a few months later. Regular meals with meat,
    fish, eggs or beans cover most people’s needs. See a doctor about sudden or patchy loss before you buy a
    supplement.

- id: short-warm-showers
  area: beauty
  title: Keep showers short and warm
  body: >-
    Long, hot showers leave skin tight and itchy, especially in winter. Aim for 5 to 10 minutes in warm water, blot
    dry instead of rubbing and moisturize right away.

- id: plain-lip-balm
  area: beauty
  title: Choose a plain lip balm
  body: >-
    A balm that tingles may be irritating your lips. Skip menthol, camphor and cinnamon while they are chapped and use
    plain petroleum jelly. Put on a thin layer before a spicy or salty meal.

- id: wash-after-frying
  area: beauty
  title: Wash your face after frying
  body: >-
    Standing over a wok leaves a film of oil and sweat that can bother acne-prone skin. Tie your hair back, run the
    fan, and wash afterward with a gentle cleanser and your fingertips. Scrubbing only adds irritation.

- id: rinse-after-acid
  area: beauty
  title: Rinse now, brush later
  body: >-
    Wine, citrus and vinegar soften tooth enamel for a while, and curry and coffee stain it. Rinse your mouth with
    water after the meal and wait about an hour before brushing with a fluoride toothpaste.

- id: walk-after-dinner
  area: wellness
  title: Walk after dinner
  body: >-
    Ten to fifteen minutes at an easy pace soon after eating helps your muscles use the sugar from the meal. Make it
    brisk and it also counts toward the 150 minutes of moderate activity that adults are advised to get each week.

- id: plan-red-meat-days
  area: wellness
  title: Plan your beef nights
  body: >-
    About three modest portions of red meat a week is a common guideline. Put those meals on the calendar first, make
    them the ones you really want, and fill the other days with fish, poultry, eggs and beans.

- id: half-plate-vegetables
  area: wellness
  title: Serve the vegetables first
  body: >-
    Fill half the plate with vegetables or salad before anything else goes on it, then split the rest between the meat
    and a grain or potato. The portions sort themselves out with no weighing.

- id: pause-before-seconds
  area: wellness
  title: Pause before seconds
  body: >-
    Fullness takes a while to register. Leave the pot on the stove rather than the table, eat without a screen and
    give it ten minutes before you go back. If you are still hungry, have more.

- id: water-on-the-table
  area: wellness
  title: Put a pitcher of water on the table
  body: >-
    People tend to drink what is within reach. Pale yellow urine is a fair sign that you are getting enough, and you
    need more in hot weather. If a doctor has limited your fluids, follow that advice instead.

- id: early-dinner
  area: wellness
  title: Leave a gap before bed
  body: >-
    Lying down on a rich or spicy meal invites heartburn, so try to finish dinner about three hours before you sleep.
    See a doctor if heartburn comes back most weeks or food feels hard to swallow.

- id: afternoon-caffeine
  area: wellness
  title: Have your last coffee at lunch
  body: >-
    About half the caffeine in a cup is still in your body five hours later. If you sleep badly, switch to decaf or
    herbal tea after lunch and get up at the same time every day. Most adults need at least seven hours.

- id: strength-twice-a-week
  area: wellness
  title: Give protein something to do
  body: >-
    Protein alone does not build muscle. Work the main muscle groups twice a week with weights, bands or your own body
    weight. Standing up from a chair ten times while the rice cooks is a fine start.

- id: alcohol-free-days
  area: wellness
  title: Keep some evenings alcohol-free
  body: >-
    With alcohol, less is better for your health. An open bottle of cooking wine need not be finished: freeze the rest
    in small containers for the next stew, or make the stew with stock and a splash of vinegar.

- id: ask-about-allergies
  area: wellness
  title: Ask guests about allergies
  body: >-
    Ask before you shop, then read every label, because recipes and brands change. Soy sauce usually contains wheat,
    Worcestershire sauce has anchovies and curry paste may hide shrimp. Keep the packages so that your guest can
    check.

- id: cool-a-burn
  area: household
  title: Cool a burn with running water
  body: >-
    Hold a minor burn under cool running water for 20 minutes, take off rings and cover it loosely with plastic wrap.
    Never use ice, butter or toothpaste. Get medical care if it is deep, larger than your palm, or on the face, hands,
    feet, groin or a joint.

- id: smother-a-grease-fire
  area: household
  title: Never put water on a grease fire
  body: >-
    If oil catches fire in a pan, slide a metal lid over it, turn off the heat and leave it covered until it is cold.
    Do not carry the pan. If the fire is not out at once, get everyone outside, close the door and call emergency
    services.

- id: treat-a-small-cut
  area: household
  title: Press, rinse and cover a small cut
  body: >-
    Press with a clean cloth until the bleeding stops, rinse under the tap and cover with a bandage, plus a glove if
    you are still cooking. Get care if the cut is deep, gaping or numb, or still bleeds after 10 minutes of pressure.

- id: chili-hands
  area: household
  title: Wash off chili with dish soap
  body: >-
    The heat in chilies is oily, so water alone just spreads it. Rub your hands with a little cooking oil, then wash
    well with dish soap, including under the nails. If it gets in an eye, rinse with plenty of lukewarm water.

- id: honey-for-a-cough
  area: household
  title: Honey and lemon for a scratchy throat
  body: >-
    A spoonful of honey in warm water with lemon can soothe a cough, though it will not shorten a cold. Never give
    honey to a baby under one year old. See a doctor if a cough lasts three weeks, and right away if breathing is
    difficult.

- id: never-mix-cleaners
  area: household
  title: Use one cleaner at a time
  body: >-
    Bleach gives off toxic gas when it meets vinegar, ammonia or many other cleaners. After handling raw meat, wash
    surfaces with hot, soapy water and rinse them. Then use a single sanitizer as its label directs, with a window
    open.

- id: fridge-thermometer
  area: household
  title: Check your fridge’s real temperature
  body: >-
    The dial is only a guess. An inexpensive thermometer on the middle shelf should read 4 °C (40 °F) or below. The
    door is the warmest spot, so keep sauces there, and milk and eggs on a shelf.

- id: two-cutting-boards
  area: household
  title: Keep a board just for raw meat
  body: >-
    Use one board for raw meat and another, in a different color, for bread and salad. Replace a board once it has
    grooves too deep to scrub. A damp towel underneath stops it from sliding under the knife.

- id: run-the-range-hood
  area: household
  title: Turn on the fan before the burner
  body: >-
    Searing fills a kitchen with fine particles, and gas burners add fumes of their own. Start the range hood first,
    use the back burners, where it draws best, and let it run 10 minutes after you finish. With no outside vent, open
    a window.

- id: lift-burnt-food
  area: household
  title: Simmer a scorched pot clean
  body: >-
    Cover the bottom of a stainless steel or enameled pot with water, add 2 tablespoons of baking soda and simmer for
    10 minutes. The crust should lift with a wooden spoon. Skip this on aluminum and bare cast iron.
