import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { createAccountDeletion } from '../../store/community/createAccountDeletion'
import { erasePersonalData } from '../../store/community/erasePersonalData'

/** @returns A mutation that takes `{ includesAccount }`. */
export function useDataDeletion() {
  const services = useServices()
  const navigation = useNavigation()
  const showToast = useToast()
  const [deleteAccountAndData] = useState(() => createAccountDeletion(services))

  return useMutation({
    mutationFn: ({ includesAccount }) => (includesAccount ? deleteAccountAndData() : erasePersonalData(services)),
    // After a lost response, the account is already deleted and only the retry erases the device.
    retry: 1,
    retryDelay: 500,
    onSuccess(_, { includesAccount }) {
      // Mounted screens still hold personal state, such as the text of a search.
      navigation.reset({ routes: [{ name: 'Tabs' }] })
      showToast(includesAccount ? 'Your account and data were deleted.' : 'Your data was erased from this phone.')
    },
  })
}
