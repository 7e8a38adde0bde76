import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'

/** @returns {number} The bottom padding that keeps content clear of the home indicator and, on a tab, the tab bar. */
export function useBottomClearance() {
  const insets = useSafeAreaInsets()
  const isOnTab = useContext(BottomTabBarHeightContext) !== undefined
  return insets.bottom + (isOnTab ? sizes.tabBarClearance : spacing.lg)
}
