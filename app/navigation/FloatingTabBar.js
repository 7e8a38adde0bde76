import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../components/core/Icon'
import { Text } from '../components/core/Text'
import { Touchable } from '../components/core/Touchable'
import * as colors from '../style/colors'
import * as radii from '../style/radii'
import * as shadows from '../style/shadows'
import * as sizes from '../style/sizes'
import * as spacing from '../style/spacing'

const TAB_ICONS = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Search: { selected: 'magnify', unselected: 'magnify' },
  Planner: { selected: 'calendar-blank', unselected: 'calendar-blank-outline' },
  Shopping: { selected: 'basket', unselected: 'basket-outline' },
  More: { selected: 'view-grid', unselected: 'view-grid-outline' },
}

function TabButton({ name, isSelected, onPress }) {
  return (
    <Touchable
      role='tab'
      aria-label={name}
      aria-selected={isSelected}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={onPress}
    >
      {isSelected ? (
        <Icon name={TAB_ICONS[name].selected} color={colors.accentStrong} />
      ) : (
        <Icon name={TAB_ICONS[name].unselected} color={colors.textSecondary} />
      )}
      <Text
        variant='small'
        isBold={isSelected}
        color={isSelected ? colors.textPrimary : colors.textSecondary}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
    </Touchable>
  )
}

export function FloatingTabBar({ state, navigation, insets }) {
  function handlePress(route) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key })
    navigation.navigate(route.name)
  }

  return (
    <>
      <LinearGradient
        colors={colors.fadeGradient}
        style={[styles.fade, { height: insets.bottom + sizes.tabBarClearance }]}
      />
      <View style={[styles.frame, { bottom: insets.bottom + spacing.sm }]}>
        <View role='tablist' style={styles.tabs}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name}
              isSelected={index === state.index}
              onPress={() => handlePress(route)}
            />
          ))}
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    borderRadius: radii.container,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  tabs: { flexDirection: 'row', height: sizes.tabBarHeight, overflow: 'hidden', borderRadius: radii.container },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  selectedTab: { backgroundColor: colors.surface },
})
