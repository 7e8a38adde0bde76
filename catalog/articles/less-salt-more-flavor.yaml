title: Less salt, just as much flavor
summary: Most of the sodium in a beef dinner comes out of a bottle. Here is where to trim it.
publishedAt: 2026-12-16
imageId: shaking-beef
body: |
  Fresh beef has very little sodium: about 55 mg in 100 g (3½ oz) of flank steak. By the time it has become a
  stir-fry, one serving can carry twenty times that. The difference is all seasoning, which means that the cook is in
  charge of it.

  Over the years, too much sodium raises blood pressure, and with it the risk of stroke and heart disease. The usual
  advice for adults is to stay under 2,300 mg a day, which is about one teaspoon of table salt from all sources
  together.

  ## Know your bottles

  Brands vary, but these figures are typical:

  - Fish sauce: 1,400 mg in a tablespoon
  - Soy sauce: 880 mg in a tablespoon
  - Reduced-sodium soy sauce: 510 mg in a tablespoon
  - Oyster sauce: 490 mg in a tablespoon
  - Worcestershire sauce: 170 mg in a tablespoon
  - Canned beef broth: 890 mg in a cup

  Broth is the one that surprises people, because it goes in by the cupful. Sea salt, kosher salt and pink salt have
  about the same sodium as table salt by weight. Coarse flakes simply pack less into a spoon.

  ## Start with the big swaps

  Buy unsalted stock, tomatoes and beans, and you can season a stew to your liking and still come out ahead. Change to
  reduced-sodium soy sauce and measure it instead of pouring. When a dish already has cheese, olives, bacon or pickles
  in it, leave out the added salt until you have tasted it.

  A sauce gets saltier as it boils down, so season a braise lightly at the start and adjust it at the end. On a steak,
  a few flakes on the sliced meat meet your tongue first and go a long way.

  ## Turn up everything else

  Food with less salt needs something else to say.

  - Brown the meat in batches until it has a real crust.
  - Finish with lime, lemon or vinegar, which sharpens flavors much as salt does.
  - Fry spices briefly in oil before the liquid goes in.
  - Use mushrooms and tomato paste for savory depth.
  - Add fresh herbs by the handful, just before serving.

  ## Give it a few weeks

  A taste for salt is largely a habit. Cut back by about a quarter, stay there until the food tastes normal, then cut
  again. Most people adjust within a month or two, and begin to find their old favorites too salty.

  In this book, the Lower-sodium filter shows recipes with no more than 600 mg in a serving. If you choose a saltier
  dinner, go easy on bread, deli meat and packaged snacks that day.

  ## A note on salt substitutes

  Many substitutes replace some of the sodium with potassium. They suit a lot of people, but they can be dangerous if
  you have kidney disease or take certain heart or blood pressure medicines. Ask your doctor or pharmacist first, and
  if you have been given a sodium limit of your own, follow that.

  ## Source

  - Sodium figures: USDA National Nutrient Database for Standard Reference, Release 28
