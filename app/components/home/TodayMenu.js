import { useNavigation } from '@react-navigation/native'
import { useWindowDimensions } from 'react-native'
import { capitalize } from '../../domain/text'
import * as spacing from '../../style/spacing'
import { Carousel } from '../core/Carousel'
import { Section } from '../core/Section'
import { SectionLink } from '../core/SectionLink'
import { HeroCard } from './HeroCard'

/** Today's plan entries, one to a page. With several, the edge of the next page stays in view. */
export function TodayMenu({ meals }) {
  const navigation = useNavigation()
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter
  const pageWidth = meals.length > 1 ? contentWidth - spacing.lg : contentWidth

  return (
    <Section
      title='Today’s menu'
      accessory={<SectionLink label='Open planner' onPress={() => navigation.navigate('Planner')} />}
    >
      <Carousel snapToInterval={pageWidth + spacing.md} decelerationRate='fast'>
        {meals.map(({ entry, recipe }) => (
          <HeroCard
            key={entry.id}
            label={capitalize(entry.slot)}
            recipe={recipe}
            servings={entry.servings}
            style={{ width: pageWidth }}
          />
        ))}
      </Carousel>
    </Section>
  )
}
