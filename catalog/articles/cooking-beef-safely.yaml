title: When is beef safely cooked?
summary: Why a burger needs more heat than a steak, and how to take a reading you can trust.
publishedAt: 2026-12-30
imageId: smash-burger
body: |
  Pressing the meat, cutting into it and watching the juices are all ways of guessing. Ground beef can turn brown
  before it is safe, and a meatloaf can stay pink after it is done. An instant-read thermometer settles the question
  in a few seconds, and it saves as many dinners from overcooking as from undercooking.

  ## Three temperatures

  These are the minimum internal temperatures advised for home cooks in the United States:

  - Steaks, chops and roasts of beef or lamb: 63 °C (145 °F), followed by a rest of at least 3 minutes
  - Ground beef, including burgers, meatballs and dumpling fillings: 71 °C (160 °F)
  - Leftovers and casseroles: 74 °C (165 °F)

  The rest is part of the rule. The meat stays hot after it leaves the pan, and those minutes go on killing bacteria.

  ## Why ground beef is different

  On a whole cut, bacteria such as E. coli and Salmonella live mostly on the surface, which gets far hotter than the
  center. Grinding mixes that surface all the way through, so the middle of a burger has to be cooked as surely as the
  outside. This holds for organic, grass-fed and freshly ground beef as well.

  Some steaks are tenderized with needles or blades, which can carry bacteria inside. If the label says mechanically
  tenderized, do not serve it rare. The same goes for rolled or stuffed roasts.

  ## Taking a good reading

  Aim the tip at the center of the thickest part, away from bone and fat. For a steak or a patty, lift it with tongs
  and go in from the side. Check two or three spots and believe the lowest number. If the meat needs longer, wash the
  probe before you use it again.

  Test the thermometer now and then in a glass packed with ice and topped up with water. It should read 0 °C (32 °F).

  ## What about rare steak?

  Rare and medium-rare are below the advised minimum. Many healthy adults accept that small risk for a whole cut that
  has been well seared on every side. The stakes are higher for young children, older adults, anyone who is pregnant
  and anyone with a weakened immune system. Cook their meat to the full temperature, and simmer the thin slices for
  pho in the pot instead of leaving them to cook in the bowl.

  ## Before and after the pan

  Careful cooking is undone if raw juices reach the salad.

  - Keep raw beef at the bottom of the fridge. Cook or freeze ground beef within 2 days, and whole cuts within 3 to 5.
  - Wash your hands with soap for 20 seconds after touching it.
  - Put cooked meat on a clean plate, never the one that carried it to the stove.

  ## When to get help

  Most food poisoning passes in a few days with rest and fluids. Call a doctor promptly for bloody diarrhea, a high
  fever, vomiting that stops you from keeping liquids down, signs of dehydration or diarrhea that lasts more than
  three days. Call sooner for anyone in the higher-risk groups above.
