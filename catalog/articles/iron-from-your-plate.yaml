title: Getting enough iron
summary: Who needs the most, which foods help you absorb it and when to ask for a blood test.
publishedAt: 2026-11-18
imageId: lomo-saltado
body: |
  Iron is the part of your red blood cells that carries oxygen. Run short of it and stairs feel steeper, your hands
  feel colder and it is harder to concentrate. It is one of the most common nutritional shortfalls in the world, and
  what you put together on a plate makes a real difference to how much you take in.

  ## How much you need

  The daily amounts recommended in the United States depend on age and stage of life:

  - Men, and women over 50: 8 mg
  - Women from 19 to 50: 18 mg
  - During pregnancy: 27 mg
  - Teenagers from 14 to 18: 11 mg for boys and 15 mg for girls

  People with heavy periods, frequent blood donors, distance runners and those who eat no meat are more likely to fall
  short.

  ## Two kinds of iron

  Meat, poultry and seafood contain heme iron, which the body absorbs fairly easily whatever else is in the meal. A
  palm-sized piece of cooked beef has roughly 2 to 3 mg of iron in all. That is a useful share of the day, but it is
  not the whole of it, and more steak is not the answer.

  Most of the iron in most diets is the other kind, non-heme iron. It comes from lentils, beans, tofu, leafy greens,
  pumpkin seeds and fortified bread and cereal. The body absorbs less of it, and how much less depends on its company.

  ## Good company

  Vitamin C makes non-heme iron easier to absorb, and so does a little meat in the same meal. Plenty of traditional
  dishes get this right:

  - Chili con carne puts beef, beans and tomatoes in one bowl.
  - Beef and broccoli pairs the meat with a vegetable rich in vitamin C.
  - Fajitas bring bell peppers and a squeeze of lime.
  - Ropa vieja is cooked with peppers and served with black beans.

  Long cooking destroys some vitamin C, so add something fresh to a stew night, such as a cabbage slaw, a tomato salsa
  or an orange afterward.

  Tea and coffee reduce the iron you absorb from a meal, and calcium supplements can too. Most people need not think
  about it. If your iron tends to be low, leave an hour or two between these and your main meals.

  ## Test before you supplement

  Tiredness has many causes, and you cannot tell from symptoms whether iron is one of them. See a doctor if you are
  persistently tired, pale or short of breath. A simple blood test gives the answer. If iron is low, it matters to
  find out why, because the cause can be hidden bleeding or celiac disease rather than diet. Food alone is rarely
  enough to correct anemia.

  Do not take iron tablets just in case. The body has no good way to get rid of a surplus, and people with an
  inherited condition called hemochromatosis already store too much. Iron also interferes with some medicines. If you
  are prescribed it, keep the bottle well out of reach of children, for whom an overdose can be fatal.
