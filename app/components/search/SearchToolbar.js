import { StyleSheet, View } from 'react-native'
import * as sizes from '../../style/sizes'
import { ExclusionsButton } from '../exclusions/ExclusionsButton'

/** A row that starts with children and ends with the exclusions. */
export function SearchToolbar({ search, style, children }) {
  return (
    <View style={[styles.toolbar, style]}>
      {children}
      <ExclusionsButton hiddenCount={search.result.hiddenCount} onPress={() => search.openRefineSheet('exclusions')} />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
})
