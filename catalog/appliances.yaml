- id: skillet
  type: pan
  name: Skillet
  description: >-
    The pan for steaks, burgers and anything that needs a brown crust. A 30 cm cast-iron or stainless steel skillet
    holds its heat when cold meat goes in. Preheat it for a few minutes, pat the meat dry and leave space between the
    pieces. Dry cast iron right after washing and wipe it with a little oil.

- id: wok
  type: pan
  name: Wok
  description: >-
    Thin, deep and quick to heat, a wok sears sliced beef before it has time to toughen. A 35 cm carbon steel wok with
    a flat base suits most home stoves. Have everything cut and the sauce mixed before you start, and cook the meat in
    batches so that it fries instead of steaming.

- id: baking-dish
  type: pan
  name: Baking dish
  description: >-
    Ceramic or glass warms slowly and evenly, so layered dishes cook through as the top browns and stay hot at the
    table. A dish of about 23 by 33 cm feeds six to eight. Sudden changes of temperature can crack it, so set it down
    on a dry towel or a board, never on a wet counter.

- id: saucepan
  type: pot
  name: Saucepan
  description: >-
    The everyday pot for rice, sauces, gravy and caramel. Choose one of 2 to 3 liters with a heavy base, which keeps
    milk and sugar from scorching, and a lid that fits tightly enough to steam rice. A pale interior makes it easier to
    judge the color of butter or caramel.

- id: dutch-oven
  type: pot
  name: Dutch oven
  description: >-
    A heavy lidded pot, also called a casserole, that browns meat on the stove and then holds a gentle simmer for
    hours. One of 5 to 6 liters takes a family stew. Preheat enamel over medium heat with oil in it, and scrape the
    browned bits into the liquid, where they become the backbone of the sauce.

- id: stockpot
  type: pot
  name: Stockpot
  description: >-
    Tall sides keep bones under water and slow evaporation, which is what a long broth needs. About 8 liters is enough
    for soup and leaves pasta room to move. Hold broth at a bare simmer and skim it to keep it clear, then divide
    leftovers among shallow containers so that they cool quickly.

- id: oven
  type: oven
  name: Oven
  description: >-
    Steady, dry heat for roasts, pies and slow braises. The temperatures in this book are for a conventional oven; with
    the convection fan on, set it a little lower and check early. Allow 15 minutes to preheat and use the middle rack
    unless a step says otherwise. An oven thermometer shows whether yours runs hot or cold.

- id: air-fryer
  type: oven
  name: Air fryer
  description: >-
    A small convection oven with a strong fan, which browns fries and meatballs with only a film of oil. Spread food in
    one layer and shake or turn it halfway. Models differ a good deal, so look a few minutes early the first time, and
    never preheat it with loose parchment in the basket.

- id: slow-cooker
  type: cooker
  name: Slow cooker
  description: >-
    Low, moist heat that turns chuck and brisket tender while you are out. Fill it between half and two-thirds full,
    use less liquid than you would on the stove and leave the lid on. Always thaw meat first, because frozen meat warms
    too slowly to be safe. Browning it in a skillet beforehand gives a deeper sauce.

- id: pressure-cooker
  type: cooker
  name: Pressure cooker
  description: >-
    Trapped steam raises the boiling point, so shank and short ribs soften in about a third of the usual time. Add at
    least the minimum liquid that your manual gives and fill it no more than two-thirds, or half for beans and grains.
    Let the pressure fall on its own for tender meat, and never force the lid.

- id: steamer
  type: cooker
  name: Steamer
  description: >-
    A bamboo or metal basket over simmering water cooks tamales and sticky rice gently, with no added fat. Line it with
    parchment, husks or a damp cloth, keep the water below the food and top it up from the kettle during a long steam.
    Lift the lid away from you.

- id: grill
  type: other
  name: Grill
  description: >-
    Charcoal or gas gives steaks and skewers a char that no pan quite matches. Set up one hot side for searing and one
    cooler side for finishing and for escaping flare-ups, and start with clean, oiled grates. Use it outdoors only. In
    the kitchen, a ridged cast-iron grill pan does the same job.
