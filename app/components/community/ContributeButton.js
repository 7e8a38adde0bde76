import { useNavigation } from '@react-navigation/native'
import * as colors from '../../style/colors'
import { IconButton } from '../core/IconButton'

export function ContributeButton() {
  const navigation = useNavigation()

  return (
    <IconButton
      icon='plus'
      label='New recipe'
      backgroundColor={colors.surfaceElevated}
      onPress={() => navigation.navigate('Contribute')}
    />
  )
}
