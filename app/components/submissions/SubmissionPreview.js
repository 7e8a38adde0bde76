import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { formatLastChange } from '../../domain/community/submissionRows'
import { useToday } from '../../hooks/useToday'
import { Byline } from '../community/Byline'
import { RecipeSteps } from '../cooking/RecipeSteps'
import { PhotoPage } from '../core/PhotoPage'
import { IngredientList } from '../recipe/IngredientList'
import { RecipeOverview } from '../recipe/RecipeOverview'
import { SubmissionPhoto } from './SubmissionPhoto'

/** A submission in the layout of Recipe Detail, without the actions that copy a recipe to the device. */
export function SubmissionPreview({ submission, notice }) {
  const { recipe } = submission
  const [servings, setServings] = useState(recipe.servings)
  const byline = <Byline name={recipe.authorName} detail={formatLastChange(submission, useToday())} />

  return (
    <PhotoPage
      title={recipe.name}
      photo={<SubmissionPhoto photo={{ photoUri: recipe.photoUri }} style={StyleSheet.absoluteFill} />}
    >
      {notice}
      <RecipeOverview recipe={recipe} byline={byline} />
      <IngredientList recipe={recipe} servings={servings} onServingsChange={setServings} />
      <RecipeSteps recipe={recipe} />
    </PhotoPage>
  )
}
