import { useScrollToTop } from '@react-navigation/native'
import { useRef } from 'react'
import { ContinueCookingCard } from '../components/cooking/ContinueCookingCard'
import { Deferred } from '../components/core/Deferred'
import { Header } from '../components/core/Header'
import { IconButton } from '../components/core/IconButton'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { SectionLink } from '../components/core/SectionLink'
import { HiddenRecipesNotice } from '../components/exclusions/HiddenRecipesNotice'
import { CategoryRow } from '../components/home/CategoryRow'
import { CookWithCard } from '../components/home/CookWithCard'
import { Hero } from '../components/home/Hero'
import { LatestArticles } from '../components/home/LatestArticles'
import { RecentBookmarks } from '../components/home/RecentBookmarks'
import { ResetDataNotice } from '../components/home/ResetDataNotice'
import { useVisibleRecipes } from '../hooks/exclusions/useVisibleRecipes'
import { useCatalog } from '../hooks/useCatalog'
import * as colors from '../style/colors'

const HEADER_SHORTCUTS = [
  { routeName: 'Search', icon: 'magnify', label: 'Search recipes' },
  { routeName: 'Bookmarks', icon: 'bookmark-outline', label: 'Bookmarks' },
]

export function HomeScreen({ navigation }) {
  const { recipes, hiddenCount } = useVisibleRecipes(useCatalog().recipes)
  const scrollRef = useRef(null)
  useScrollToTop(scrollRef)

  const shortcuts = HEADER_SHORTCUTS.map(({ routeName, icon, label }) => (
    <IconButton
      key={routeName}
      icon={icon}
      label={label}
      backgroundColor={colors.surfaceElevated}
      onPress={() => navigation.navigate(routeName)}
    />
  ))
  const allRecipesLink = <SectionLink label='All recipes' onPress={() => navigation.navigate('RecipeList', {})} />

  return (
    <Screen>
      <Header title='Braise' titleColor={colors.accentStrong} exit='none' actions={shortcuts} />
      <ScrollContent ref={scrollRef}>
        <ResetDataNotice />
        <Hero recipes={recipes} />
        <ContinueCookingCard />
        <CategoryRow group='taste' recipes={recipes} accessory={allRecipesLink} />
        <CategoryRow group='course' recipes={recipes} />
        <Deferred>
          <CategoryRow group='method' recipes={recipes} />
          <HiddenRecipesNotice hiddenCount={hiddenCount} />
          <RecentBookmarks />
          <CookWithCard />
          <LatestArticles />
        </Deferred>
      </ScrollContent>
    </Screen>
  )
}
