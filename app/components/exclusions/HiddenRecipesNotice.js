import { formatCount } from '../../domain/text'
import { ExclusionNotice } from './ExclusionNotice'

/** Shows nothing when hiddenCount is 0. Keep it mounted regardless, or its sheet closes in the middle of an edit. */
export function HiddenRecipesNotice({ hiddenCount, isBanner }) {
  const message = hiddenCount > 0 ? `${formatCount(hiddenCount, 'recipe')} hidden by your exclusions` : ''
  return <ExclusionNotice icon='eye-off-outline' message={message} isBanner={isBanner} />
}
