import { bookmarksCollection } from './bookmarks'
import { cookingProgressCollection } from './cookingProgress'
import { exclusionsCollection } from './exclusions'
import { menuPlanCollection } from './menuPlan'
import { pantryCollection } from './pantry'
import { recentSearchesCollection } from './recentSearches'
import { recipeCopiesCollection } from './recipeCopies'
import { settingsCollection } from './settings'
import { shoppingListCollection } from './shoppingList'
import { timersCollection } from './timers'

export const ALL_COLLECTIONS = [
  bookmarksCollection,
  cookingProgressCollection,
  exclusionsCollection,
  menuPlanCollection,
  pantryCollection,
  recentSearchesCollection,
  recipeCopiesCollection,
  settingsCollection,
  shoppingListCollection,
  timersCollection,
]
