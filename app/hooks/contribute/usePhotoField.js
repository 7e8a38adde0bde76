import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { useServices } from '../../context/ServicesContext'

/**
 * @param {() => Promise<void>} flushSave Stores the draft at once.
 * @returns errorCode is 'denied', 'unavailable' or 'unreadable' when the last pick, from source, failed.
 */
export function usePhotoField(flushSave) {
  const { adapters, drafts } = useServices()
  const { photoPicker } = adapters
  const { getValues, setValue } = useFormContext()
  const { field, fieldState } = useController({ name: 'photo' })

  async function openPicker(source) {
    setValue('isPickingPhoto', true)
    await flushSave()
    return photoPicker.pickPhoto(source)
  }

  const pickMutation = useMutation({
    async mutationFn({ source, isRecovery }) {
      const { uri, errorCode = null } = await (isRecovery ? photoPicker.recoverPhoto() : openPicker(source))
      if (uri) {
        field.onChange(await drafts.importPhoto(uri))
      }
      return errorCode
    },
    onSettled: () => setValue('isPickingPhoto', false),
  })
  const { mutate: startPick } = pickMutation

  useEffect(() => {
    if (getValues('isPickingPhoto')) {
      startPick({ isRecovery: true })
    }
  }, [getValues, startPick])

  return {
    photo: field.value,
    error: fieldState.error?.message,
    isBusy: pickMutation.isPending,
    errorCode: pickMutation.isError ? 'unreadable' : pickMutation.data,
    source: pickMutation.variables?.source,
    pickPhoto: source => startPick({ source }),
  }
}
