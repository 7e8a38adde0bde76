import { StyleSheet, View } from 'react-native'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { TONES } from '../../style/tones'
import { Card } from '../core/Card'
import { IconDisc } from '../core/IconDisc'
import { ScrollContent } from '../core/ScrollContent'
import { Text } from '../core/Text'
import { HealthDisclaimer } from './HealthDisclaimer'

function TipCard({ tip }) {
  return (
    <Card style={styles.card}>
      <Text variant='heading' role='heading'>
        {tip.title}
      </Text>
      <Text>{tip.body}</Text>
    </Card>
  )
}

function FeaturedTip({ tip, icon, tone }) {
  const { color, backgroundColor } = TONES[tone]

  return (
    <Card style={[styles.card, { backgroundColor }]}>
      <View style={styles.titleRow}>
        <IconDisc name={icon} size={28} diameter={52} color={color} backgroundColor={colors.surfaceElevated} />
        <Text variant='title' role='heading' style={styles.title}>
          {tip.title}
        </Text>
      </View>
      <Text>{tip.body}</Text>
    </Card>
  )
}

export function TipList({ area, icon, tone }) {
  const [firstTip, ...otherTips] = useCatalog().tips.filter(tip => tip.area === area)

  return (
    <ScrollContent contentStyle={styles.list}>
      {firstTip && <FeaturedTip tip={firstTip} icon={icon} tone={tone} />}
      {otherTips.map(tip => (
        <TipCard key={tip.id} tip={tip} />
      ))}
      <HealthDisclaimer />
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { gap: spacing.sm, padding: spacing.gutter },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
})
