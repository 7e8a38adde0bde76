title: How much red meat is right?
summary: What the weekly guideline looks like on a plate, and how to enjoy beef within it.
publishedAt: 2027-01-06
imageId: steak-tagliata
body: |
  It may seem odd for a beef cookbook to suggest that you not eat beef every day. But beef is at its best as a meal to
  look forward to, and that happens to be where the health advice lands too.

  ## What beef gives you

  Beef is rich in protein, vitamin B12 and zinc, and its iron is in a form that the body absorbs well. A small portion
  supplies a useful share of each. You can get all of them from other foods, so beef is a convenient source rather
  than an essential one.

  ## Why there is a limit

  In large, long-running studies, people who eat a lot of red meat develop colorectal cancer more often than people who eat
  little. Red meat here means beef, pork, lamb and goat. The added risk for any one person is modest, and it grows
  with the amount eaten. Fatty cuts are also high in saturated fat, which raises LDL cholesterol.

  The evidence is stronger for processed meat, which is meat preserved by curing, salting or smoking. Bacon, ham,
  salami and corned beef all count. The advice is to eat as little of these as you can, so think of corned beef hash
  as a rare treat.

  ## The number to remember

  The European Code Against Cancer suggests no more than about 500 g (18 oz) of red meat a week. That is cooked
  weight. Meat loses water as it cooks, so it comes to roughly 700 to 750 g (about 1½ lb) as you buy it. It is a
  ceiling, and there is no need to reach it.

  The recipes in this book give raw weights. Divide the meat by the number of servings to find your share. A week
  within the guideline might look like this:

  - Monday: a stir-fry, with 125 g (4½ oz) of raw beef each
  - Thursday: a bowl of chili, with another 125 g
  - Saturday: a 225 g (8 oz) steak

  That makes 475 g raw, which leaves room for a lamb chop or some pork on another day. A single large steakhouse
  ribeye, on the other hand, can use more than half of the week’s amount.

  ## Making less feel like plenty

  Many of the world’s great beef dishes come from places where meat was expensive, and their methods still work.

  - Slice steak before serving. One steak fanned over arugula and tomatoes feeds two and looks generous.
  - Choose dishes in which beef shares the pot, such as borscht, barley soup or fajitas.
  - Brown the meat well and scrape the pan into the sauce, so that a little flavors the whole dish.
  - Add mushrooms, tomato paste or beans for depth and body.

  What you eat on the other days matters as well. Fish, beans, lentils, nuts and poultry are better replacements than
  more white bread or cheese.

  ## When your needs differ

  This is general guidance for healthy adults. If you are pregnant, or have anemia, gout, kidney disease, heart
  disease or a family history of colorectal cancer, ask your doctor or a registered dietitian what suits you. Whatever you
  eat, get screened for colorectal cancer when your doctor advises it.

  ## Source

  - International Agency for Research on Cancer, European Code Against Cancer, on red and processed meat
