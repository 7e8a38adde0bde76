import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { EmptyState } from '../components/core/EmptyState'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { TextButton } from '../components/core/TextButton'
import { MatchList } from '../components/pantry/MatchList'
import { PantryField, PantrySuggestions } from '../components/pantry/PantryField'
import { QuickSuggestions } from '../components/pantry/QuickSuggestions'
import { usePantry } from '../hooks/pantry/usePantry'
import { usePantryInput } from '../hooks/pantry/usePantryInput'
import * as artwork from '../style/artwork'

function EmptyPantry({ pantry }) {
  return (
    <ScrollContent>
      <EmptyState
        photos={[artwork.empanadas, artwork.stuffedPeppers, artwork.curry]}
        title='What’s in your kitchen?'
        message='Add what you have to see matching recipes.'
      >
        <QuickSuggestions pantry={pantry} style={styles.quickSuggestions} />
      </EmptyState>
    </ScrollContent>
  )
}

export function CookWithScreen() {
  const pantry = usePantry()
  const input = usePantryInput(pantry.addIngredients)
  const hasItems = pantry.items.length > 0
  const PantryContent = hasItems ? MatchList : EmptyPantry

  return (
    <Screen>
      <Header
        title='Cook With'
        actions={hasItems && <TextButton label='Clear pantry' onPress={pantry.clearPantry} />}
      />
      <PantryField input={input} />
      <KeyboardAvoidingView automaticOffset behavior='padding' style={styles.body}>
        {input.isBlank ? (
          <PantryContent pantry={pantry} />
        ) : (
          <PantrySuggestions input={input} pantryItems={pantry.items} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  quickSuggestions: { justifyContent: 'center' },
})
