import { getSearchIndex } from '../../domain/search/createSearchIndex'
import { useCatalog } from '../useCatalog'

/** The first component to call this builds the index. No screen shown at launch does. */
export function useSearchIndex() {
  return getSearchIndex(useCatalog())
}
