import { useMemo, useState } from 'react'
import { getRemainingText, listSuggestions, parseTypedNames } from '../../domain/pantry/typedNames'
import { useSearchIndex } from '../search/useSearchIndex'

/** The state of the pantry's text field. Submitting adds the best suggestion for each typed name. */
export function usePantryInput(addIngredients) {
  const searchIndex = useSearchIndex()
  const [text, setText] = useState('')
  const typedNames = useMemo(() => parseTypedNames(searchIndex, text), [searchIndex, text])

  async function acceptSuggestions(ingredients) {
    setText(getRemainingText(typedNames, ingredients))
    if (ingredients.length > 0 && !(await addIngredients(ingredients))) {
      setText(text)
    }
  }

  return {
    text,
    setText,
    isBlank: typedNames.length === 0,
    suggestions: listSuggestions(typedNames),
    unknownNames: typedNames.filter(name => name.suggestions.length === 0).map(name => name.text),
    selectSuggestion: ingredient => acceptSuggestions([ingredient]),
    submitText: () => acceptSuggestions(listSuggestions(typedNames, 1)),
  }
}
