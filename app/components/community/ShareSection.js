import { useNavigation } from '@react-navigation/native'
import { useIsModerator } from '../../hooks/account/useSession'
import { useOutboxItems } from '../../hooks/contribute/useOutbox'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'

export function ShareSection() {
  const navigation = useNavigation()
  const isModerator = useIsModerator()
  const queuedCount = useOutboxItems().filter(item => item.status === 'queued').length

  return (
    <LabeledSection label='Share'>
      <RowGroup>
        <Row icon='camera-plus-outline' label='Contribute a recipe' onPress={() => navigation.navigate('Contribute')} />
        <Row
          icon='tray-full'
          label='My Submissions'
          value={queuedCount > 0 && `${queuedCount} queued`}
          onPress={() => navigation.navigate('MySubmissions')}
        />
        {isModerator && (
          <Row icon='shield-check-outline' label='Moderation' onPress={() => navigation.navigate('Moderation')} />
        )}
      </RowGroup>
    </LabeledSection>
  )
}
