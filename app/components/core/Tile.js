import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from './Card'
import { Text } from './Text'

const HALF_GAP = spacing.md / 2

/** A card with a photo, given as children, above its title. */
export function Tile({ title, subtitle, onPress, children }) {
  return (
    <Card style={styles.tile} onPress={onPress}>
      {children}
      <View style={styles.text}>
        <Text variant='heading'>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant='caption' color={colors.textSecondary}>
            {subtitle}
          </Text>
        )}
      </View>
    </Card>
  )
}

/** Lays its children out in two columns. */
export function TileGrid({ children }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, tile => (
        <View style={styles.cell}>{tile}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '50%', padding: HALF_GAP },
})
