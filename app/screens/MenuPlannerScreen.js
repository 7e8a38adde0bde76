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
import * as colors from '../style/colors'
import * as spacing from '../style/spacing'

export function MenuPlannerScreen() {
  const week = useWeek()
  const { removeMeal } = usePlanEdits()
  const { addWeek } = useShoppingAdditions()
  const bottomClearance = useBottomClearance()
  const [targetSlot, setTargetSlot] = useState(null)
  const [openEntry, setOpenEntry] = useState(null)
  const openMeal = openEntry && week.findMeal(openEntry)
  const canShop = week.meals.some(meal => meal.recipe)

  return (
    <Screen>
      <Header title='Menu Planner' exit='none' actions={<CurrentWeekButton week={week} />}>
        <WeekSelector week={week} style={styles.weekSelector} />
      </Header>
      <WeekPlan
        key={week.dates[0]}
        week={week}
        hasFooter={canShop}
        onAdd={setTargetSlot}
        onOpen={setOpenEntry}
        onRemove={removeMeal}
      />
      {canShop && (
        <View style={[styles.footer, { paddingBottom: bottomClearance - spacing.sm }]}>
          <Button icon='basket-plus-outline' label='Add week to shopping list' onPress={() => addWeek(week)} />
        </View>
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
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
})
