title: Cook once, eat safely twice
summary: How to cool, store and reheat a big pot of stew so that it is as good on Wednesday.
publishedAt: 2026-10-07
imageId: hungarian-goulash
body: |
  Stews, curries and chili often taste better the next day, and a double batch is barely more work than a single one.
  The risky part is the stretch between the stove and the fridge. Some bacteria form spores that survive cooking, and
  a big pot of meat and gravy, cooling slowly, is just where they like to grow.

  ## Cool it within two hours

  Bacteria multiply fastest between 4 °C (40 °F) and 60 °C (140 °F). Get leftovers into the fridge or freezer within
  two hours of cooking, or within one hour on a day above 32 °C (90 °F).

  A full Dutch oven can stay warm in the middle for many hours, even in the fridge. Help it along:

  - Divide the food among shallow containers, no more than 5 cm (2 inches) deep.
  - Stand a metal pot of soup in a sink of ice water and stir it.
  - Cut a large roast into smaller pieces.

  There is no need to wait until food is cold. Small portions can go into the fridge while they are still warm, with
  space around them for the air to move.

  If the pot was left out overnight, throw it away. Some bacteria leave toxins that boiling does not destroy, and the
  food may look and smell perfectly fine.

  ## How long it keeps

  Cooked beef dishes keep for 3 to 4 days in the fridge, covered and on a shelf above any raw meat. That makes
  Sunday’s goulash good until Wednesday or Thursday. Rice needs more care: chill it within an hour and, to be
  cautious, eat it the next day.

  Freeze whatever you will not finish in time, and do it on the first day rather than the last. Frozen leftovers are
  at their best within 3 to 4 months. Label each container with the dish and the date, because all brown stews look
  alike once frozen.

  ## What freezes well

  Chili, ragù, rendang, meatballs in sauce and most braises come back almost unchanged. Freeze them flat in bags, in
  the portions that you will want, and they will stack neatly and thaw quickly. Chunks of potato turn grainy, noodles
  go soft and sour cream can split, so add those fresh when you serve.

  ## Thaw and reheat

  Thaw overnight in the fridge, or in the microwave if you are going to eat right away. A soup or stew can also go
  from the freezer into a saucepan with a splash of water, over low heat at first.

  Reheat leftovers to 74 °C (165 °F) all the way through, and bring soups, sauces and gravy to a boil. A microwave
  heats unevenly, so cover the dish, stir halfway and let it stand for a minute before you check it. Do not reheat in
  a slow cooker, which takes too long to get hot.

  Warm only as much as you plan to eat. The rest keeps better for staying cold, and sliced roast beef stays tender if
  you heat it in its gravy.

  ## Source

  - Storage times and reheating temperature: University of Illinois Extension, Food Safety, Leftovers
