import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { formatIngredientRow } from '../../domain/quantity/formatIngredientRow'
import { useFormatOptions } from '../../hooks/useFormatOptions'
import * as colors from '../../style/colors'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Icon } from '../core/Icon'
import { RowGroup } from '../core/RowGroup'
import { Section } from '../core/Section'
import { Span, Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { ServingsStepper } from './ServingsStepper'

function IngredientRow({ amount, name, note, onPress }) {
  const Container = onPress ? Touchable : View

  return (
    <Container style={styles.row} onPress={onPress}>
      <View style={styles.text}>
        <Text isBold style={styles.amount}>
          {amount}
        </Text>
        <Text style={styles.name}>
          {name}
          {Boolean(note) && <Span color={colors.textSecondary}>, {note}</Span>}
        </Text>
      </View>
      {onPress && <Icon name='chevron-right' size={22} color={colors.textSecondary} />}
    </Container>
  )
}

export function IngredientList({ recipe, servings, onServingsChange }) {
  const navigation = useNavigation()
  const formatOptions = { ...useFormatOptions(), scaleFactor: servings / recipe.servings }

  function getPressHandler({ ingredientId }) {
    const hasDetailPage = formatOptions.catalog.ingredientsById.has(ingredientId)
    return hasDetailPage ? () => navigation.navigate('IngredientDetail', { ingredientId }) : undefined
  }

  return (
    <Section title='Ingredients' accessory={<ServingsStepper servings={servings} onChange={onServingsChange} />}>
      <RowGroup>
        {recipe.ingredients.map((row, rowIndex) => (
          <IngredientRow key={rowIndex} {...formatIngredientRow(row, formatOptions)} onPress={getPressHandler(row)} />
        ))}
      </RowGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  amount: { minWidth: 74 },
  name: { flex: 1 },
})
