import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { Screen } from '../core/Screen'

/** Closes a screen that a change of session has left with nothing to show. */
export function GoBack() {
  const navigation = useNavigation()
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]))
  return <Screen />
}
