import { StyleSheet, View } from 'react-native'
import { usePantryMatches } from '../../hooks/pantry/usePantryMatches'
import * as spacing from '../../style/spacing'
import { Carousel } from '../core/Carousel'
import { EmptyState } from '../core/EmptyState'
import { List } from '../core/List'
import { Section } from '../core/Section'
import { HiddenRecipesNotice } from '../exclusions/HiddenRecipesNotice'
import { MatchRow } from './MatchRow'
import { PantryChips } from './PantryChips'
import { QuickSuggestions } from './QuickSuggestions'

function getMatchKey(match) {
  return match.recipe.id
}

function renderMatch({ item }) {
  return <MatchRow match={item} />
}

function NoMatches() {
  return (
    <EmptyState
      icon='fridge-outline'
      title='No matches yet'
      message='Add a few more things you have. Salt, pepper and water don’t count.'
    />
  )
}

export function MatchList({ pantry }) {
  const { matches, hiddenCount } = usePantryMatches(pantry.items)

  const header = (
    <View style={styles.header}>
      <View style={styles.chips}>
        <PantryChips pantry={pantry} />
        <Carousel>
          <QuickSuggestions pantry={pantry} style={styles.quickSuggestions} />
        </Carousel>
      </View>
      <HiddenRecipesNotice hiddenCount={hiddenCount} />
      {matches.length > 0 && <Section title='You could make' />}
    </View>
  )

  return (
    <List
      data={matches}
      keyExtractor={getMatchKey}
      renderItem={renderMatch}
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatches}
      keyboardDismissMode='on-drag'
      contentStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  header: { gap: spacing.gutter, paddingBottom: spacing.md },
  chips: { gap: spacing.sm },
  quickSuggestions: { flexWrap: 'nowrap' },
})
