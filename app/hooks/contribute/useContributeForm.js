import { toNestErrors } from '@hookform/resolvers'
import { useEffect, useMemo, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useServices } from '../../context/ServicesContext'
import { useToast } from '../../context/ToastContext'
import { findFirstErrorPath, validateForm } from '../../domain/community/validateForm'
import { getSaveErrorMessage } from '../../domain/getSaveErrorMessage'
import { useAutosave } from './useAutosave'
import { useValuesChange } from './useValuesChange'

function buildFormErrors(messagesByPath) {
  const entries = Object.entries(messagesByPath).map(([path, message]) => [path, { type: 'validate', message }])
  return toNestErrors(Object.fromEntries(entries), { fields: {} })
}

function resolveForm(values) {
  return { values, errors: buildFormErrors(validateForm(values)) }
}

/**
 * @param {import('../../domain/community/outboxItems').OutboxItem} draft Must keep its identity.
 * @param {(firstErrorPath: string) => void} onInvalid
 */
export function useContributeForm(draft, onInvalid) {
  const { adapters, outbox } = useServices()
  const showToast = useToast()
  const serverErrors = useMemo(() => buildFormErrors(draft.refusal?.fieldErrors ?? {}), [draft])
  const form = useForm({
    defaultValues: draft.values,
    errors: serverErrors,
    resolver: resolveForm,
    shouldFocusError: false,
  })
  const { isSubmitted, isSubmitting } = form.formState
  const { saveStatus, flushSave } = useAutosave(form, draft)
  const [isQueued, setIsQueued] = useState(false)

  useEffect(() => outbox.lockItem(draft.id), [outbox, draft])
  // The whole form is validated, because an edit of a row can also resolve the error of its list.
  useValuesChange(form, (_, fieldPath) => (isSubmitted ? form.trigger() : form.clearErrors(fieldPath)))

  async function queueRecipe(values) {
    try {
      // A draft save that ran later would take the recipe out of the queue.
      await flushSave()
      await outbox.submitItem({ ...draft, values })
      adapters.haptics.signalSuccess()
      setIsQueued(true)
    } catch (error) {
      showToast(getSaveErrorMessage('Your recipe', error))
    }
  }

  function reportErrors() {
    adapters.haptics.signalAlert()
    onInvalid(findFirstErrorPath(validateForm(form.getValues())))
  }

  const submitForm = form.handleSubmit(queueRecipe, reportErrors)
  return { form, saveStatus, flushSave, isSubmitting, isQueued, submitForm }
}
