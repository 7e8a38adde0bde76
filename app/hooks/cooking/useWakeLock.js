import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'

export function useWakeLock(isHeld) {
  const { wakeLock } = useServices().adapters

  useEffect(() => {
    if (isHeld) {
      wakeLock.acquire()
      return () => {
        wakeLock.release()
      }
    }
  }, [isHeld, wakeLock])
}
