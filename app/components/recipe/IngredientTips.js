import { memo, useState } from 'react'
import { listIngredientTips } from '../../domain/browsing'
import { useCatalog } from '../../hooks/useCatalog'
import { Section } from '../core/Section'
import { TextButton } from '../core/TextButton'
import { TipNote } from './TipNote'

const COLLAPSED_TIP_COUNT = 2

export const IngredientTips = memo(function IngredientTips({ recipe }) {
  const tips = listIngredientTips(recipe, useCatalog())
  const [isExpanded, setIsExpanded] = useState(false)
  const shownTips = isExpanded ? tips : tips.slice(0, COLLAPSED_TIP_COUNT)

  if (tips.length === 0) {
    return null
  }
  return (
    <Section title='Good to know'>
      {shownTips.map(tip => (
        <TipNote key={tip} tip={tip} />
      ))}
      {shownTips.length < tips.length && (
        <TextButton label={`Show all ${tips.length} tips`} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  )
})
