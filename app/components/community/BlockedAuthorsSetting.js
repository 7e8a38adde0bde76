import { StyleSheet } from 'react-native'
import { useBlockedAuthors } from '../../hooks/community/useBlockedAuthors'
import * as spacing from '../../style/spacing'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'
import { TextButton } from '../core/TextButton'
import { Byline } from './Byline'

export function BlockedAuthorsSetting() {
  const { blockedAuthors, unblockAuthor } = useBlockedAuthors()

  if (blockedAuthors.length === 0) {
    return null
  }
  return (
    <LabeledSection label='Blocked cooks'>
      <RowGroup>
        {blockedAuthors.map(author => (
          <Byline key={author.authorId} name={author.authorName} detail='Hidden in Community' style={styles.row}>
            <TextButton
              label='Unblock'
              aria-label={`Unblock ${author.authorName}`}
              onPress={() => unblockAuthor(author)}
            />
          </Byline>
        ))}
      </RowGroup>
    </LabeledSection>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
})
