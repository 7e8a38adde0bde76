import { StyleSheet, View } from 'react-native'
import { isOnLastStep } from '../../domain/cooking/playback'
import { useIsShortWindow } from '../../hooks/useIsShortWindow'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

function ControlButton({ icon, label, isPrimary, ...touchableProps }) {
  const isShortWindow = useIsShortWindow()
  const color = isPrimary ? colors.darkBackground : colors.darkTextPrimary

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isShortWindow && styles.compactButton, isPrimary && styles.primaryButton]}
      {...touchableProps}
    >
      <Icon name={icon} size={isShortWindow ? 28 : 36} color={color} />
      <Text
        variant='caption'
        isBold={isPrimary}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  )
}

export function PlaybackControls({ playback, onControl, onClose }) {
  if (playback.phase === 'finished') {
    return (
      <View style={styles.controls}>
        <ControlButton icon='skip-previous' label='Previous' onPress={() => onControl('back')} />
        <ControlButton icon='silverware-fork-knife' label='Done' isPrimary onPress={onClose} />
      </View>
    )
  }

  const nextButton = isOnLastStep(playback)
    ? { icon: 'check-bold', label: 'Finish' }
    : { icon: 'skip-next', label: 'Next' }
  return (
    <View style={styles.controls}>
      <ControlButton
        icon='skip-previous'
        label='Previous'
        disabled={playback.stepIndex === 0}
        onPress={() => onControl('back')}
      />
      <ControlButton icon='restart' label='Repeat' onPress={() => onControl('repeat')} />
      {playback.isPaused ? (
        <ControlButton icon='play' label='Resume' onPress={() => onControl('resume')} />
      ) : (
        <ControlButton icon='pause' label='Pause' onPress={() => onControl('pause')} />
      )}
      <ControlButton {...nextButton} isPrimary onPress={() => onControl('next')} />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 84,
    borderRadius: radii.container,
    backgroundColor: colors.darkSurface,
  },
  compactButton: { gap: 0, minHeight: 64 },
  primaryButton: { backgroundColor: colors.darkAccent },
})
