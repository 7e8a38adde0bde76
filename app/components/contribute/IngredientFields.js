import { memo, useRef, useState } from 'react'
import { useController, useFormContext, useFormState } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { getIngredientTitle } from '../../domain/ingredientNames'
import { useValuesChange } from '../../hooks/contribute/useValuesChange'
import { useIngredientSuggestions } from '../../hooks/search/useIngredientSuggestions'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { FieldError } from '../core/FieldError'
import { IconButton } from '../core/IconButton'
import { TextField } from '../core/TextField'
import { IngredientSuggestionList } from '../search/IngredientSuggestionList'
import { UnitField } from './UnitField'

const MAX_SUGGESTION_COUNT = 3
// At the default text size. Where they do not fit side by side, the name takes a line of its own.
const MIN_WIDTHS = { name: 124, quantity: 62, unit: 84 }
const MIN_FIELDS_WIDTH = MIN_WIDTHS.name + MIN_WIDTHS.quantity + MIN_WIDTHS.unit
// The gutters, and the remove button with the gaps of its row.
const RESERVED_WIDTH = 2 * spacing.gutter + sizes.touchTarget

/** Stays open when the keyboard closes, so a screen reader can reach it, until another field is edited. */
function NameSuggestions({ field, onSelect, onDismiss }) {
  const suggestions = useIngredientSuggestions(field.value).slice(0, MAX_SUGGESTION_COUNT)
  const handleSelect = ingredient => onSelect(getIngredientTitle(ingredient))

  useValuesChange(useFormContext(), (_, fieldPath) => {
    if (fieldPath !== field.name) {
      onDismiss()
    }
  })

  return <IngredientSuggestionList suggestions={suggestions} onSelect={handleSelect} />
}

export const IngredientFields = memo(function IngredientFields({ index, onRemove }) {
  const path = `ingredients.${index}`
  const label = `Ingredient ${index + 1}`
  const { ref: nameRef, ...nameField } = useController({ name: `${path}.name` }).field
  const quantityField = useController({ name: `${path}.quantity` }).field
  const errors = useFormState({ name: path }).errors.ingredients?.[index] ?? {}
  const quantityRef = useRef(null)
  const [isSuggesting, setIsSuggesting] = useState(false)
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const isWrapped = windowWidth - RESERVED_WIDTH < MIN_FIELDS_WIDTH * fontScale
  const getWidthStyle = key => ({ flexGrow: 1, flexShrink: 1, width: MIN_WIDTHS[key] * fontScale })

  function handleNameChange(name) {
    nameField.onChange(name)
    setIsSuggesting(true)
  }

  function handleSuggestion(name) {
    nameField.onChange(name)
    setIsSuggesting(false)
    quantityRef.current.focus()
  }

  return (
    <View style={[styles.fields, isWrapped && index > 0 && styles.divided]}>
      <View style={styles.row}>
        <TextField
          ref={nameRef}
          label={`${label} name`}
          placeholder='Ingredient'
          returnKeyType='next'
          submitBehavior='submit'
          value={nameField.value}
          isInvalid={Boolean(errors.name)}
          style={[getWidthStyle('name'), styles.name]}
          onChangeText={handleNameChange}
          onSubmitEditing={() => quantityRef.current.focus()}
        />
        <View style={styles.amount}>
          <TextField
            ref={quantityRef}
            label={`${label} quantity`}
            placeholder='Qty'
            // The numeric keypads have no slash for fractions. Android shows its full keyboard for this type.
            keyboardType='numbers-and-punctuation'
            returnKeyType='done'
            autoCorrect={false}
            value={quantityField.value}
            isInvalid={Boolean(errors.quantity)}
            style={getWidthStyle('quantity')}
            onChangeText={quantityField.onChange}
            onFocus={() => setIsSuggesting(false)}
          />
          <UnitField name={`${path}.unit`} label={`${label} unit`} style={getWidthStyle('unit')} />
          <IconButton
            icon='close'
            label={`Remove ingredient ${index + 1}`}
            color={colors.textSecondary}
            style={styles.removeButton}
            onPress={() => onRemove(index)}
          />
        </View>
      </View>
      {Object.entries(errors).map(([key, error]) => (
        <FieldError key={key} message={error?.message} />
      ))}
      {isSuggesting && (
        <NameSuggestions field={nameField} onSelect={handleSuggestion} onDismiss={() => setIsSuggesting(false)} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  divided: { marginTop: spacing.xs, paddingTop: spacing.gutter, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // Takes nearly all of the spare width while it shares a line with the amount.
  name: { flexGrow: 100 },
  amount: { flexGrow: 1, flexDirection: 'row', gap: 6, maxWidth: '100%' },
  removeButton: { marginLeft: -6, marginRight: -spacing.md },
})
