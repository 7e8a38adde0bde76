import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { Screen } from '../core/Screen'

/** Navigates back on mount, for a screen whose content is unavailable after a session change. */
export function GoBack() {
  const navigation = useNavigation()
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]))
  return <Screen />
}
