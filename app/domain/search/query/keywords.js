import { listFilters } from '../filters'

const WORDS_BY_ROLE = {
  negation: `no, not, non, nothing, never, without, except, excluding, exclude, minus, avoid, sans, dont, doesnt, cant,
    cannot, isnt, wont, neither, zero, skip, omit, hate, dislike, allergic, allergy to, intolerant to, with out,
    low, less, hold the, leave out, free of, free from, anything but`,
  negationSuffix: 'free, allergy, intolerant, intolerance',
  conjunction: 'and, n',
  disjunction: 'or, nor',
  // A preposition ends a negated list: "no onion, with rice".
  preposition:
    'with, w, but, plus, using, contain, containing, include, including, for, in, on, from, have, has, extra',
  stopWord: `a, an, the, of, to, i, im, me, my, we, it, is, that, do, can, what, whats, how, some, any, too, very, please,
    something, anything, recipe, dish, meal, food, cuisine, idea, style, make, made, cook, cooked, eat, want, like, need,
    use, got, show, find, take, ready, tonight, today, easy, simple, best, good, tasty, classic, authentic, traditional,
    homemade, leftover, added, chopped, sliced, diced, under, less than, up to, within, serves, people, two, four, six,
    g, kg, lb, oz`,
}

const FILTERS_BY_WORDS = {
  'quick, fast': { maxTime: [30] },
  weeknight: { maxTime: [45] },
  'light, low calorie': { maxKcal: [400] },
  'low fat, less fat': { maxFat: [20] },
  mild: { without: ['spicy'] },
  eggless: { without: ['egg'] },
  vegan: { diet: ['vegetarian', 'dairy-free'], without: ['egg', 'honey'] },
  'instant pot': { appliance: ['pressure-cooker'] },
}

function createKeywords(commaSeparatedWords, referent) {
  return commaSeparatedWords.split(/,\s+/).map(text => ({ text, ...referent }))
}

/** The words that structure a query or stand for filters or an aisle. All other vocabulary comes from the catalog. */
export const KEYWORDS = [
  ...Object.entries(WORDS_BY_ROLE).flatMap(([role, words]) => createKeywords(words, { role })),
  ...Object.entries(FILTERS_BY_WORDS).flatMap(([words, filters]) =>
    listFilters(filters).flatMap(filter => createKeywords(words, { filter })),
  ),
  { text: 'meat', aisle: 'meat' },
]
