import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Header } from './Header'
import { IconButton } from './IconButton'
import { StatusBarScrim } from './StatusBarScrim'
import { useBottomClearance } from './useBottomClearance'

const PHOTO_ASPECT_RATIO = 4 / 3
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm

function FloatingButtons({ action }) {
  const navigation = useNavigation()
  const top = useSafeAreaInsets().top + spacing.sm

  return (
    <>
      <View style={[styles.floatingButton, { top, left: spacing.gutter }]}>
        <IconButton icon='arrow-left' label='Back' onPress={() => navigation.goBack()} />
      </View>
      <View style={[styles.floatingButton, { top, right: spacing.gutter }]}>{action}</View>
    </>
  )
}

/**
 * A page that opens on a full-width photo. The header appears once the photo has scrolled away.
 *
 * @param {{ title: string, photo: React.ReactNode, action?: React.ReactNode }} props action is an IconButton.
 */
export function PhotoPage({ title, photo, action, children }) {
  const insets = useSafeAreaInsets()
  const paddingBottom = useBottomClearance()
  const photoHeight = useWindowDimensions().width / PHOTO_ASPECT_RATIO
  const [isPastPhoto, setIsPastPhoto] = useState(false)

  function handleScroll({ nativeEvent }) {
    setIsPastPhoto(nativeEvent.contentOffset.y > photoHeight - radii.sheet - insets.top - HEADER_HEIGHT)
  }

  return (
    <>
      {isPastPhoto ? (
        <View style={styles.header}>
          <Header title={title} actions={action} hasBareIcon />
        </View>
      ) : (
        <FloatingButtons action={action} />
      )}
      <ScrollView scrollEventThrottle={16} onScroll={handleScroll}>
        <View style={{ height: photoHeight }}>
          {photo}
          <StatusBarScrim />
        </View>
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  floatingButton: {
    position: 'absolute',
    zIndex: 1,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceElevated,
  },
  content: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.gutter,
    paddingTop: radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
})
