import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { LoadBoundary } from '../components/core/LoadBoundary'
import { TimerBar } from '../components/timers/TimerBar'
import { useLaunchTasks } from '../hooks/useLaunchTasks'
import { ApplianceDetailScreen } from '../screens/ApplianceDetailScreen'
import { AppliancesScreen } from '../screens/AppliancesScreen'
import { ArticleScreen } from '../screens/ArticleScreen'
import { ArticlesScreen } from '../screens/ArticlesScreen'
import { BookmarksScreen } from '../screens/BookmarksScreen'
import { CookWithScreen } from '../screens/CookWithScreen'
import { HandsFreeScreen } from '../screens/HandsFreeScreen'
import { HealthTipsScreen } from '../screens/HealthTipsScreen'
import { IngredientDetailScreen } from '../screens/IngredientDetailScreen'
import { RecipeDetailScreen } from '../screens/RecipeDetailScreen'
import { RecipeListScreen } from '../screens/RecipeListScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { MainTabs } from './MainTabs'

const Stack = createNativeStackNavigator()

function renderScreenLayout({ route, children }) {
  const hasOwnTimers = route.name === 'HandsFree'

  return (
    <>
      {!hasOwnTimers && <TimerBar />}
      <LoadBoundary exit='back'>{children}</LoadBoundary>
    </>
  )
}

export function RootNavigator() {
  useLaunchTasks()

  return (
    <LoadBoundary exit='none'>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name='Tabs' component={MainTabs} />
        <Stack.Screen name='RecipeList' component={RecipeListScreen} />
        <Stack.Screen name='RecipeDetail' component={RecipeDetailScreen} />
        <Stack.Screen name='IngredientDetail' component={IngredientDetailScreen} />
        <Stack.Screen name='HandsFree' component={HandsFreeScreen} />
        <Stack.Screen name='Bookmarks' component={BookmarksScreen} />
        <Stack.Screen name='CookWith' component={CookWithScreen} />
        <Stack.Screen name='Appliances' component={AppliancesScreen} />
        <Stack.Screen name='ApplianceDetail' component={ApplianceDetailScreen} />
        <Stack.Screen name='HealthTips' component={HealthTipsScreen} />
        <Stack.Screen name='Articles' component={ArticlesScreen} />
        <Stack.Screen name='Article' component={ArticleScreen} />
        <Stack.Screen name='Settings' component={SettingsScreen} />
      </Stack.Navigator>
    </LoadBoundary>
  )
}
