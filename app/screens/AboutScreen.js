import { Header } from '../components/core/Header'
import { Row } from '../components/core/Row'
import { RowGroup } from '../components/core/RowGroup'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { Section } from '../components/core/Section'

const SECTIONS = {
  'Community guidelines': [
    {
      icon: 'chef-hat',
      label: 'Share what you’ve cooked',
      description: 'Use your own words and your own photo of the finished dish.',
    },
    {
      icon: 'heart-outline',
      label: 'Keep it safe and kind',
      description: 'No unsafe advice, abuse, advertising or personal details.',
    },
    {
      icon: 'shield-check-outline',
      label: 'Every recipe is reviewed',
      description: 'A moderator reads it before it appears. You can report a recipe or block its author at any time.',
    },
  ],
  'What is stored where': [
    {
      icon: 'cellphone',
      label: 'Only on this phone',
      description: 'Your bookmarks, shopping list, pantry, plan, exclusions, searches, settings and drafts.',
    },
    {
      icon: 'cloud-outline',
      label: 'On our server, if you sign in',
      description:
        'Your email address, display name, reports, and the recipes and photos you submit. Other cooks see only your display name and approved recipes.',
    },
  ],
  'The cookbook': [
    {
      icon: 'scale',
      label: 'Nutrition is an estimate',
      description: 'It is calculated from the USDA National Nutrient Database for Standard Reference, Release 28.',
    },
    {
      icon: 'image-outline',
      label: 'Recipe images are rendered',
      description: 'The cookbook’s images are computer-generated. Community photos come from the cooks themselves.',
    },
    {
      icon: 'medical-bag',
      label: 'Not medical advice',
      description: 'Tips and articles are general guidance. With an allergy, always check the labels yourself.',
    },
  ],
}

export function AboutScreen() {
  return (
    <Screen>
      <Header title='About Braise' />
      <ScrollContent>
        {Object.entries(SECTIONS).map(([title, rows]) => (
          <Section key={title} title={title}>
            <RowGroup>
              {rows.map(row => (
                <Row key={row.label} {...row} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  )
}
