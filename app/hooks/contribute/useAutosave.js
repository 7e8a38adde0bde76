import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { applyEdit } from '../../domain/community/outboxItems'
import { getSaveErrorMessage } from '../../domain/getSaveErrorMessage'
import { useValuesChange } from './useValuesChange'

const SAVE_DELAY_MS = 400
const MAX_SAVE_DELAY_MS = 2000

/**
 * Stores every change of form: after a pause in typing, on leaving the form and on leaving the app.
 *
 * @returns {{ saveStatus: 'idle' | 'saved' | 'failed', flushSave: () => Promise<void> }}
 */
export function useAutosave(form, draft) {
  const { adapters, drafts } = useServices()
  const showToast = useToast()
  const [saveStatus, setSaveStatus] = useState('idle')

  const scheduleSave = useMemo(() => {
    async function saveValues(values) {
      const item = applyEdit(draft, values)
      try {
        await (item ? drafts.saveItem(item) : drafts.removeItem(draft.id))
        setSaveStatus(item?.status === 'draft' ? 'saved' : 'idle')
      } catch (error) {
        setSaveStatus('failed')
        showToast(getSaveErrorMessage('Your recipe', error))
      }
    }
    return debounce(saveValues, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS })
  }, [draft, drafts, showToast])

  useValuesChange(form, values => scheduleSave(values))

  useEffect(() => {
    const unsubscribe = adapters.appState.subscribe(scheduleSave.flush)
    return () => {
      unsubscribe()
      scheduleSave.flush()
    }
  }, [adapters, scheduleSave])

  return { saveStatus, flushSave: scheduleSave.flush }
}
