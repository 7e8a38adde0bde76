import { useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { formatList } from '../../domain/text'
import { Notice } from '../core/Notice'

const LABEL_BY_COLLECTION_NAME = {
  bookmarks: 'bookmarks',
  exclusions: 'exclusions',
  menuPlan: 'menu plan',
  outbox: 'drafts',
  pantry: 'pantry',
  settings: 'settings',
  shoppingList: 'shopping list',
  timers: 'timers',
}

export function ResetDataNotice() {
  const { collections } = useServices()
  const [isDismissed, setIsDismissed] = useState(false)
  const labels = new Set(
    collections.getResetCollectionNames().map(name => LABEL_BY_COLLECTION_NAME[name] ?? 'saved data'),
  )

  if (labels.size === 0 || isDismissed) {
    return null
  }
  return (
    <Notice tone='warning' action={{ label: 'Dismiss', onPress: () => setIsDismissed(true) }}>
      We couldn’t restore your {formatList([...labels])}.
    </Notice>
  )
}
