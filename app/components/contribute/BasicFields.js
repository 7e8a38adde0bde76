import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { LabeledSection } from '../core/Section'
import { Text } from '../core/Text'
import { TextField } from '../core/TextField'
import { ServingsStepper } from '../recipe/ServingsStepper'
import { FieldAnchor } from './FieldAnchor'

function LabeledField({ name, label, style, ...fieldProps }) {
  const { field, fieldState } = useController({ name })

  return (
    <FieldAnchor path={name} style={style}>
      <LabeledSection label={label}>
        <TextField
          label={label}
          value={field.value}
          error={fieldState.error?.message}
          returnKeyType='done'
          onChangeText={field.onChange}
          {...fieldProps}
        />
      </LabeledSection>
    </FieldAnchor>
  )
}

function ServingsField() {
  const { field } = useController({ name: 'servings' })

  return (
    <View style={styles.servings}>
      <LabeledSection label='Makes'>
        <ServingsStepper servings={field.value} onChange={field.onChange} />
      </LabeledSection>
    </View>
  )
}

function TimeField() {
  const isBareNumber = /^[\d\s]*$/.test(useWatch({ name: 'timeMin' }))
  const minutesSuffix = (
    <Text color={colors.textSecondary} style={styles.suffix}>
      min
    </Text>
  )

  return (
    <LabeledField
      name='timeMin'
      label='Total time'
      accessibilityHint='In minutes, or hours and minutes'
      // The numeric keypads have no letters for "1h30".
      keyboardType='numbers-and-punctuation'
      autoCapitalize='none'
      autoCorrect={false}
      accessory={isBareNumber && minutesSuffix}
      style={styles.time}
    />
  )
}

export function BasicFields() {
  return (
    <>
      <LabeledField name='name' label='Recipe name' placeholder='What do you call it?' autoCapitalize='words' />
      <View style={styles.row}>
        <ServingsField />
        <TimeField />
      </View>
      <LabeledField name='cookware' label='Cookware (optional)' placeholder='Such as wok, small saucepan' />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.gutter },
  servings: { flexGrow: 1, minWidth: 190 },
  time: { flexGrow: 1, flexBasis: 130 },
  suffix: { marginRight: spacing.md },
})
