import { StyleSheet } from 'react-native'
import { ShareSection } from '../components/community/ShareSection'
import { Header } from '../components/core/Header'
import { IconButton } from '../components/core/IconButton'
import { Photo } from '../components/core/Photo'
import { Row } from '../components/core/Row'
import { RowGroup } from '../components/core/RowGroup'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { LabeledSection } from '../components/core/Section'
import { Tile, TileGrid } from '../components/core/Tile'
import * as artwork from '../style/artwork'
import * as colors from '../style/colors'

const TILES = [
  { title: 'Bookmarks', routeName: 'Bookmarks', image: artwork.curry },
  { title: 'Cook With', routeName: 'CookWith', image: artwork.stuffedPeppers },
  { title: 'Community', routeName: 'Community', image: artwork.empanadas },
  { title: 'Appliances', routeName: 'Appliances', image: artwork.dutchOven },
]

export function MoreScreen({ navigation }) {
  const settingsButton = (
    <IconButton
      icon='cog-outline'
      label='Settings'
      backgroundColor={colors.surfaceElevated}
      onPress={() => navigation.navigate('Settings')}
    />
  )

  return (
    <Screen>
      <Header title='More' exit='none' actions={settingsButton} />
      <ScrollContent>
        <TileGrid>
          {TILES.map(({ title, routeName, image }) => (
            <Tile key={routeName} title={title} onPress={() => navigation.navigate(routeName)}>
              <Photo source={image} style={styles.tilePhoto} />
            </Tile>
          ))}
        </TileGrid>
        <LabeledSection label='Read'>
          <RowGroup>
            <Row icon='leaf' label='Health Tips' onPress={() => navigation.navigate('HealthTips')} />
            <Row
              icon='book-open-page-variant-outline'
              label='Articles'
              onPress={() => navigation.navigate('Articles')}
            />
          </RowGroup>
        </LabeledSection>
        <ShareSection />
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  tilePhoto: { aspectRatio: 5 / 3 },
})
