import { useCallback, useMemo, useRef, useState } from 'react'
import { AnnouncerContext } from '../../context/AnnouncerContext'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { useIsScreenReaderEnabled } from '../../hooks/cooking/useIsScreenReaderEnabled'
import { useUtterance } from '../../hooks/cooking/useUtterance'

/**
 * Speaks everything that is not a step, such as timer alerts and replies, one message at a time. Step reading and the
 * microphone wait while isAnnouncing. When speech fails, a message's failureText is shown as a toast.
 */
export function AnnouncerProvider({ children }) {
  const { screenReader } = useServices().adapters
  const showToast = useToast()
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  const [queue, setQueue] = useState([])
  const lastIdRef = useRef(0)
  const [announcement] = queue
  const isAnnouncing = queue.length > 0

  function handleDone() {
    setQueue(queued => queued.filter(({ id }) => id !== announcement.id))
  }

  function handleError() {
    showToast(announcement.failureText)
    handleDone()
  }

  useUtterance(isAnnouncing ? { ...announcement, onDone: handleDone, onError: handleError } : null)

  const enqueueText = useCallback((text, failureText = text) => {
    const id = ++lastIdRef.current
    setQueue(queued => [...queued, { id, text, failureText }])
  }, [])
  const announce = isScreenReaderEnabled ? screenReader.announce : enqueueText
  const cancelAnnouncements = useCallback(() => setQueue([]), [])

  const announcer = useMemo(
    () => ({ announce, cancelAnnouncements, isAnnouncing, isScreenReaderEnabled }),
    [announce, cancelAnnouncements, isAnnouncing, isScreenReaderEnabled],
  )
  return <AnnouncerContext value={announcer}>{children}</AnnouncerContext>
}
