import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { EmptyState } from '../components/core/EmptyState'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { TextButton } from '../components/core/TextButton'
import { AddItemField } from '../components/shopping/AddItemField'
import { ShoppingProgress } from '../components/shopping/ShoppingProgress'
import { ShoppingRows } from '../components/shopping/ShoppingRows'
import { ShoppingToolbar } from '../components/shopping/ShoppingToolbar'
import { groupByAisle, groupByRecipe } from '../domain/shopping/sections'
import { useShareList } from '../hooks/shopping/useShareList'
import { useShoppingEdits } from '../hooks/shopping/useShoppingEdits'
import { useShoppingLines } from '../hooks/shopping/useShoppingLines'
import { useCatalog } from '../hooks/useCatalog'
import * as artwork from '../style/artwork'
import * as spacing from '../style/spacing'

function EmptyShoppingList({ onBrowse }) {
  return (
    <ScrollContent>
      <EmptyState
        photos={[artwork.tamales, artwork.curry, artwork.steak]}
        title='Nothing to buy yet'
        message='Your list is empty — add ingredients from any recipe.'
        action={{ label: 'Browse recipes', onPress: onBrowse }}
      />
    </ScrollContent>
  )
}

export function ShoppingListScreen({ navigation }) {
  const lines = useShoppingLines()
  const { aisles } = useCatalog()
  const { removeCheckedLines } = useShoppingEdits()
  const shareList = useShareList()
  const [grouping, setGrouping] = useState('aisle')
  const [addedLineId, setAddedLineId] = useState(null)

  const sections = useMemo(
    () => (grouping === 'aisle' ? groupByAisle(lines, aisles) : groupByRecipe(lines)),
    [aisles, grouping, lines],
  )
  const hasLines = lines.length > 0
  const checkedCount = lines.filter(line => line.checked).length
  const clearButton = <TextButton label='Clear checked' disabled={checkedCount === 0} onPress={removeCheckedLines} />

  return (
    <Screen>
      <Header title='Shopping List' exit='none' actions={hasLines && clearButton}>
        {hasLines && (
          <ShoppingToolbar grouping={grouping} onGroupingChange={setGrouping} onShare={() => shareList(sections)} />
        )}
      </Header>
      <View style={styles.controls}>
        <AddItemField onAdded={setAddedLineId} />
        {hasLines && <ShoppingProgress checkedCount={checkedCount} lineCount={lines.length} />}
      </View>
      <KeyboardAvoidingView automaticOffset behavior='padding' style={styles.body}>
        {hasLines ? (
          <ShoppingRows grouping={grouping} sections={sections} addedLineId={addedLineId} />
        ) : (
          <EmptyShoppingList onBrowse={() => navigation.navigate('RecipeList', {})} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.xs },
  body: { flex: 1 },
})
