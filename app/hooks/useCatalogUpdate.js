import { useMutation } from '@tanstack/react-query'
import { useServices } from '../context/ServicesContext'
import { useToast } from '../context/ToastContext'

const OUTCOME_MESSAGES = {
  updated: 'Your cookbook was updated.',
  failed: 'Couldn’t check for new recipes. Your cookbook still works.',
  current: 'Your cookbook is up to date.',
  offline: 'You’re offline. Connect to check for new recipes.',
}
const NOTABLE_OUTCOMES = ['updated', 'failed']

/** @param {{ isAutomatic?: boolean }} [options] An automatic check reports only an update or a failure. */
export function useCatalogUpdate({ isAutomatic = false } = {}) {
  const { adapters, catalogStore } = useServices()
  const showToast = useToast()

  const { mutate: checkForUpdate, isPending: isChecking } = useMutation({
    async mutationFn() {
      if (!(await adapters.network.checkConnection())) {
        return 'offline'
      }
      return (await catalogStore.update()) ? 'updated' : 'current'
    },
    onSettled(outcome = 'failed') {
      if (!isAutomatic || NOTABLE_OUTCOMES.includes(outcome)) {
        showToast(OUTCOME_MESSAGES[outcome])
      }
    },
  })

  return { checkForUpdate, isChecking }
}
