import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { useServices } from '../../context/ServicesContext'

/**
 * @param {() => Promise<void>} flushSave Stores the draft at once.
 * @returns problem is 'denied', 'unavailable' or 'unreadable' when the last pick, from source, failed.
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

  const pick = useMutation({
    async mutationFn({ source, isRecovery }) {
      const { uri, problem = null } = await (isRecovery ? photoPicker.recoverPhoto() : openPicker(source))
      if (uri) {
        field.onChange(await drafts.importPhoto(uri))
      }
      return problem
    },
    onSettled: () => setValue('isPickingPhoto', false),
  })
  const { mutate: startPick } = pick

  useEffect(() => {
    if (getValues('isPickingPhoto')) {
      startPick({ isRecovery: true })
    }
  }, [getValues, startPick])

  return {
    photo: field.value,
    error: fieldState.error?.message,
    isBusy: pick.isPending,
    problem: pick.isError ? 'unreadable' : pick.data,
    source: pick.variables?.source,
    pickPhoto: source => startPick({ source }),
  }
}
