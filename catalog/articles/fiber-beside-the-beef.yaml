title: What beef can’t give you
summary: Meat has no fiber at all. These sides and swaps fill the gap without changing dinner much.
publishedAt: 2026-10-21
imageId: beef-barley-soup
body: |
  However good the steak, its fiber content is zero. Fiber comes from plant foods, and a plate of beef with white rice
  or buttered noodles has hardly any. Adults are advised to eat somewhere around 25 to 35 g a day, and most manage
  about half of that.

  It is worth closing the gap. Fiber keeps digestion regular, feeds the bacteria in your gut and makes a meal more
  filling. People who eat plenty of it tend to have lower rates of heart disease, type 2 diabetes and colorectal cancer.

  ## Where to find it

  Here is the fiber in 100 g (3½ oz) of some foods that go well with beef, all weighed after cooking:

  - Lentils: 7.9 g
  - Kidney beans: 6.4 g
  - Green peas: 4.5 g
  - Pearl barley: 3.8 g
  - Broccoli: 3.3 g
  - Carrots: 3 g
  - Baked potato with its skin: 2.2 g
  - Brown rice: 1.6 g
  - White rice: 0.4 g

  Beans and lentils are far ahead. Lettuce and cucumber are mostly water, so a small side salad adds less than you
  might hope.

  ## Put it in the pot

  The easiest fiber is the kind that needs no extra pan. Add a second can of beans to the chili. Stir a handful of red
  lentils and some extra water into a ragù, where they melt away in about 20 minutes. Double the carrots in a pot
  roast, or the peas in a cottage pie. Let barley thicken a soup.

  In a stir-fry, aim for twice as much vegetable as meat by weight. Cook the vegetables separately so that the wok
  stays hot, and bring everything together with the sauce.

  ## Change what goes underneath

  Leave the skins on potatoes, whether you roast them or mash them. Serve a tagine on whole wheat couscous or bulgur.
  Whole wheat pasta stands up well to a hearty meat sauce, and if your household is doubtful, start with half and
  half.

  The changes add up quickly. Beef with 150 g of white rice has less than 1 g of fiber. Make the rice brown and add
  150 g of broccoli, and the same dinner has more than 7 g. Follow it with 100 g of raspberries and you are close to
  14 g, about half of a day’s fiber.

  ## Go gradually

  A sudden jump in fiber brings gas and bloating. Make one change at a time over a few weeks, and drink enough water.
  Rinsing canned beans helps, as does starting with small servings. Dried kidney beans must be soaked and then boiled
  hard for at least 10 minutes before they go into a slow cooker, which does not get hot enough to destroy their
  natural toxin. Canned ones are ready to use.

  If you have irritable bowel syndrome or inflammatory bowel disease, or have had bowel surgery, ask your doctor or
  dietitian before making a big change. See a doctor about any lasting change in your bowel habits.

  ## Source

  - Fiber figures: USDA National Nutrient Database for Standard Reference, Release 28
