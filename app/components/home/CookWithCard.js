import { useNavigation } from '@react-navigation/native'
import * as artwork from '../../style/artwork'
import * as colors from '../../style/colors'
import { PhotoCard } from '../core/PhotoCard'
import { Text } from '../core/Text'

export function CookWithCard() {
  const navigation = useNavigation()

  return (
    <PhotoCard photo={artwork.stuffedPeppers} onPress={() => navigation.navigate('CookWith')}>
      <Text variant='label' color={colors.accentStrong}>
        Cook With
      </Text>
      <Text variant='heading'>What’s in your kitchen?</Text>
      <Text variant='caption' color={colors.textSecondary}>
        Find a meal from what you already have.
      </Text>
    </PhotoCard>
  )
}
