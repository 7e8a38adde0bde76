import { StyleSheet, View } from 'react-native'
import * as spacing from '../../style/spacing'
import { AddToPlanButton } from '../plan/AddToPlanButton'
import { AddToShoppingListButton } from '../shopping/AddToShoppingListButton'

export function RecipeActions({ recipe, servings }) {
  return (
    <View style={styles.actions}>
      <AddToShoppingListButton recipe={recipe} servings={servings} style={styles.action} />
      <AddToPlanButton recipe={recipe} servings={servings} style={styles.action} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
})
