import { isSameExclusion } from '../../domain/exclusions/applyExclusions'
import { getExclusionName } from '../../domain/exclusions/describeExclusions'
import { exclusionsCollection } from '../../store/collections/exclusions'
import { useCatalog } from '../useCatalog'
import { useCollection } from '../useCollection'
import { useUndoToast } from '../useUndoToast'

function removeExclusion(exclusions, omittedExclusion) {
  return exclusions.filter(exclusion => !isSameExclusion(exclusion, omittedExclusion))
}

/** The saved exclusions, newest first. */
export function useExclusions() {
  const [exclusions, updateExclusions] = useCollection(exclusionsCollection)
  const catalog = useCatalog()
  const showUndoToast = useUndoToast()

  function isExcluded(exclusion) {
    return exclusions.some(savedExclusion => isSameExclusion(savedExclusion, exclusion))
  }

  function addExclusion(exclusion) {
    return updateExclusions(stored => [exclusion, ...removeExclusion(stored, exclusion)])
  }

  async function removeExclusionWithUndo(exclusion) {
    if (await updateExclusions(stored => removeExclusion(stored, exclusion))) {
      showUndoToast(`No longer excluding ${getExclusionName(exclusion, catalog)}`, () => addExclusion(exclusion))
    }
  }

  return { exclusions, isExcluded, addExclusion, removeExclusionWithUndo }
}
