import { useNavigation } from '@react-navigation/native'
import { IconButton } from '../core/IconButton'

export function ContributeButton() {
  const navigation = useNavigation()

  return <IconButton icon='plus' label='Contribute' onPress={() => navigation.navigate('Contribute')} />
}
