import { useMutation } from '@tanstack/react-query'
import { useServices } from '../../context/ServicesContext'

/** @returns A mutation that takes `{ email, code }`. */
export function useSignIn() {
  const { session } = useServices()
  return useMutation({ mutationFn: session.signIn })
}
