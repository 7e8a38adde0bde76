import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'
import { TextButton } from '../core/TextButton'

/** A labeled detail under a divider in a submission's card. action holds the props of a TextButton. */
export function CardFooter({ label, action, children }) {
  return (
    <View style={styles.footer}>
      <View style={styles.detail}>
        <Text variant='caption' color={colors.textSecondary}>
          {label}
        </Text>
        {children}
      </View>
      {action && <TextButton {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  detail: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.sm },
})
