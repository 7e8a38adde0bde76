import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Text } from './Text'

/** The opening of a page: a label in the accent color, the title and a description. */
export function Introduction({ label, title, titleVariant = 'display', description }) {
  return (
    <View style={styles.introduction}>
      <Text variant='label' color={colors.accentStrong}>
        {label}
      </Text>
      <Text variant={titleVariant} role='heading'>
        {title}
      </Text>
      {Boolean(description) && <Text color={colors.textSecondary}>{description}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
})
