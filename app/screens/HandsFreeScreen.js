import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CookingChecklistSheet } from '../components/cooking/CookingChecklistSheet'
import { CookingHeader } from '../components/cooking/CookingHeader'
import { CookingOptionsSheet } from '../components/cooking/CookingOptionsSheet'
import { CookingStatus } from '../components/cooking/CookingStatus'
import { CurrentStep } from '../components/cooking/CurrentStep'
import { FinishedDish } from '../components/cooking/FinishedDish'
import { PlaybackControls } from '../components/cooking/PlaybackControls'
import { StepProgress } from '../components/cooking/StepProgress'
import { useCookingSession } from '../hooks/cooking/useCookingSession'
import { useRecipeLookup } from '../hooks/useRecipeLookup'
import * as colors from '../style/colors'
import * as spacing from '../style/spacing'

export function HandsFreeScreen({ navigation, route }) {
  const { recipeId, servings } = route.params
  const insets = useSafeAreaInsets()
  const findRecipe = useRecipeLookup()
  // Held in state, so that a catalog update cannot change the steps in the middle of cooking.
  const [recipe] = useState(() => findRecipe(recipeId))
  const [openSheetName, setOpenSheetName] = useState(null)
  const cookingSession = useCookingSession(recipe, { servings, isAutoAdvanceSuspended: openSheetName === 'options' })

  const leaveScreen = () => navigation.goBack()
  const showOptions = () => setOpenSheetName('options')
  const closeSheet = () => setOpenSheetName(null)
  const safePadding = { paddingTop: insets.top + spacing.sm, paddingBottom: Math.max(insets.bottom, spacing.md) }

  return (
    <View style={[styles.screen, safePadding]}>
      <StatusBar style='light' />
      <CookingHeader title={recipe.name} onClose={leaveScreen} onShowOptions={showOptions} />
      <StepProgress
        stepIndex={cookingSession.playback.stepIndex}
        stepCount={recipe.steps.length}
        isFinished={cookingSession.isFinished}
        onShowIngredients={() => setOpenSheetName('ingredients')}
      />
      {cookingSession.isFinished ? (
        <FinishedDish recipe={recipe} servings={servings} />
      ) : (
        <CurrentStep cookingSession={cookingSession} />
      )}
      <CookingStatus cookingSession={cookingSession} onPress={showOptions} />
      <PlaybackControls
        playback={cookingSession.playback}
        onControl={cookingSession.controlPlayback}
        onClose={leaveScreen}
      />

      {openSheetName === 'options' && <CookingOptionsSheet onClose={closeSheet} />}
      {openSheetName === 'ingredients' && (
        <CookingChecklistSheet
          ingredients={cookingSession.ingredients}
          servings={servings}
          checkedRowIndexes={cookingSession.checkedRowIndexes}
          onChange={cookingSession.setCheckedRowIndexes}
          onClose={closeSheet}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.darkBackground },
})
