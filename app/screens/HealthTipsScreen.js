import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { TabStrip } from '../components/core/TabStrip'
import { TipList } from '../components/library/TipList'

const Tab = createMaterialTopTabNavigator()

const TIP_AREAS = [
  { title: 'Food', area: 'food', icon: 'food-apple-outline', tone: 'success' },
  { title: 'Beauty', area: 'beauty', icon: 'flower-outline', tone: 'accent' },
  { title: 'Wellness', area: 'wellness', icon: 'weather-sunny', tone: 'warning' },
  { title: 'Household', area: 'household', icon: 'home-heart', tone: 'neutral' },
]

function renderTabBar({ state, navigation }) {
  return (
    <TabStrip
      tabs={state.routeNames.map(name => ({ value: name, label: name }))}
      value={state.routeNames[state.index]}
      onChange={name => navigation.navigate(name)}
    />
  )
}

export function HealthTipsScreen() {
  return (
    <Screen>
      <Header title='Health Tips' />
      <Tab.Navigator backBehavior='none' screenOptions={{ lazy: true, lazyPreloadDistance: 1 }} tabBar={renderTabBar}>
        {TIP_AREAS.map(({ title, ...listProps }) => (
          <Tab.Screen key={title} name={title}>
            {() => <TipList {...listProps} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </Screen>
  )
}
