import { useEffect, useEffectEvent } from 'react'

/**
 * Calls onChange after each edit of a react-hook-form form, without rendering the caller.
 *
 * @param {(values: object, fieldPath?: string) => void} onChange Receives its own copy of the values.
 */
export function useValuesChange(form, onChange) {
  const handleChange = useEffectEvent(onChange)

  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues())

    // The form changes its rows in place, and also notifies when a field array mounts, which is no edit.
    function handleNotification({ values, name }) {
      const json = JSON.stringify(values)
      if (json !== previousJson) {
        previousJson = json
        handleChange(JSON.parse(json), name)
      }
    }
    return form.subscribe({ formState: { values: true }, callback: handleNotification })
  }, [form])
}
