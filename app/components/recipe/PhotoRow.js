import { StyleSheet, View } from 'react-native'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { CatalogPhoto } from './CatalogPhoto'

/** A list row with the photo of a catalog item at its side. accessory is an IconButton after the row. */
export function PhotoRow({ item, title, accessory, children, ...touchableProps }) {
  return (
    <View style={styles.row}>
      <Touchable style={styles.content} {...touchableProps}>
        <CatalogPhoto item={item} isThumbnail style={styles.photo} />
        <View style={styles.text}>
          <Text variant='heading' numberOfLines={3}>
            {title}
          </Text>
          {children}
        </View>
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: '36%', maxWidth: 112, height: 84, borderRadius: radii.container },
  accessory: { marginRight: -spacing.md },
  text: { flex: 1, gap: 2 },
})
