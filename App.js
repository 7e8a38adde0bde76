import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'
import { loadAsync as loadFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { AppProviders } from './app/AppProviders'
import { RootNavigator } from './app/navigation/RootNavigator'
import { preloadDeviceData } from './app/store/preloadDeviceData'

const FONT_FILES = {
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  EBGaramond_500Medium,
  ...MaterialCommunityIcons.font,
}

SplashScreen.preventAutoHideAsync()

export function App({ services }) {
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    Promise.allSettled([loadFonts(FONT_FILES), preloadDeviceData(services)]).then(() => setIsReady(true))
  }, [services])

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide()
    }
  }, [isReady])

  if (!isReady) {
    return null
  }
  return (
    <AppProviders services={services}>
      <StatusBar style='dark' />
      <RootNavigator />
    </AppProviders>
  )
}
