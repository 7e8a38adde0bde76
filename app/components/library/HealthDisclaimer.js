import { Notice } from '../core/Notice'

export function HealthDisclaimer() {
  return (
    <Notice icon='information-outline'>
      This is general guidance, not medical advice. Ask your doctor about your own needs.
    </Notice>
  )
}
