import { useMutation } from '@tanstack/react-query'
import { createReport } from '../../api/community'
import { useServices } from '../../context/ServicesContext'

/** @returns A mutation that takes the reason. */
export function useRecipeReport(recipe) {
  const { apiClient } = useServices()
  return useMutation({ mutationFn: reason => createReport(apiClient, recipe.id, reason) })
}
