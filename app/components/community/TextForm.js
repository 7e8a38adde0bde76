import { useController, useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { getErrorMessage } from '../../domain/community/errorMessages'
import * as spacing from '../../style/spacing'
import { Button } from '../core/Button'
import { ChipGroup, ToggleChip } from '../core/Chip'
import { LabeledSection } from '../core/Section'
import { TextField } from '../core/TextField'

/**
 * A form of one text field and its button. Also takes the props of TextField.
 *
 * @param {object} props
 * @param {string[]} [props.presets] Common values, offered as chips until the user types another.
 * @param {(text: string) => string | undefined} props.validateText
 * @param {(text: string) => Promise<unknown>} props.onSubmit Receives trimmed text; a rejection shows under the field.
 */
export function TextForm({ label, initialText = '', presets, submitLabel, validateText, onSubmit, ...fieldProps }) {
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { text: initialText } })
  const rules = { validate: text => validateText(text.trim()) }
  const { field, fieldState } = useController({ control, name: 'text', rules })
  const hasCustomText = field.value !== '' && !presets?.includes(field.value)

  const submitForm = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text.trim())
    } catch (error) {
      setError('text', { message: getErrorMessage(error) })
    }
  })

  return (
    <View style={styles.form}>
      <LabeledSection label={label}>
        <TextField
          label={label}
          value={field.value}
          error={fieldState.error?.message}
          returnKeyType='done'
          submitBehavior='blurAndSubmit'
          onChangeText={field.onChange}
          onSubmitEditing={fieldProps.multiline || formState.isSubmitting ? undefined : submitForm}
          {...fieldProps}
        />
        {presets && (
          <ChipGroup>
            {presets.map(preset => (
              <ToggleChip
                key={preset}
                role='radio'
                label={preset}
                isSelected={preset === field.value}
                disabled={hasCustomText}
                onPress={() => field.onChange(preset)}
              />
            ))}
          </ChipGroup>
        )}
      </LabeledSection>
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
})
