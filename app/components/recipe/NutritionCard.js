import { StyleSheet, View } from 'react-native'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { Tag } from '../core/Tag'
import { Text } from '../core/Text'

function formatGrams(grams) {
  return `${Number(grams.toFixed(grams < 10 ? 1 : 0))} g`
}

function Figure({ value, label }) {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.figure}>
      <Text variant='title'>{value}</Text>
      <Text variant='caption' color={colors.textSecondary}>
        {label}
      </Text>
    </View>
  )
}

/** @param {{ basis: string }} props basis is what the figures are per, such as "serving". */
export function NutritionCard({ nutrition, basis, isApproximate, dietNames = [] }) {
  const details = [
    isApproximate ? `Per ${basis}, approx.` : `Per ${basis}`,
    `${formatGrams(nutrition.fiberG)} fiber`,
    `${Math.round(nutrition.sodiumMg)} mg sodium`,
  ]

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure value={Math.round(nutrition.kcal)} label='kcal' />
        <Figure value={formatGrams(nutrition.proteinG)} label='protein' />
        <Figure value={formatGrams(nutrition.fatG)} label='fat' />
        <Figure value={formatGrams(nutrition.carbsG)} label='carbs' />
      </View>
      <Text variant='caption' color={colors.textSecondary} isCentered>
        {details.join(' · ')}
      </Text>
      {dietNames.length > 0 && (
        <View style={styles.diets}>
          {dietNames.map(name => (
            <Tag key={name} label={name} tone='elevated' />
          ))}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  diets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  figure: { flexGrow: 1, alignItems: 'center' },
})
