import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../components/core/Button'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { useBottomClearance } from '../components/core/useBottomClearance'
import { ChooseRecipeSheet } from '../components/plan/ChooseRecipeSheet'
import { MealOptionsSheet } from '../components/plan/MealOptionsSheet'
import { WeekPlan } from '../components/plan/WeekPlan'
import { CurrentWeekButton, WeekSelector } from '../components/plan/WeekSelector'
import { usePlanEdits } from '../hooks/plan/usePlanEdits'
import { useWeek } from '../hooks/plan/useWeek'
import { useShoppingAdditions } from '../hooks/shopping/useShoppingAdditions'
import { useIsShortWindow } from '../hooks/useIsShortWindow'
import * as colors from '../style/colors'
import * as spacing from '../style/spacing'

export function MenuPlannerScreen() {
  const week = useWeek()
  const { removeMeal } = usePlanEdits()
  const { addWeek } = useShoppingAdditions()
  const bottomClearance = useBottomClearance()
  const isShortWindow = useIsShortWindow()
  const [targetSlot, setTargetSlot] = useState(null)
  const [openEntry, setOpenEntry] = useState(null)
  const openMeal = openEntry && week.findMeal(openEntry)
  const canShop = week.meals.some(meal => meal.recipe)
  const addWeekButton = canShop && (
    <Button icon='basket-plus-outline' label='Add week to shopping list' onPress={() => addWeek(week)} />
  )
  // On a short window the button follows the last day, which leaves more height for the week.
  const hasFooter = canShop && !isShortWindow

  return (
    <Screen>
      <Header title='Menu Planner' exit='none' actions={<CurrentWeekButton week={week} />}>
        <WeekSelector week={week} style={styles.weekSelector} />
      </Header>
      <WeekPlan
        key={week.dates[0]}
        week={week}
        hasFooter={hasFooter}
        onAdd={setTargetSlot}
        onOpen={setOpenEntry}
        onRemove={removeMeal}
      >
        {!hasFooter && addWeekButton}
      </WeekPlan>
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: bottomClearance - spacing.sm }]}>{addWeekButton}</View>
      )}
      {targetSlot && <ChooseRecipeSheet target={targetSlot} onClose={() => setTargetSlot(null)} />}
      {openMeal && (
        <MealOptionsSheet
          meal={openMeal}
          onReplace={setTargetSlot}
          onRemove={removeMeal}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  weekSelector: { backgroundColor: colors.surfaceElevated },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
})
