import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { requestCode } from '../../api/account'
import { useServices } from '../../context/ServicesContext'

const RESEND_DELAY_SEC = 30

/** @returns The mutation that emails a code to an address, with the time from which it can be repeated. */
export function useCodeRequest() {
  const { apiClient } = useServices()
  const [resendAtMs, setResendAtMs] = useState(0)
  const delayResend = delaySec => setResendAtMs(Date.now() + delaySec * 1000)

  const mutation = useMutation({
    mutationFn: email => requestCode(apiClient, email),
    onSuccess: () => delayResend(RESEND_DELAY_SEC),
    onError: error => delayResend(error.retryAfterSec ?? 0),
  })
  return { ...mutation, resendAtMs }
}
