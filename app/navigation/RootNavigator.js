import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { LoadBoundary } from '../components/core/LoadBoundary'
import { TimerBar } from '../components/timers/TimerBar'
import { useAccountSync } from '../hooks/account/useAccountSync'
import { useLaunchTasks } from '../hooks/useLaunchTasks'
import { AboutScreen } from '../screens/AboutScreen'
import { ApplianceDetailScreen } from '../screens/ApplianceDetailScreen'
import { AppliancesScreen } from '../screens/AppliancesScreen'
import { ArticleScreen } from '../screens/ArticleScreen'
import { ArticlesScreen } from '../screens/ArticlesScreen'
import { BookmarksScreen } from '../screens/BookmarksScreen'
import { CommunityScreen } from '../screens/CommunityScreen'
import { ContributeScreen } from '../screens/ContributeScreen'
import { CookWithScreen } from '../screens/CookWithScreen'
import { HandsFreeScreen } from '../screens/HandsFreeScreen'
import { HealthTipsScreen } from '../screens/HealthTipsScreen'
import { IngredientDetailScreen } from '../screens/IngredientDetailScreen'
import { ModerationScreen } from '../screens/ModerationScreen'
import { MySubmissionsScreen } from '../screens/MySubmissionsScreen'
import { PendingRecipeScreen } from '../screens/PendingRecipeScreen'
import { RecipeDetailScreen } from '../screens/RecipeDetailScreen'
import { RecipeListScreen } from '../screens/RecipeListScreen'
import { ReportScreen } from '../screens/ReportScreen'
import { ReviewScreen } from '../screens/ReviewScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { SignInScreen } from '../screens/SignInScreen'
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
  useAccountSync()

  return (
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
      <Stack.Screen name='About' component={AboutScreen} />
      <Stack.Screen name='SignIn' component={SignInScreen} />
      <Stack.Screen name='Community' component={CommunityScreen} />
      <Stack.Screen name='Report' component={ReportScreen} />
      <Stack.Screen name='Contribute' component={ContributeScreen} />
      <Stack.Screen name='MySubmissions' component={MySubmissionsScreen} />
      <Stack.Screen name='PendingRecipe' component={PendingRecipeScreen} />
      <Stack.Screen name='Moderation' component={ModerationScreen} />
      <Stack.Screen name='Review' component={ReviewScreen} />
    </Stack.Navigator>
  )
}
