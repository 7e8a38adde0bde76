import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { formatShareText } from '../../domain/shopping/format'
import { useFormatOptions } from '../useFormatOptions'

/** @returns {(sections: import('../../domain/shopping/sections').ShoppingSection[]) => Promise<void>} */
export function useShareList() {
  const { sharing } = useServices().adapters
  const formatOptions = useFormatOptions()
  const showToast = useToast()

  return async sections => {
    try {
      await sharing.shareText(formatShareText(sections, formatOptions))
    } catch {
      showToast('Couldn’t share your list. Try again.')
    }
  }
}
