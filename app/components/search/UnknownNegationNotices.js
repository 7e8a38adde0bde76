import { Notice } from '../core/Notice'

/** A warning for each negated term of a search that matched no ingredient or tag. */
export function UnknownNegationNotices({ unknownNegations, style }) {
  return unknownNegations.map(text => (
    <Notice key={text} tone='warning' icon='alert-outline' style={style}>
      We couldn’t filter out “{text}”. Try an ingredient, like tomatoes.
    </Notice>
  ))
}
