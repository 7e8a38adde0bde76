import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useUserId } from '../../hooks/account/useSession'
import { useBlockedAuthors } from '../../hooks/community/useBlockedAuthors'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { IconButton } from '../core/IconButton'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { useCloseAndRun } from '../core/useCloseAndRun'
import { Byline } from './Byline'

function ReportOrBlockSheet({ recipe, onClose }) {
  const navigation = useNavigation()
  const { isAuthorBlocked, blockAuthor, unblockAuthor } = useBlockedAuthors()
  const closeAndRun = useCloseAndRun(onClose)

  function handleBlock() {
    blockAuthor(recipe)
    navigation.goBack()
  }

  return (
    <Sheet title='Something wrong?' onClose={onClose}>
      <RowGroup>
        <Row
          icon='flag-outline'
          label='Report this recipe'
          description='A moderator will take a look'
          onPress={() => closeAndRun(() => navigation.navigate('Report', { recipe }))}
        />
        {isAuthorBlocked(recipe) ? (
          <Row
            icon='account-check-outline'
            label={`Unblock ${recipe.authorName}`}
            hasChevron={false}
            onPress={() => closeAndRun(() => unblockAuthor(recipe))}
          />
        ) : (
          <Row
            icon='account-cancel-outline'
            label={`Block ${recipe.authorName}`}
            description='Hides their recipes from Community. Recipes you saved won’t be removed.'
            isDestructive
            onPress={() => closeAndRun(handleBlock)}
          />
        )}
      </RowGroup>
    </Sheet>
  )
}

/** The author of a published recipe, with report and block for everyone but that author. */
export function RecipeAuthor({ recipe }) {
  const isOwnRecipe = useUserId() === recipe.authorId
  const { isAuthorBlocked } = useBlockedAuthors()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  if (isOwnRecipe) {
    return <Byline name={recipe.authorName} detail='You contributed this recipe' />
  }
  return (
    <Byline
      name={recipe.authorName}
      detail={isAuthorBlocked(recipe) ? 'You blocked this cook' : 'Contributed this recipe'}
    >
      <IconButton
        icon='flag-outline'
        label='Report or block'
        color={colors.textSecondary}
        style={styles.flagButton}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReportOrBlockSheet recipe={recipe} onClose={() => setIsSheetOpen(false)} />}
    </Byline>
  )
}

const styles = StyleSheet.create({
  flagButton: { marginRight: -spacing.gutter },
})
