"""Words that cooks type around an ingredient name and that imply no further ingredient."""

import string

from braise.catalog.tokens import tokenize_name

# "cube" and "ring" are omitted: beef cubes can be bouillon, and onion rings can be battered.
_PIECE_WORDS = """
    bunch chunk clove dash drizzle floret handful head knob leaf piece pinch slice splash sprig stalk strip thumb wedge
"""

# "free" is omitted: beef-free mince is made of something that its name does not state.
_NEUTRAL_WORDS = """
    a about an and as at extra for in into more needed optional or plus taste the to with
    brushing dusting frying garnish greasing season serve serving topping
    baby big large little medium small thick thin whole
    boiling chilled cold fresh frozen good lukewarm organic quality raw ripe room temperature thawed warm
    beaten boneless chopped cracked crumbled crushed cubed cut deseeded diced drained grated halved julienned melted
    minced peeled pitted quartered rinsed shaved shredded sifted sliced softened squeezed toasted torn trimmed washed
    coarse coarsely fine finely freshly lightly roughly thickly thinly
    bought divided fed grass homemade lengthwise packed smashed store
    cm cup g gram inch kg l lb ml ounce oz pound tablespoon tbsp teaspoon tsp
"""

_VARIANT_WORDS = """
    baked boiled canned cooked dried dry grilled ground leftover roast roasted smoked steamed tinned
    bone can juice juiced lean peel salted skinless tin unsalted unsweetened zest zested
    fat full low nonfat reduced skim skimmed sodium
    black brown dark green hot light mild plain purple red sweet white yellow
"""

# Name what a count refers to: 3 "garlic cloves" are not 3 whole bulbs.
PIECE_UNITS_BY_TOKEN = dict(zip(tokenize_name(_PIECE_WORDS), _PIECE_WORDS.split(), strict=True))

# Leave the nutrition per 100 g unchanged: "finely chopped onion".
NEUTRAL_TOKENS = {*tokenize_name(_NEUTRAL_WORDS), *PIECE_UNITS_BY_TOKEN, *string.punctuation, "\N{FRACTION SLASH}"}

# Change the nutrition per 100 g but not the allergens: "cooked rice".
VARIANT_TOKENS = set(tokenize_name(_VARIANT_WORDS))
