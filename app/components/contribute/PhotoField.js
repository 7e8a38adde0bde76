import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { usePhotoField } from '../../hooks/contribute/usePhotoField'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Chip } from '../core/Chip'
import { FieldError } from '../core/FieldError'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { SubmissionPhoto } from '../submissions/SubmissionPhoto'
import { FieldAnchor } from './FieldAnchor'
import { PhotoError, PhotoSourceSheet } from './PhotoSources'

function EmptyPhoto({ isBusy, isInvalid }) {
  return (
    <View style={[styles.emptyFrame, isInvalid && styles.invalidFrame]}>
      {isBusy ? (
        <ActivityIndicator size='large' color={colors.accentStrong} />
      ) : (
        <Icon name='camera-plus-outline' size={36} color={colors.accentStrong} />
      )}
      <Text isBold>Add a photo</Text>
      <Text variant='caption' color={colors.textSecondary} isCentered>
        Your finished dish, in daylight if you can
      </Text>
    </View>
  )
}

function ChosenPhoto({ photo }) {
  return (
    <>
      <SubmissionPhoto photo={photo} style={styles.photo} />
      <View style={styles.changeHint}>
        <Chip icon='camera-outline' label='Change' />
      </View>
    </>
  )
}

export function PhotoField({ flushSave }) {
  const { photo, error, isBusy, errorCode, source, pickPhoto } = usePhotoField(flushSave)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <FieldAnchor path='photo' style={styles.field}>
      <Touchable
        aria-label={photo ? 'Change photo' : 'Add a photo'}
        disabled={isBusy}
        onPress={() => setIsSheetOpen(true)}
      >
        {photo ? <ChosenPhoto photo={photo} /> : <EmptyPhoto isBusy={isBusy} isInvalid={Boolean(error)} />}
      </Touchable>
      <FieldError message={error} />
      {errorCode && <PhotoError errorCode={errorCode} source={source} onSelect={pickPhoto} />}
      {isSheetOpen && <PhotoSourceSheet onSelect={pickPhoto} onClose={() => setIsSheetOpen(false)} />}
    </FieldAnchor>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.container },
  changeHint: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  emptyFrame: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.container,
    backgroundColor: colors.surfaceElevated,
  },
  invalidFrame: { borderStyle: 'solid', borderColor: colors.error },
})
