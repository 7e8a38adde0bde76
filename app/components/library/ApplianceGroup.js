import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { findRecipesWithAppliance } from '../../domain/appliances'
import { formatCount } from '../../domain/text'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { Section } from '../core/Section'
import { Text } from '../core/Text'
import { Tile, TileGrid } from '../core/Tile'
import { CatalogPhoto } from '../recipe/CatalogPhoto'

function WideTile({ title, subtitle, onPress, children }) {
  return (
    <Card style={styles.wideTile} onPress={onPress}>
      <View style={styles.widePhoto}>{children}</View>
      <View style={styles.wideText}>
        <Text variant='heading'>{title}</Text>
        <Text variant='caption' color={colors.textSecondary}>
          {subtitle}
        </Text>
      </View>
    </Card>
  )
}

function ApplianceTile({ appliance, isWide }) {
  const navigation = useNavigation()
  const recipes = findRecipesWithAppliance(appliance.id, useCatalog().recipes)
  const Container = isWide ? WideTile : Tile

  return (
    <Container
      title={appliance.name}
      subtitle={formatCount(recipes.length, 'recipe')}
      onPress={() => navigation.navigate('ApplianceDetail', { applianceId: appliance.id })}
    >
      <CatalogPhoto item={appliance} style={styles.photo} />
    </Container>
  )
}

/** Two columns of appliances. With an odd count the first spans both, so that every row is full. */
export function ApplianceGroup({ title, appliances }) {
  const hasOddCount = appliances.length % 2 === 1
  const pairedAppliances = hasOddCount ? appliances.slice(1) : appliances

  return (
    <Section title={title}>
      {hasOddCount && <ApplianceTile appliance={appliances[0]} isWide />}
      {pairedAppliances.length > 0 && (
        <TileGrid>
          {pairedAppliances.map(appliance => (
            <ApplianceTile key={appliance.id} appliance={appliance} />
          ))}
        </TileGrid>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  wideTile: { flexDirection: 'row', alignItems: 'center' },
  widePhoto: { width: '55%' },
  wideText: { flex: 1, padding: spacing.gutter, paddingRight: spacing.xs },
  photo: { aspectRatio: 4 / 3 },
})
