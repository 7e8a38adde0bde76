import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import * as colors from '../../style/colors'

/** A decorative image that fills its frame; the text beside it is what a screen reader announces. */
export function Photo({ style, ...imageProps }) {
  return <Image contentFit='cover' accessibilityLabel='' style={[styles.photo, style]} {...imageProps} />
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.border },
})
