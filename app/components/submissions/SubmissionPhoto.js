import { StyleSheet, View } from 'react-native'
import { usePhotoSource } from '../../hooks/submissions/usePhotoSource'
import * as colors from '../../style/colors'
import { Icon } from '../core/Icon'
import { Photo } from '../core/Photo'

/** @param {{ photo: import('../../domain/community/formValues').FormValues['photo'] }} props */
export function SubmissionPhoto({ photo, style }) {
  const source = usePhotoSource(photo ?? {})

  if (!source) {
    return (
      <View style={[styles.placeholder, style]}>
        <Icon name='camera-outline' color={colors.textSecondary} />
      </View>
    )
  }
  return <Photo source={source} recyclingKey={source.uri} style={style} />
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.border },
})
