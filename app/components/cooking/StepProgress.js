import { StyleSheet, View } from 'react-native'
import { useTimers } from '../../hooks/timers/useTimers'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { ProgressBar } from '../core/ProgressBar'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { TimerSummary } from '../timers/TimerSummary'

const MAX_SEGMENT_COUNT = 12

function StepBar({ stepIndex, stepCount }) {
  if (stepCount > MAX_SEGMENT_COUNT) {
    return (
      <ProgressBar
        label='Steps'
        progress={(stepIndex + 1) / stepCount}
        completeColor={colors.accent}
        style={styles.track}
      />
    )
  }
  return (
    <View style={styles.segments}>
      {Array.from({ length: stepCount }, (_, segmentIndex) => (
        <View key={segmentIndex} style={[styles.segment, segmentIndex <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  )
}

/** The step number, the running timers and a button that opens the ingredient checklist. */
export function StepProgress({ stepIndex, stepCount, isFinished, onShowIngredients }) {
  const { timers } = useTimers()
  const hasTimers = timers.length > 0

  return (
    <View style={styles.container}>
      <StepBar stepIndex={stepIndex} stepCount={stepCount} />
      <View style={styles.row}>
        <Text variant='label' role='heading' color={colors.darkAccent} maxFontSizeMultiplier={1.3}>
          {isFinished ? 'All done' : `Step ${stepIndex + 1} of ${stepCount}`}
        </Text>
        <View style={styles.timers}>{hasTimers && <TimerSummary timers={timers} isCompact />}</View>
        <Touchable aria-label='Ingredients' style={styles.ingredientsButton} onPress={onShowIngredients}>
          <Icon name='format-list-checks' color={colors.darkTextPrimary} />
          {!hasTimers && (
            <Text variant='caption' color={colors.darkTextPrimary} maxFontSizeMultiplier={1.3}>
              Ingredients
            </Text>
          )}
        </Touchable>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  track: { backgroundColor: colors.darkBorder },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: radii.round, backgroundColor: colors.darkBorder },
  reachedSegment: { backgroundColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center' },
  timers: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', marginLeft: spacing.sm },
  ingredientsButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
})
