import { StyleSheet, View } from 'react-native'
import { convertCookwareSizes } from '../../domain/quantity/convertSizes'
import { capitalize } from '../../domain/text'
import { useSettings } from '../../hooks/useSettings'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'
import { CatalogPhoto } from './CatalogPhoto'

export function Cookware({ cookware, appliance }) {
  const { settings } = useSettings()

  return (
    <View style={styles.row}>
      {appliance && <CatalogPhoto item={appliance} style={styles.photo} />}
      <View style={styles.text}>
        <Text variant='label' color={colors.textSecondary}>
          Cookware
        </Text>
        <Text>{capitalize(convertCookwareSizes(cookware.join(', '), settings.units))}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 72, height: 60, borderRadius: radii.container },
  text: { flex: 1 },
})
