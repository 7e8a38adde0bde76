import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { IconButton } from './IconButton'
import { Text } from './Text'

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
}

function ExitButton({ exit }) {
  const navigation = useNavigation()
  return <IconButton {...EXIT_BUTTONS[exit]} style={styles.exitButton} onPress={() => navigation.goBack()} />
}

/** The tinted band at the top of a screen, clear of the status bar. */
export function HeaderSurface({ children }) {
  const insets = useSafeAreaInsets()
  return <View style={[styles.surface, { paddingTop: insets.top + spacing.sm }]}>{children}</View>
}

/**
 * @param {object} props
 * @param {'back' | 'close' | 'none'} [props.exit] A tab has none.
 * @param {boolean} [props.hasBareIcon] actions end with an icon without a background, which is aligned to the gutter.
 */
export function Header({ title, titleColor, exit = 'back', actions, hasBareIcon = false, children }) {
  const hasExit = exit !== 'none'

  return (
    <HeaderSurface>
      <View style={styles.titleRow}>
        {hasExit && <ExitButton exit={exit} />}
        <Text
          variant={hasExit ? 'title' : 'display'}
          role='heading'
          color={titleColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {actions && <View style={[styles.actions, hasBareIcon && styles.bareIcon]}>{actions}</View>}
      </View>
      {children && <View style={styles.controls}>{children}</View>}
    </HeaderSurface>
  )
}

const styles = StyleSheet.create({
  surface: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  exitButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bareIcon: { marginRight: -spacing.md },
  controls: { gap: spacing.sm, paddingVertical: spacing.xs },
})
