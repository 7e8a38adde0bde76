import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** @param {{ tabs: { value: string, label: string }[], value: string }} props */
export function TabStrip({ tabs, value, onChange }) {
  return (
    <View role='tablist' style={styles.strip}>
      {tabs.map(tab => {
        const isSelected = tab.value === value
        const color = isSelected ? colors.textPrimary : colors.textSecondary
        return (
          <Touchable
            key={tab.value}
            role='tab'
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => onChange(tab.value)}
          >
            <Text isBold={isSelected} color={color} maxFontSizeMultiplier={1.2}>
              {tab.label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: spacing.gutter, borderBottomWidth: 1, borderColor: colors.border },
  tab: { flexGrow: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 2, backgroundColor: colors.accent },
})
