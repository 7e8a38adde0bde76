import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Button } from './Button'
import { IconDisc } from './IconDisc'
import { PhotoStack } from './PhotoStack'
import { Text } from './Text'

/**
 * Centers itself in a ScrollContent.
 *
 * @param {object} props
 * @param {number[]} [props.photos] Three images from style/artwork. Without them, icon is shown.
 * @param {{ label: string, onPress: () => void }} [props.action] Props of its Button.
 */
export function EmptyState({ photos, icon, title, message, action, children }) {
  return (
    <View style={styles.container}>
      {photos ? <PhotoStack sources={photos} /> : <IconDisc name={icon} size={40} diameter={88} />}
      <View style={styles.text}>
        <Text variant='title' role='heading' isCentered>
          {title}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.gutter,
  },
  text: { gap: spacing.xs, maxWidth: 300 },
})
