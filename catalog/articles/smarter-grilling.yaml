title: Grill with less char
summary: Simple habits that keep the flavor of the fire and cut down on smoke and burnt edges.
publishedAt: 2026-11-04
imageId: bulgogi
body: |
  There is a line between a deep brown crust and a black one. The brown side tastes better, and it is probably the
  better side for your health too. Staying on it takes a little planning and no special equipment.

  ## What happens over the flame

  Two groups of chemicals form when meat is cooked at high heat. Heterocyclic amines, or HCAs, form in the meat
  itself, and there are more of them the hotter and longer it cooks. Polycyclic aromatic hydrocarbons, or PAHs, form
  when fat drips onto the fire, and the smoke carries them back to the food. This happens with chicken and fish as
  well as beef, and a very hot frying pan makes HCAs too.

  In laboratory experiments, both can damage DNA in ways that may lead to cancer. Studies in people are less clear,
  and no one has established how much is too much. An occasional cookout is no cause for alarm. If you grill most
  weeks, the habits below are worth having.

  ## Build two zones

  Bank the coals on one side, or leave one gas burner off. Sear the meat over the heat, then move it to the cooler
  side and close the lid to finish. When flames leap up, slide the food away until they die down. Let charcoal burn
  until it is coated in gray ash before you start, and clean the grates of last time’s residue.

  ## Give the fire less to work with

  - Trim the outer fat, so that less of it drips.
  - Choose thin steaks or skewers, which spend only minutes over the heat.
  - Turn the meat often. It cooks more evenly and the surface stays cooler.
  - Start a large cut in the oven and move it straight to the grill to finish.
  - Cut off any blackened parts before serving.

  ## Marinate, and glaze late

  Marinades with herbs, spices, garlic and something acidic have lowered HCAs in cooking experiments. Half an hour in
  the fridge is a reasonable start. Let the excess drip off before the meat goes on, because oil feeds flare-ups.

  Sugar burns quickly. Brush on barbecue sauce or honey for the last minute or two, and watch sweet marinades, like
  the one for bulgogi, closely.

  ## Fill half the grill with plants

  Vegetables and fruit form next to no HCAs. Peppers, onions, zucchini, corn and peaches all take well to the fire,
  and they make a smaller piece of meat look like a feast. Give them their own skewers when you can, so that each
  comes off when it is ready.

  ## Still cook it through

  Less char does not mean undercooked. Burgers need to reach 71 °C (160 °F), and steaks 63 °C (145 °F) with a 3-minute
  rest. Use clean tongs and a clean plate for the cooked meat. And always grill in the open air: in a garage, tent or
  kitchen, burning charcoal gives off deadly carbon monoxide.

  ## Source

  - How HCAs and PAHs form: National Cancer Institute, Chemicals in Meat Cooked at High Temperatures and Cancer Risk
