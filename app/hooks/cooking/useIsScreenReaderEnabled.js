import { useEffect, useState } from 'react'
import { useServices } from '../../context/ServicesContext'

/** @returns {boolean | null} null until the system has answered. */
export function useIsScreenReaderEnabled() {
  const { screenReader } = useServices().adapters
  const [isEnabled, setIsEnabled] = useState(null)

  useEffect(() => {
    screenReader.isEnabled().then(setIsEnabled)
    return screenReader.subscribe(setIsEnabled)
  }, [screenReader])

  return isEnabled
}
