import { StyleSheet } from 'react-native'
import { formatList } from '../../domain/text'
import * as spacing from '../../style/spacing'
import { Notice } from '../core/Notice'
import { ScrollContent } from '../core/ScrollContent'
import { SearchField } from '../core/SearchField'
import { IngredientSuggestionList } from '../search/IngredientSuggestionList'

const MAX_TEXT_LENGTH = 200

/** @param {{ input: ReturnType<typeof import('../../hooks/pantry/usePantryInput').usePantryInput> }} props */
export function PantryField({ input }) {
  return (
    <SearchField
      label='Add what you have'
      placeholder='Add what you have'
      icon='plus'
      value={input.text}
      maxLength={MAX_TEXT_LENGTH}
      enterKeyHint='done'
      submitBehavior={input.isBlank ? 'blurAndSubmit' : 'submit'}
      style={styles.field}
      onChangeText={input.setText}
      onSubmitEditing={input.submitText}
    />
  )
}

export function PantrySuggestions({ input, pantryItems }) {
  const quotedNames = formatList(input.unknownNames.map(name => `“${name}”`))

  return (
    <ScrollContent contentStyle={styles.suggestions}>
      <IngredientSuggestionList
        suggestions={input.suggestions}
        addedIds={pantryItems.map(item => item.ingredientId)}
        onSelect={input.selectSuggestion}
      />
      {quotedNames !== '' && <Notice>Couldn’t find {quotedNames}. Check the spelling or try another name.</Notice>}
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  field: { padding: spacing.gutter, paddingBottom: spacing.sm },
  suggestions: { gap: spacing.md, paddingTop: spacing.xs },
})
