import * as artwork from '../../style/artwork'
import * as colors from '../../style/colors'
import { PhotoCard } from '../core/PhotoCard'
import { Text } from '../core/Text'

export function EmptyWeekCard() {
  return (
    <PhotoCard photo={artwork.pho}>
      <Text variant='heading' role='heading'>
        Nothing planned yet
      </Text>
      <Text variant='caption' color={colors.textSecondary}>
        Tap any meal below to choose a recipe for it.
      </Text>
    </PhotoCard>
  )
}
