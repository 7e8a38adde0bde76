import { blockedAuthorsCollection } from './blockedAuthors'
import { bookmarksCollection } from './bookmarks'
import { cookingProgressCollection } from './cookingProgress'
import { exclusionsCollection } from './exclusions'
import { menuPlanCollection } from './menuPlan'
import { outboxCollection } from './outbox'
import { pantryCollection } from './pantry'
import { profileCollection } from './profile'
import { recentSearchesCollection } from './recentSearches'
import { recipeCopiesCollection } from './recipeCopies'
import { settingsCollection } from './settings'
import { shoppingListCollection } from './shoppingList'
import { timersCollection } from './timers'

export const ALL_COLLECTIONS = [
  blockedAuthorsCollection,
  bookmarksCollection,
  cookingProgressCollection,
  exclusionsCollection,
  menuPlanCollection,
  outboxCollection,
  pantryCollection,
  profileCollection,
  recentSearchesCollection,
  recipeCopiesCollection,
  settingsCollection,
  shoppingListCollection,
  timersCollection,
]
