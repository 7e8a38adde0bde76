title: A cook’s guide to leaner cuts
summary: From eye of round to short ribs, where the fat is and how to keep lean beef tender.
publishedAt: 2026-12-02
imageId: steak-fajitas
body: |
  Two pieces of beef from the same counter can differ tenfold in fat. Since roughly two-fifths of beef fat is
  saturated, the kind that raises LDL cholesterol, choosing the cut does more for your heart than almost anything you
  do at the stove.

  ## From lean to rich

  Here is the fat in 100 g (3½ oz) of raw meat. Grade and trimming move these figures a good deal, so take them as a
  guide.

  - Eye of round, fully trimmed: 3 g
  - Tenderloin, fully trimmed: 7 g
  - Flank steak: 8 g
  - Top sirloin, with a thin rim of fat: 13 g
  - Chuck roast: 18 g
  - Ribeye: 19 g
  - Whole brisket: 19 g
  - Short ribs: 36 g

  As a rule, cuts with round or loin in the name are on the lean side. Your eyes help too. Fat around the edge can be
  cut away, but the white marbling within the muscle stays. In the United States, Prime has the most marbling, Choice
  has less and Select the least of the three.

  ## Reading a ground beef label

  The percentage on the pack is by weight, and much of the lean part is water. Beef sold as 80 percent lean has 20 g
  of fat and about 250 kcal in 100 g, so around 70 percent of its calories come from fat. At 90 percent lean, that
  falls to 10 g and about 175 kcal.

  A burger needs some fat to stay juicy. Chili, ragù and stuffed peppers get their moisture from the sauce, so leaner
  beef works well in them. If richer beef is what you have, brown it and spoon off the fat before you go on.

  ## Keeping lean beef tender

  Fat forgives overcooking, and lean meat does not. A few habits make up the difference.

  - Slice across the grain. Find the direction of the fibers and cut at right angles to them, as thinly as you can.
  - For a stir-fry, toss the slices with a little cornstarch first. The coating shields them from the heat.
  - Cook quickly in a hot pan, and use a thermometer so that you stop on time.
  - Rest steaks and roasts before carving, so that less juice ends up on the board.

  Do not swap a very lean cut into a long braise. Chuck and shank turn silky because their collagen melts into
  gelatin. Eye of round has little of it and will only dry out.

  ## When only a rich cut will do

  Short ribs are meant to be rich. Trim the thick outer fat, cook them a day ahead and lift the hardened fat off the
  chilled sauce. Then serve a smaller piece with plenty of vegetables.

  Look at the rest of the pan as well. Butter, cream, cheese and coconut milk can bring more saturated fat than the
  meat does. A steak with chimichurri, which is made with olive oil, is easier on your cholesterol than the same steak
  in cream sauce. Lean or rich, it all counts toward your red meat for the week.

  ## Source

  - Fat and energy figures: USDA National Nutrient Database for Standard Reference, Release 28
