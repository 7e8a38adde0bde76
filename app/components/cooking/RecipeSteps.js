import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { buildStepSegments } from '../../domain/cooking/stepSegments'
import { formatSpokenDuration, formatStartLabel } from '../../domain/cooking/timerText'
import { useTimers } from '../../hooks/timers/useTimers'
import { useSettings } from '../../hooks/useSettings'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Badge } from '../core/Badge'
import { Section } from '../core/Section'
import { Span, Text } from '../core/Text'

function RecipeStep({ stepNumber, segments, onStartTimer }) {
  return (
    <View style={styles.step}>
      <Badge value={stepNumber} isLarge />
      <Text variant='reading' style={styles.text}>
        {segments.map(({ text, preset }) =>
          preset ? (
            <Span
              key={preset.id}
              role='link'
              aria-label={formatStartLabel(preset, formatSpokenDuration)}
              isBold
              color={colors.accentStrong}
              onPress={() => onStartTimer(preset)}
            >
              {text}
            </Span>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  )
}

export const RecipeSteps = memo(function RecipeSteps({ recipe }) {
  const { settings } = useSettings()
  const { startIdleTimer } = useTimers()
  const segmentsByStep = buildStepSegments(recipe, settings.units)
  const hint = segmentsByStep.flat().some(segment => segment.preset) && (
    <Text variant='caption' color={colors.textSecondary}>
      Tap a time to start its timer
    </Text>
  )

  return (
    <Section title='Steps' accessory={hint}>
      {segmentsByStep.map((segments, stepIndex) => (
        <RecipeStep key={stepIndex} stepNumber={stepIndex + 1} segments={segments} onStartTimer={startIdleTimer} />
      ))}
    </Section>
  )
})

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
})
