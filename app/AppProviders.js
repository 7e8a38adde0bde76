import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { NavigationContainer } from '@react-navigation/native'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { Portal, ThemeProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { AnnouncerProvider } from './components/cooking/AnnouncerProvider'
import { LoadBoundary } from './components/core/LoadBoundary'
import { ToastProvider } from './components/core/ToastProvider'
import { TimerAlerts } from './components/timers/TimerAlerts'
import { ServicesContext } from './context/ServicesContext'
import { componentTheme, navigationTheme } from './style/themes'

/** From back to front: children, sheets, dialogs, the toast. Each overlay can use every context outside its own. */
function OverlayProviders({ children }) {
  return (
    <ToastProvider>
      <AnnouncerProvider>
        <TimerAlerts />
        {/* Sheets and dialogs render in these hosts, outside the boundary of the screen that opened them. */}
        <LoadBoundary exit='none'>
          <Portal.Host>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </Portal.Host>
        </LoadBoundary>
      </AnnouncerProvider>
    </ToastProvider>
  )
}

export function AppProviders({ services, initialNavigationState, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PersistQueryClientProvider
              client={services.queryClient}
              persistOptions={services.serverCache.persistOptions}
            >
              <ThemeProvider theme={componentTheme}>
                <NavigationContainer theme={navigationTheme} initialState={initialNavigationState}>
                  <OverlayProviders>{children}</OverlayProviders>
                </NavigationContainer>
              </ThemeProvider>
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
