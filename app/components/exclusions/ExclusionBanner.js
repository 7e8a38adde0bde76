import { getExclusionWarning } from '../../domain/exclusions/describeExclusions'
import { useExclusions } from '../../hooks/exclusions/useExclusions'
import { useCatalog } from '../../hooks/useCatalog'
import { ExclusionNotice } from './ExclusionNotice'

/** Warns on a recipe that lists hide, which a bookmark or a plan entry can still open. */
export function ExclusionBanner({ recipe }) {
  const { exclusions } = useExclusions()
  const catalog = useCatalog()
  return (
    <ExclusionNotice tone='warning' icon='alert-outline' message={getExclusionWarning(recipe, exclusions, catalog)} />
  )
}
