import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useServices } from '../../context/ServicesContext'

const PERMISSION_QUERY_KEY = ['notificationPermission']

/** @returns {boolean | undefined} Read again on each return to the app; undefined until the first answer. */
export function useNotificationPermission() {
  const { notifications } = useServices().adapters
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: notifications.hasPermission, networkMode: 'always' }).data
}

export function useRequestNotificationPermission() {
  const { notifications } = useServices().adapters
  const queryClient = useQueryClient()

  return async function requestNotificationPermission() {
    await notifications.requestPermission()
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY })
  }
}
