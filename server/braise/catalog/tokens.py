"""Splits an ingredient name into tokens that ignore case, accents and plurals."""

import re
import unicodedata
from functools import lru_cache
from itertools import pairwise

Tokens = tuple[str, ...]

# Punctuation other than dashes is a token, so that "coconut, milk" does not match "coconut milk".
TOKEN_PATTERN = re.compile(r"[^\W\d_]+|\d+|[^\s\-\u2010-\u2015]")
APOSTROPHE_PATTERN = re.compile(r"['\u2018\u2019]")
COMBINING_AND_INVISIBLE_CATEGORIES = {"Mn", "Cf"}
# Applied in order, these give a singular and its plural one stem: berry and berries, leaf and leaves.
SUFFIX_REPLACEMENTS = [(r"(?<=\w[^s])s$", ""), (r"(?<=\w\w)e$", ""), (r"y$", "i"), (r"f$", "v")]


def tokenize_name(name: str) -> Tokens:
    return tuple(_stem_word(word) for word in split_words(name))


def split_words(name: str) -> Tokens:
    """Return the tokens of `name` before stemming."""
    decomposed_name = unicodedata.normalize("NFKD", APOSTROPHE_PATTERN.sub("", name)).casefold()
    folded_name = "".join(
        character
        for character in decomposed_name
        if unicodedata.category(character) not in COMBINING_AND_INVISIBLE_CATEGORIES
    )
    word_pairs = pairwise(["", *TOKEN_PATTERN.findall(folded_name)])
    # "of" matters only after "cream": cream of celery is a soup with flour, not cream and celery.
    return tuple(word for previous_word, word in word_pairs if word != "of" or previous_word == "cream")


@lru_cache(maxsize=4096)
def _stem_word(word: str) -> str:
    # A general stemmer also strips "-ed", which makes "minced garlic" match "mince".
    for suffix_pattern, replacement in SUFFIX_REPLACEMENTS:
        word = re.sub(suffix_pattern, replacement, word)
    return word
