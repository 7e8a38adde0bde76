import { notifyManager } from '@tanstack/react-query'
import { configure, renderAsync } from '@testing-library/react-native'
import { Animated } from 'react-native'
import { AppProviders } from '../../app/AppProviders'
import { RootNavigator } from '../../app/navigation/RootNavigator'
import { preloadDeviceData } from '../../app/store/preloadDeviceData'
import { createTestServices } from './services'

const TAB_NAMES = ['Home', 'Search', 'Planner', 'Shopping', 'More']

// The default of 1 s is too short for a whole screen on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 })

// By default React Query notifies from a timeout, which would fire after act() has returned.
notifyManager.setScheduler(notify => Promise.resolve().then(notify))
// So would the state update that the tab navigator schedules when its transition ends. The tabs have no animation.
Animated.parallel = () => ({ start() {} })

function buildNavigationState(routeName, params) {
  const state = { routes: [{ name: routeName, params }] }
  return TAB_NAMES.includes(routeName) ? { routes: [{ name: 'Tabs', state }] } : state
}

/**
 * Renders the whole app, opened on one screen.
 *
 * @param {string} routeName
 * @param {{ params?: object, services?: object }} [options] Also takes the options of createTestServices.
 */
export async function renderApp(routeName, { params, ...options } = {}) {
  const services = options.services ?? createTestServices(options)
  await preloadDeviceData(services)

  await renderAsync(
    <AppProviders services={services} initialNavigationState={buildNavigationState(routeName, params)}>
      <RootNavigator />
    </AppProviders>,
  )
  return services
}
