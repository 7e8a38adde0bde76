- id: beef
  name: beef
  pluralName: beef
  aliases: []
  isMeatOrFish: true
  ndbNumber: '13795'
  nutritionPer100g: { kcal: 214, proteinG: 20.01, fatG: 14.42, carbsG: 0, fiberG: 0, sodiumMg: 52 }
  tips:
    - Beef supplies protein, iron, zinc and vitamin B12. A palm-sized portion with plenty of vegetables keeps saturated fat in check.

- id: ground-beef
  name: ground beef
  pluralName: ground beef
  aliases: [mince, beef mince, minced beef, hamburger meat, ground chuck, minced meat, ground meat]
  parentId: beef
  ndbNumber: '23572'
  nutritionPer100g: { kcal: 254, proteinG: 17.17, fatG: 20, carbsG: 0, fiberG: 0, sodiumMg: 66 }
  tips:
    - Cook ground beef to 71 °C (160 °F), because grinding spreads surface bacteria through the meat. Color alone is not a reliable guide.

- id: lean-ground-beef
  name: lean ground beef
  pluralName: lean ground beef
  aliases: [lean mince, lean beef mince, lean minced beef, ground sirloin]
  parentId: ground-beef
  ndbNumber: '23562'
  nutritionPer100g: { kcal: 176, proteinG: 20, fatG: 10, carbsG: 0, fiberG: 0, sodiumMg: 66 }
  tips:
    - Lean ground beef has 10 g of fat per 100 g, half as much as the regular kind, and a little more protein.

- id: steak
  name: steak
  pluralName: steaks
  aliases: [beef steak, beefsteak]
  parentId: beef
  ndbNumber: '13929'
  isApproximate: true
  nutritionPer100g: { kcal: 201, proteinG: 20.3, fatG: 12.71, carbsG: 0, fiberG: 0, sodiumMg: 52 }
  gramsPerUnit: { whole: 267 }
  tips:
    - Turn steak often and trim off any blackened edges. Heavy charring forms compounds that are best kept to a minimum.

- id: flank-steak
  name: flank steak
  pluralName: flank steaks
  aliases: [flank, bavette, beef flank]
  parentId: steak
  ndbNumber: '13065'
  nutritionPer100g: { kcal: 165, proteinG: 21.22, fatG: 8.29, carbsG: 0, fiberG: 0, sodiumMg: 54 }
  tips:
    - Flank steak is one of the leaner cuts, with about 21 g of protein and 8 g of fat per 100 g.

- id: skirt-steak
  name: skirt steak
  pluralName: skirt steaks
  aliases: [beef skirt, arrachera, fajita steak]
  parentId: steak
  ndbNumber: '23217'
  nutritionPer100g: { kcal: 187, proteinG: 20.38, fatG: 11.71, carbsG: 0, fiberG: 0, sodiumMg: 64 }
  tips:
    - Skirt steak is rich in zinc and vitamin B12. Sliced thinly and served with vegetables, a small piece goes a long way.

- id: sirloin-steak
  name: sirloin steak
  pluralName: sirloin steaks
  aliases: [sirloin, top sirloin, rump steak, beef sirloin]
  parentId: steak
  ndbNumber: '13929'
  nutritionPer100g: { kcal: 201, proteinG: 20.3, fatG: 12.71, carbsG: 0, fiberG: 0, sodiumMg: 52 }
  gramsPerUnit: { whole: 267 }
  tips:
    - Much of the fat on a sirloin steak sits along one edge, so it is easy to trim before or after cooking.

- id: strip-steak
  name: strip steak
  pluralName: strip steaks
  aliases: [New York strip, NY strip, striploin, strip loin]
  parentId: steak
  ndbNumber: '23388'
  nutritionPer100g: { kcal: 199, proteinG: 21.29, fatG: 12.68, carbsG: 0, fiberG: 0, sodiumMg: 44 }
  gramsPerUnit: { whole: 302 }
  tips:
    - A whole strip steak weighs about 300 g. Slice it to share and each person still gets around 30 g of protein.

- id: ribeye-steak
  name: ribeye steak
  pluralName: ribeye steaks
  aliases: [ribeye, rib eye, rib eye steak, scotch fillet, entrecôte]
  parentId: steak
  ndbNumber: '23230'
  nutritionPer100g: { kcal: 228, proteinG: 19.26, fatG: 16.71, carbsG: 0.12, fiberG: 0, sodiumMg: 52 }
  gramsPerUnit: { whole: 326 }
  tips:
    - Marbling makes ribeye one of the richest steaks, at about 17 g of fat per 100 g. It needs very little oil in the pan.

- id: flat-iron-steak
  name: flat iron steak
  pluralName: flat iron steaks
  aliases: [flat iron, top blade, featherblade]
  parentId: steak
  ndbNumber: '23059'
  nutritionPer100g: { kcal: 176, proteinG: 18.99, fatG: 10.52, carbsG: 0, fiberG: 0, sodiumMg: 74 }
  gramsPerUnit: { whole: 250 }
  tips:
    - Flat iron steak is tender with about a third less fat than ribeye, and it is a very good source of zinc.

- id: beef-tenderloin
  name: beef tenderloin
  pluralName: beef tenderloins
  aliases: [tenderloin, fillet steak, beef fillet, fillet of beef, filet mignon, eye fillet, tenderloin steak]
  parentId: steak
  ndbNumber: '23342'
  nutritionPer100g: { kcal: 147, proteinG: 21.72, fatG: 6.67, carbsG: 0, fiberG: 0, sodiumMg: 44 }
  gramsPerUnit: { whole: 170 }
  tips:
    - Well-trimmed beef tenderloin is lean, with about 7 g of fat per 100 g. The sauce often adds more than the meat does.

- id: beef-chuck
  name: beef chuck
  pluralName: beef chuck
  aliases:
    [chuck, chuck roast, chuck steak, braising steak, stewing beef, stewing steak, stew meat, stew beef, diced beef]
  parentId: beef
  ndbNumber: '23102'
  nutritionPer100g: { kcal: 196, proteinG: 19.17, fatG: 13.26, carbsG: 0, fiberG: 0, sodiumMg: 76 }
  tips:
    - Beef chuck releases fat as it simmers. Chill a stew overnight and the fat lifts off the top in one layer.

- id: beef-brisket
  name: beef brisket
  pluralName: beef briskets
  aliases: [brisket]
  parentId: beef
  ndbNumber: '13803'
  nutritionPer100g: { kcal: 251, proteinG: 18.42, fatG: 19.06, carbsG: 0, fiberG: 0, sodiumMg: 69 }
  tips:
    - Whole beef brisket carries about 19 g of fat per 100 g. Trim the fat cap from your slices for a lighter plate.

- id: beef-shank
  name: beef shank
  pluralName: beef shanks
  aliases: [shank, beef shin, shin, shin of beef, gravy beef]
  parentId: beef
  ndbNumber: '13227'
  nutritionPer100g: { kcal: 128, proteinG: 21.75, fatG: 3.85, carbsG: 0, fiberG: 0, sodiumMg: 63 }
  tips:
    - Beef shank tastes rich because of its collagen. The meat itself has only about 4 g of fat per 100 g.

- id: beef-short-ribs
  name: beef short rib
  pluralName: beef short ribs
  isPluralByMeasure: true
  aliases: [short rib, beef ribs, Jacob's ladder, flanken]
  parentId: beef
  ndbNumber: '23128'
  nutritionPer100g: { kcal: 235, proteinG: 17.48, fatG: 18.33, carbsG: 0, fiberG: 0, sodiumMg: 78 }
  tips:
    - Trimmed beef short ribs have about 18 g of fat per 100 g, and untrimmed ones up to twice that. Skim the braising liquid well.

- id: top-round
  name: top round
  pluralName: top round
  aliases: [topside, top round roast, round roast, round steak, beef roasting joint]
  parentId: beef
  ndbNumber: '13891'
  nutritionPer100g: { kcal: 166, proteinG: 22.06, fatG: 7.93, carbsG: 0, fiberG: 0, sodiumMg: 60 }
  tips:
    - Top round is a lean roasting cut, with about 22 g of protein per 100 g. Cold slices are far less salty than deli meat.

- id: rib-roast
  name: rib roast
  pluralName: rib roasts
  aliases: [prime rib, standing rib roast, rib of beef, fore rib]
  parentId: beef
  ndbNumber: '13824'
  nutritionPer100g: { kcal: 306, proteinG: 16.53, fatG: 26.1, carbsG: 0, fiberG: 0, sodiumMg: 55 }
  tips:
    - About a quarter of a rib roast's edible weight is fat. Carve it thinly and fill the plate with vegetables.

- id: oxtail
  name: oxtail
  pluralName: oxtails
  aliases: [ox tail]
  parentId: beef
  ndbNumber: '13147'
  isApproximate: true
  nutritionPer100g: { kcal: 388, proteinG: 14.4, fatG: 36.23, carbsG: 0, fiberG: 0, sodiumMg: 49 }
  tips:
    - Oxtail gives off a lot of fat in the pot. Cook it a day ahead so that you can remove the fat once it sets.

- id: beef-bones
  name: beef bone
  pluralName: beef bones
  isPluralByMeasure: true
  aliases: [marrow bones, soup bones, bone marrow, beef marrow bones]
  componentIds: [beef]
  ndbNumber: '35021'
  isApproximate: true
  nutritionPer100g: { kcal: 786, proteinG: 6.7, fatG: 84.4, carbsG: 0, fiberG: 0, sodiumMg: 0 }
  tips:
    - The marrow in beef bones is mostly fat. Skim the broth as it simmers, and refrigerate it within 2 hours of cooking.

- id: corned-beef
  name: corned beef
  pluralName: corned beef
  aliases: [salt beef, bully beef]
  parentId: beef
  ndbNumber: '13347'
  nutritionPer100g: { kcal: 251, proteinG: 18.17, fatG: 18.98, carbsG: 0.47, fiberG: 0, sodiumMg: 973 }
  tips:
    - Corned beef is cured, with about 970 mg of sodium per 100 g. Enjoy it occasionally, and taste before adding salt.

- id: beef-fat
  name: beef fat
  pluralName: beef fat
  aliases: [beef dripping, dripping, beef tallow, tallow]
  componentIds: [beef]
  ndbNumber: '04001'
  nutritionPer100g: { kcal: 902, proteinG: 0, fatG: 100, carbsG: 0, fiberG: 0, sodiumMg: 0 }
  gramsPerUnit: { tbsp: 12.8, cup: 205 }
  tips:
    - About half of beef fat is saturated. Save it for dishes where its flavor counts, and use plant oils day to day.

- id: beef-suet
  name: beef suet
  pluralName: beef suet
  aliases: [suet, shredded suet]
  componentIds: [beef]
  allergens: [gluten]
  ndbNumber: '13335'
  nutritionPer100g: { kcal: 854, proteinG: 1.5, fatG: 94, carbsG: 0, fiberG: 0, sodiumMg: 7 }
  tips:
    - Beef suet is almost pure fat, much of it saturated. Boxed shredded suet is usually dusted with wheat flour.

- id: pork
  name: pork
  pluralName: pork
  aliases: [pork shoulder, pork loin, pork chop, pork steak]
  isMeatOrFish: true
  ndbNumber: '10187'
  nutritionPer100g: { kcal: 216, proteinG: 18.95, fatG: 14.95, carbsG: 0, fiberG: 0, sodiumMg: 55 }
  tips:
    - Pork is one of the best sources of thiamin (vitamin B1). Loin and tenderloin are its leanest cuts.

- id: ground-pork
  name: ground pork
  pluralName: ground pork
  aliases: [pork mince, minced pork]
  parentId: pork
  ndbNumber: '10219'
  nutritionPer100g: { kcal: 263, proteinG: 16.88, fatG: 21.19, carbsG: 0, fiberG: 0, sodiumMg: 56 }
  tips:
    - Ground pork is about one-fifth fat, so it browns without added oil. Cook it to 71 °C (160 °F).

- id: bacon
  name: bacon
  pluralName: bacon
  aliases: [streaky bacon, lardons, bacon lardons, smoked bacon, rashers, pancetta]
  componentIds: [pork]
  ndbNumber: '10123'
  nutritionPer100g: { kcal: 417, proteinG: 12.62, fatG: 39.69, carbsG: 1.28, fiberG: 0, sodiumMg: 662 }
  gramsPerUnit: { slice: 28 }
  tips:
    - Bacon is a processed meat that is high in salt and saturated fat. A little, used as a seasoning, flavors a whole pot.

- id: ham
  name: ham
  pluralName: ham
  aliases: [gammon, prosciutto, Parma ham, gammon steak]
  componentIds: [pork]
  ndbNumber: '07029'
  nutritionPer100g: { kcal: 163, proteinG: 16.6, fatG: 8.6, carbsG: 3.83, fiberG: 1.3, sodiumMg: 1143 }
  gramsPerUnit: { slice: 28 }
  tips:
    - Ham has over 1,000 mg of sodium per 100 g. Like other processed meats, it is best eaten in small amounts.

- id: chorizo
  name: chorizo
  pluralName: chorizo
  aliases: []
  componentIds: [pork, chili, garlic, paprika]
  ndbNumber: '07019'
  nutritionPer100g: { kcal: 455, proteinG: 24.1, fatG: 38.27, carbsG: 1.86, fiberG: 0, sodiumMg: 1235 }
  gramsPerUnit: { whole: 60 }
  tips:
    - Chorizo releases plenty of salty fat as it fries. Start it in a dry pan and spoon off what you do not need.

- id: sausage
  name: sausage
  pluralName: sausages
  aliases: [pork sausage, sausage meat, bangers]
  componentIds: [pork]
  allergens: [gluten]
  ndbNumber: '07063'
  nutritionPer100g: { kcal: 288, proteinG: 15.39, fatG: 24.8, carbsG: 0.93, fiberG: 0, sodiumMg: 739 }
  gramsPerUnit: { whole: 25 }
  tips:
    - Sausages are high in salt and saturated fat, and many are bound with wheat. Compare labels, since brands vary widely.

- id: lard
  name: lard
  pluralName: lard
  aliases: [pork fat, manteca]
  componentIds: [pork]
  ndbNumber: '04002'
  nutritionPer100g: { kcal: 902, proteinG: 0, fatG: 100, carbsG: 0, fiberG: 0, sodiumMg: 0 }
  gramsPerUnit: { tbsp: 12.8, cup: 205 }
  tips:
    - Lard is pure fat, at about 115 kcal a tablespoon. It has less saturated fat than butter but much more than olive oil.

- id: lamb
  name: lamb
  pluralName: lamb
  aliases: [mutton, ground lamb, lamb mince, minced lamb, lamb shoulder, leg of lamb, lamb shank, lamb steak]
  isMeatOrFish: true
  ndbNumber: '17226'
  nutritionPer100g: { kcal: 243, proteinG: 17.54, fatG: 18.66, carbsG: 0, fiberG: 0, sodiumMg: 59 }
  tips:
    - Lamb provides vitamin B12, zinc and iron. Count it together with beef and pork when you think about red meat for the week.

- id: lamb-chop
  name: lamb chop
  pluralName: lamb chops
  isPluralByMeasure: true
  aliases: [lamb cutlet, lamb rib chop, rack of lamb]
  parentId: lamb
  ndbNumber: '17314'
  nutritionPer100g: { kcal: 237, proteinG: 21.26, fatG: 16.89, carbsG: 0, fiberG: 0, sodiumMg: 69 }
  gramsPerUnit: { whole: 63 }
  tips:
    - Most of the fat on a lamb chop runs along its edge. Render it well in the pan, or trim it at the table.

- id: chicken
  name: chicken
  pluralName: chicken
  aliases: [chicken thigh, chicken leg, chicken wing, ground chicken, chicken mince, free-range chicken]
  isMeatOrFish: true
  ndbNumber: '05006'
  nutritionPer100g: { kcal: 215, proteinG: 18.6, fatG: 15.06, carbsG: 0, fiberG: 0, sodiumMg: 70 }
  tips:
    - 'Cook chicken to 74 °C (165 °F), and do not rinse it first: splashes spread bacteria around the sink.'

- id: chicken-breast
  name: chicken breast
  pluralName: chicken breasts
  aliases: [chicken fillet]
  parentId: chicken
  ndbNumber: '05062'
  nutritionPer100g: { kcal: 120, proteinG: 22.5, fatG: 2.62, carbsG: 0, fiberG: 0, sodiumMg: 45 }
  gramsPerUnit: { whole: 272 }
  tips:
    - Skinless chicken breast has over 20 g of protein and under 3 g of fat per 100 g.

- id: turkey
  name: turkey
  pluralName: turkey
  aliases: [ground turkey, turkey mince, minced turkey]
  isMeatOrFish: true
  ndbNumber: '05305'
  nutritionPer100g: { kcal: 148, proteinG: 19.66, fatG: 7.66, carbsG: 0, fiberG: 0, sodiumMg: 58 }
  tips:
    - Ground turkey must reach 74 °C (165 °F), which is higher than the target for ground beef.

- id: fish
  name: fish
  pluralName: fish
  aliases: [white fish, fish fillet, cod, haddock]
  allergens: [fish]
  isMeatOrFish: true
  ndbNumber: '15015'
  isApproximate: true
  nutritionPer100g: { kcal: 82, proteinG: 17.81, fatG: 0.67, carbsG: 0, fiberG: 0, sodiumMg: 54 }
  gramsPerUnit: { whole: 231 }
  tips:
    - Most dietary guidelines suggest fish about twice a week. White fish such as cod is high in protein and very low in fat.

- id: salmon
  name: salmon
  pluralName: salmon
  aliases: [salmon fillet, salmon steak]
  parentId: fish
  ndbNumber: '15236'
  nutritionPer100g: { kcal: 208, proteinG: 20.42, fatG: 13.42, carbsG: 0, fiberG: 0, sodiumMg: 59 }
  tips:
    - Salmon is rich in omega-3 fats and is one of the few foods that naturally supply vitamin D.

- id: tuna-steak
  name: tuna steak
  pluralName: tuna steaks
  aliases: [fresh tuna, ahi tuna]
  parentId: tuna
  ndbNumber: '15127'
  nutritionPer100g: { kcal: 109, proteinG: 24.4, fatG: 0.49, carbsG: 0, fiberG: 0, sodiumMg: 45 }
  tips:
    - Fresh tuna is very lean, with about 24 g of protein per 100 g. It dries out quickly when overcooked.

- id: shrimp
  name: shrimp
  pluralName: shrimp
  aliases: [prawn, king prawns]
  allergens: [shellfish]
  isMeatOrFish: true
  ndbNumber: '15149'
  nutritionPer100g: { kcal: 71, proteinG: 13.61, fatG: 1.01, carbsG: 0.91, fiberG: 0, sodiumMg: 566 }
  gramsPerUnit: { whole: 7 }
  tips:
    - Shrimp is low in fat, but it is often treated with salt before freezing, so season it lightly.

- id: crab
  name: crab
  pluralName: crab
  aliases: [crabmeat, crab meat]
  allergens: [shellfish]
  isMeatOrFish: true
  ndbNumber: '15139'
  nutritionPer100g: { kcal: 87, proteinG: 18.06, fatG: 1.08, carbsG: 0.04, fiberG: 0, sodiumMg: 293 }
  tips:
    - Crab is a lean source of protein, zinc and vitamin B12. People who react to shrimp often react to crab too.

- id: lobster
  name: lobster
  pluralName: lobsters
  aliases: [lobster tail, langoustine, crayfish]
  allergens: [shellfish]
  isMeatOrFish: true
  ndbNumber: '15147'
  nutritionPer100g: { kcal: 77, proteinG: 16.52, fatG: 0.75, carbsG: 0, fiberG: 0, sodiumMg: 423 }
  tips:
    - Lobster has under 1 g of fat per 100 g. Most of its richness comes from the butter served with it.

- id: mussel
  name: mussel
  pluralName: mussels
  isPluralByMeasure: true
  aliases: []
  allergens: [shellfish]
  isMeatOrFish: true
  ndbNumber: '15164'
  nutritionPer100g: { kcal: 86, proteinG: 11.9, fatG: 2.24, carbsG: 3.69, fiberG: 0, sodiumMg: 286 }
  gramsPerUnit: { whole: 16 }
  tips:
    - Mussels are rich in iron and vitamin B12. Discard any that are cracked, or that stay shut after cooking.

- id: clam
  name: clam
  pluralName: clams
  isPluralByMeasure: true
  aliases: [cockles]
  allergens: [shellfish]
  isMeatOrFish: true
  ndbNumber: '15157'
  nutritionPer100g: { kcal: 86, proteinG: 14.67, fatG: 0.96, carbsG: 3.57, fiberG: 0, sodiumMg: 601 }
  gramsPerUnit: { whole: 14.5 }
  tips:
    - Clams are very high in vitamin B12. Their juices are naturally salty, so taste before seasoning.

- id: oyster
  name: oyster
  pluralName: oysters
  isPluralByMeasure: true
  aliases: []
  allergens: [shellfish]
  isMeatOrFish: true
  ndbNumber: '15171'
  nutritionPer100g: { kcal: 81, proteinG: 9.45, fatG: 2.3, carbsG: 4.95, fiberG: 0, sodiumMg: 106 }
  gramsPerUnit: { whole: 50 }
  tips:
    - Oysters are the richest food source of zinc. Raw ones can carry harmful bacteria, so cooked is the safer choice.
