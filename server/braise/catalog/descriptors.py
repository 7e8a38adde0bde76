"""Words that cooks type around an ingredient name and that imply no further ingredient."""

import string

from braise.catalog.tokens import tokenize_name

# "cube" is omitted: a stock cube has other allergens than stock.
_PIECE_WORDS = "bunch chunk clove floret handful head leaf piece pinch ring slice sprig stalk strip wedge"

_NEUTRAL_WORDS = """
    a about an and as at extra for in into more needed optional or plus taste the to with
    brushing dusting frying garnish greasing serve serving topping
    baby big large little medium small thick thin whole
    boiling chilled cold fresh frozen good lukewarm organic quality raw ripe room temperature thawed warm
    beaten boneless chopped cracked crumbled crushed cubed cut deseeded diced drained grated halved julienned melted
    minced peeled pitted quartered rinsed shaved shredded sifted sliced softened squeezed toasted torn trimmed washed
    coarse coarsely fine finely freshly lightly roughly thickly thinly
    bought divided fed free grass homemade lengthwise packed range store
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
