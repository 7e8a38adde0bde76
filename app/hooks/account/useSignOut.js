import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { useOutboxItems } from '../contribute/useOutbox'

export function useSignOut() {
  const { session } = useServices()
  const showToast = useToast()
  const hasUnsentItems = useOutboxItems().some(item => item.status !== 'withdrawn')

  return async function signOut() {
    await session.signOut()
    showToast(hasUnsentItems ? 'Signed out. Your unsent recipes will be here when you sign in again.' : 'Signed out')
  }
}
