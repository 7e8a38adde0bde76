import { formatSlot } from '../../domain/plan/dates'
import { useEntryServings } from '../../hooks/plan/useEntryServings'
import { useShowRecipe } from '../../hooks/useShowRecipe'
import { Button } from '../core/Button'
import { Notice } from '../core/Notice'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { useCloseAndRun } from '../core/useCloseAndRun'
import { RecipeRow } from '../recipe/RecipeRow'
import { ServingsStepper } from '../recipe/ServingsStepper'

function RecipeControls({ entry, recipe, onOpen }) {
  const [servings, changeServings] = useEntryServings(entry)

  return (
    <>
      <RecipeRow recipe={recipe} onPress={onOpen} />
      <ServingsStepper servings={servings} onChange={changeServings} />
    </>
  )
}

export function MealOptionsSheet({ meal: { entry, recipe }, onReplace, onRemove, onClose }) {
  const showRecipe = useShowRecipe()
  const closeAndRun = useCloseAndRun(onClose)
  const handleOpen = () => closeAndRun(() => showRecipe(recipe, entry.servings))

  return (
    <Sheet
      title={formatSlot(entry)}
      footer={recipe && <Button label='Open recipe' onPress={handleOpen} />}
      onClose={onClose}
    >
      {recipe ? (
        <RecipeControls entry={entry} recipe={recipe} onOpen={handleOpen} />
      ) : (
        <Notice tone='warning'>{entry.recipeName} is no longer in the cookbook.</Notice>
      )}
      <RowGroup>
        <Row icon='swap-horizontal' label='Replace recipe' onPress={() => closeAndRun(() => onReplace(entry))} />
        <Row
          icon='trash-can-outline'
          label='Remove from plan'
          isDestructive
          onPress={() => closeAndRun(() => onRemove(entry))}
        />
      </RowGroup>
    </Sheet>
  )
}
