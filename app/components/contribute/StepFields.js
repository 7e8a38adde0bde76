import { memo } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { TextField } from '../core/TextField'

export const StepFields = memo(function StepFields({ index, rowCount, onMove, onRemove }) {
  const { haptics } = useServices().adapters
  const { field, fieldState } = useController({ name: `steps.${index}.text` })
  const { ref: inputRef, value, onChange } = field
  const stepNumber = index + 1

  function moveStep(offset) {
    haptics.signalSelection()
    onMove(index, index + offset)
  }

  return (
    <>
      <View style={styles.header}>
        <Text variant='label' color={colors.textSecondary} style={styles.label}>
          Step {stepNumber}
        </Text>
        <IconButton
          icon='arrow-up'
          label={`Move step ${stepNumber} up`}
          color={colors.textSecondary}
          disabled={index === 0}
          onPress={() => moveStep(-1)}
        />
        <IconButton
          icon='arrow-down'
          label={`Move step ${stepNumber} down`}
          color={colors.textSecondary}
          disabled={stepNumber === rowCount}
          onPress={() => moveStep(1)}
        />
        <IconButton
          icon='close'
          label={`Remove step ${stepNumber}`}
          color={colors.textSecondary}
          onPress={() => onRemove(index)}
        />
      </View>
      <TextField
        ref={inputRef}
        label={`Step ${stepNumber}`}
        placeholder={index === 0 ? 'What happens first? Times like “10 minutes” become timers.' : 'And then?'}
        multiline
        scrollEnabled={false}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
    </>
  )
})

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm, marginRight: -spacing.md },
  label: { flex: 1 },
})
