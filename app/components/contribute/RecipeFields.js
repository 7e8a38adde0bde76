import { memo } from 'react'
import { BLANK_INGREDIENT, BLANK_STEP } from '../../domain/community/formValues'
import { MAX_INGREDIENT_COUNT, MAX_STEP_COUNT } from '../../domain/community/validateForm'
import { BasicFields } from './BasicFields'
import { FormSection } from './FormSection'
import { IngredientFields } from './IngredientFields'
import { PhotoField } from './PhotoField'
import { RowListField } from './RowListField'
import { StepFields } from './StepFields'
import { TagField } from './TagField'

export const RecipeFields = memo(function RecipeFields({ flushSave }) {
  return (
    <>
      <FormSection number={1} title='Photo'>
        <PhotoField flushSave={flushSave} />
      </FormSection>
      <FormSection number={2} title='The basics'>
        <BasicFields />
      </FormSection>
      <FormSection number={3} title='Taste and course'>
        <TagField group='course' label='Course' />
        <TagField group='taste' label='Taste (optional)' />
        <TagField group='method' label='Method (optional)' />
      </FormSection>
      <FormSection number={4} title='Ingredients'>
        <RowListField
          name='ingredients'
          noun='ingredient'
          blankRow={BLANK_INGREDIENT}
          maxRowCount={MAX_INGREDIENT_COUNT}
          RowFields={IngredientFields}
        />
      </FormSection>
      <FormSection number={5} title='Steps'>
        <RowListField
          name='steps'
          noun='step'
          blankRow={BLANK_STEP}
          maxRowCount={MAX_STEP_COUNT}
          RowFields={StepFields}
        />
      </FormSection>
    </>
  )
})
