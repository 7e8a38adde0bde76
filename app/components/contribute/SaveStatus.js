import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'

const APPEARANCES = {
  saved: { icon: 'check', label: 'Draft saved', color: colors.textSecondary },
  failed: { icon: 'alert-circle-outline', label: 'Not saved', color: colors.error },
}

/** @param {{ status: 'idle' | 'saved' | 'failed' }} props */
export function SaveStatus({ status }) {
  if (status === 'idle') {
    return null
  }
  const { icon, label, color } = APPEARANCES[status]

  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant='caption' color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
