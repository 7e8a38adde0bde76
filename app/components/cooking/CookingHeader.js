import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'

const BUTTON_COLORS = { color: colors.darkTextPrimary, backgroundColor: colors.darkSurface }

export function CookingHeader({ title, onClose, onShowOptions }) {
  return (
    <View style={styles.header}>
      <IconButton icon='close' label='Leave cooking' {...BUTTON_COLORS} onPress={onClose} />
      <Text
        variant='heading'
        role='heading'
        isCentered
        color={colors.darkTextPrimary}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon='tune-variant' label='Options' {...BUTTON_COLORS} onPress={onShowOptions} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
})
