import {
  getDefaultSlot,
  getEntriesOnDates,
  upsertEntry,
  removeEntry,
  restoreEntry,
  setEntryServings,
} from '../../../app/domain/plan/entries'
import { buildPlanEntry } from '../../support/planning'

const MONDAY_DINNER = buildPlanEntry({ id: 'monday-dinner', date: '2027-01-11', slot: 'dinner' })
const MONDAY_LUNCH = buildPlanEntry({ id: 'monday-lunch', date: '2027-01-11', slot: 'lunch' })
const TUESDAY_LUNCH = buildPlanEntry({ id: 'tuesday-lunch', date: '2027-01-12', slot: 'lunch' })
const NEW_MONDAY_DINNER = { ...MONDAY_DINNER, id: 'new-monday-dinner', recipeId: 'beef-satay' }

test('getEntriesOnDates sorts by date, then by slot', () => {
  const entries = getEntriesOnDates([TUESDAY_LUNCH, MONDAY_DINNER, MONDAY_LUNCH], ['2027-01-11', '2027-01-12'])

  expect(entries).toEqual([MONDAY_LUNCH, MONDAY_DINNER, TUESDAY_LUNCH])
})

test('getEntriesOnDates omits other dates', () => {
  expect(getEntriesOnDates([TUESDAY_LUNCH, MONDAY_DINNER], ['2027-01-12'])).toEqual([TUESDAY_LUNCH])
})

test('upsertEntry fills an empty slot', () => {
  expect(upsertEntry([MONDAY_LUNCH], MONDAY_DINNER)).toEqual([MONDAY_LUNCH, MONDAY_DINNER])
})

test('upsertEntry replaces the entry of an occupied slot', () => {
  expect(upsertEntry([MONDAY_DINNER, MONDAY_LUNCH], NEW_MONDAY_DINNER)).toEqual([MONDAY_LUNCH, NEW_MONDAY_DINNER])
})

test('removeEntry keeps the other entries', () => {
  expect(removeEntry([MONDAY_DINNER, MONDAY_LUNCH], 'monday-dinner')).toEqual([MONDAY_LUNCH])
})

test('setEntryServings changes only the given entry', () => {
  const entries = setEntryServings([MONDAY_DINNER, MONDAY_LUNCH], 'monday-lunch', 2)

  expect(entries.map(entry => entry.servings)).toEqual([4, 2])
})

test('restoreEntry keeps an entry that was added to another slot since', () => {
  expect(restoreEntry([TUESDAY_LUNCH], MONDAY_DINNER)).toEqual([TUESDAY_LUNCH, MONDAY_DINNER])
})

test('restoreEntry does not overwrite a slot that was filled since', () => {
  expect(restoreEntry([NEW_MONDAY_DINNER], MONDAY_DINNER)).toEqual([NEW_MONDAY_DINNER])
})

test.each([
  [['lunch', 'dinner'], 'dinner'],
  [['breakfast', 'lunch'], 'breakfast'],
  [[], 'dinner'],
])('the default slot for mealTimes %j is %s', (mealTimes, expectedSlot) => {
  expect(getDefaultSlot({ mealTimes })).toBe(expectedSlot)
})
