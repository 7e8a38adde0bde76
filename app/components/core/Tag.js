import { StyleSheet, View } from 'react-native'
import * as radii from '../../style/radii'
import { TONES } from '../../style/tones'
import { Text } from './Text'

/** @param {{ label: string, tone?: keyof typeof TONES }} props */
export function Tag({ label, tone = 'neutral' }) {
  const { color, backgroundColor } = TONES[tone]

  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text variant='small' color={color} isBold={tone !== 'neutral'}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', paddingHorizontal: 7, paddingVertical: 2, borderRadius: radii.tag },
})
