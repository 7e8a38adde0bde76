import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatSlot } from '../../domain/plan/dates'
import { getDefaultSlot, MEAL_SLOTS } from '../../domain/plan/entries'
import { capitalize } from '../../domain/text'
import { usePlanEdits } from '../../hooks/plan/usePlanEdits'
import { useWeek } from '../../hooks/plan/useWeek'
import * as colors from '../../style/colors'
import * as radii from '../../style/radii'
import * as sizes from '../../style/sizes'
import * as spacing from '../../style/spacing'
import { Button } from '../core/Button'
import { Icon } from '../core/Icon'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { useCloseAndRun } from '../core/useCloseAndRun'
import { CatalogPhoto } from '../recipe/CatalogPhoto'
import { ServingsStepper } from '../recipe/ServingsStepper'
import { DatePicker } from './DatePicker'
import { CurrentWeekButton } from './WeekSelector'

function SlotOption({ slot, meal, isSelected, onPress }) {
  return (
    <Touchable
      role='radio'
      aria-label={meal ? `${capitalize(slot)}, ${meal.entry.recipeName}` : capitalize(slot)}
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? colors.accentStrong : colors.textSecondary}
      />
      <Text isBold={isSelected}>{capitalize(slot)}</Text>
      <Text variant='caption' color={colors.textSecondary} numberOfLines={2} style={styles.recipeName}>
        {meal?.entry.recipeName}
      </Text>
      {meal?.recipe && <CatalogPhoto item={meal.recipe} isThumbnail style={styles.photo} />}
    </Touchable>
  )
}

export function AddToPlanSheet({ recipe, initialServings, onClose }) {
  const closeAndRun = useCloseAndRun(onClose)
  const week = useWeek()
  const { planMeal } = usePlanEdits({ announcesAddition: true })
  const [selectedSlot, setSelectedSlot] = useState(getDefaultSlot(recipe))
  const [servings, setServings] = useState(initialServings)
  const target = { date: week.selectedDate, slot: selectedSlot, servings }
  const replacedMeal = week.findMeal(target)

  const handleConfirm = () => closeAndRun(() => planMeal(recipe, target))

  const confirmLabel = replacedMeal ? `Replace ${replacedMeal.entry.recipeName}` : `Add to ${formatSlot(target)}`

  return (
    <Sheet
      title='Add to plan'
      action={<CurrentWeekButton week={week} />}
      footer={
        <Button
          icon={replacedMeal ? 'swap-horizontal' : 'calendar-plus'}
          label={confirmLabel}
          onPress={handleConfirm}
        />
      }
      onClose={onClose}
    >
      <DatePicker week={week} />
      <View role='radiogroup' aria-label='Meal'>
        <RowGroup>
          {MEAL_SLOTS.map(slot => (
            <SlotOption
              key={slot}
              slot={slot}
              meal={week.findMeal({ date: week.selectedDate, slot })}
              isSelected={slot === selectedSlot}
              onPress={() => setSelectedSlot(slot)}
            />
          ))}
        </RowGroup>
      </View>
      <ServingsStepper servings={servings} onChange={setServings} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  recipeName: { flex: 1, textAlign: 'right' },
  photo: { width: 36, height: 36, marginLeft: -spacing.xs, borderRadius: radii.control },
})
