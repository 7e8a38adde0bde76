import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useIsModerator, useSession } from '../../hooks/account/useSession'
import { useSignOut } from '../../hooks/account/useSignOut'
import * as spacing from '../../style/spacing'
import { Byline } from '../community/Byline'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'
import { Sheet } from '../core/Sheet'
import { Tag } from '../core/Tag'
import { DisplayNameForm } from './DisplayNameForm'

function DisplayNameRow({ displayName }) {
  const [isEditing, setIsEditing] = useState(false)
  const handleClose = () => setIsEditing(false)

  return (
    <>
      <Row icon='pencil-outline' label='Change display name' onPress={() => setIsEditing(true)} />
      {isEditing && (
        <Sheet isTall title='Your name on recipes' onClose={handleClose}>
          <DisplayNameForm
            Input={BottomSheetTextInput}
            initialText={displayName}
            submitLabel='Save'
            onSaved={handleClose}
          />
        </Sheet>
      )}
    </>
  )
}

function SignedInRows({ profile }) {
  const isModerator = useIsModerator()
  const signOut = useSignOut()

  return (
    <RowGroup>
      <Byline
        name={profile.displayName ?? 'No display name yet'}
        detail={profile.email}
        tag={isModerator && <Tag label='Moderator' tone='accent' />}
        style={styles.profile}
      />
      <DisplayNameRow displayName={profile.displayName ?? ''} />
      <Row icon='logout' label='Sign out' hasChevron={false} onPress={signOut} />
    </RowGroup>
  )
}

function SignedOutRows() {
  const navigation = useNavigation()

  return (
    <RowGroup>
      <Row
        icon='account-circle-outline'
        label='Sign in'
        description='Only needed to contribute or report recipes'
        onPress={() => navigation.navigate('SignIn')}
      />
    </RowGroup>
  )
}

export function AccountSetting() {
  const { profile } = useSession()
  return (
    <LabeledSection label='Account'>{profile ? <SignedInRows profile={profile} /> : <SignedOutRows />}</LabeledSection>
  )
}

const styles = StyleSheet.create({
  profile: { paddingVertical: spacing.md },
})
