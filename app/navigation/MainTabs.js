import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { LoadBoundary } from '../components/core/LoadBoundary'
import { HomeScreen } from '../screens/HomeScreen'
import { MenuPlannerScreen } from '../screens/MenuPlannerScreen'
import { MoreScreen } from '../screens/MoreScreen'
import { SearchScreen } from '../screens/SearchScreen'
import { ShoppingListScreen } from '../screens/ShoppingListScreen'
import { FloatingTabBar } from './FloatingTabBar'

const Tab = createBottomTabNavigator()

export function MainTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <LoadBoundary exit='none'>{children}</LoadBoundary>}
      tabBar={tabBarProps => <FloatingTabBar {...tabBarProps} />}
    >
      <Tab.Screen name='Home' component={HomeScreen} />
      <Tab.Screen name='Search' component={SearchScreen} />
      <Tab.Screen name='Planner' component={MenuPlannerScreen} />
      <Tab.Screen name='Shopping' component={ShoppingListScreen} />
      <Tab.Screen name='More' component={MoreScreen} />
    </Tab.Navigator>
  )
}
