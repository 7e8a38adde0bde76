import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { hasContent } from '../../domain/community/formValues'
import { useValuesChange } from './useValuesChange'

const SAVE_DELAY_MS = 400
const MAX_SAVE_DELAY_MS = 2000

/**
 * Stores every change of form as a draft: after a pause in typing, on leaving the form and on leaving the app.
 *
 * @returns {{ saveStatus: 'idle' | 'saved' | 'failed', flushSave: () => Promise<void> }}
 */
export function useAutosave(form, draft) {
  const { adapters, drafts } = useServices()
  const showToast = useToast()
  const [saveStatus, setSaveStatus] = useState('idle')

  const scheduleSave = useMemo(() => {
    async function saveValues(values) {
      const item = { ...draft, status: 'draft', values, refusal: null }
      try {
        await (hasContent(values) ? drafts.saveItem(item) : drafts.removeItem(item.id))
        setSaveStatus(hasContent(values) ? 'saved' : 'idle')
      } catch {
        setSaveStatus('failed')
        showToast('Your draft wasn’t saved. Check your phone’s free space.')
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
