import { findEntry, setEntryServings } from '../../domain/plan/entries'
import { menuPlanCollection } from '../../store/collections/menuPlan'
import { useCollection } from '../useCollection'
import { useOptimisticValue } from '../useOptimisticValue'

/** @returns {[number, (servings: number) => void]} */
export function useEntryServings(entry) {
  const [entries, updateEntries] = useCollection(menuPlanCollection)
  // Inside a Sheet, entry is one render behind the collection.
  const storedEntry = findEntry(entries, entry) ?? entry

  return useOptimisticValue(storedEntry.servings, servings =>
    updateEntries(stored => setEntryServings(stored, entry.id, servings)),
  )
}
