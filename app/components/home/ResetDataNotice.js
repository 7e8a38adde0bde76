import { useServices } from '../../context/ServicesContext'
import { Notice } from '../core/Notice'

export function ResetDataNotice() {
  const { collections } = useServices()

  if (!collections.hasResetUnparsableData()) {
    return null
  }
  return <Notice tone='warning'>Some saved data on this phone was damaged, so one of your lists starts empty.</Notice>
}
