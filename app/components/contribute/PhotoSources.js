import { useServices } from '../../context/ServicesContext'
import { Notice } from '../core/Notice'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { Sheet } from '../core/Sheet'
import { useCloseAndRun } from '../core/useCloseAndRun'

const SOURCES = {
  camera: { icon: 'camera-outline', label: 'Take a photo', otherSource: 'gallery' },
  gallery: { icon: 'image-outline', label: 'Choose from gallery', otherSource: 'camera' },
}

function SourceRow({ source, onSelect }) {
  const { icon, label } = SOURCES[source]
  return <Row icon={icon} label={label} onPress={() => onSelect(source)} />
}

export function PhotoSourceSheet({ onSelect, onClose }) {
  const closeAndRun = useCloseAndRun(onClose)
  const handleSelect = source => closeAndRun(() => onSelect(source))

  return (
    <Sheet title='Photo of your dish' onClose={onClose}>
      <RowGroup>
        <SourceRow source='camera' onSelect={handleSelect} />
        <SourceRow source='gallery' onSelect={handleSelect} />
      </RowGroup>
    </Sheet>
  )
}

/** The error message for source, with a recovery action. */
export function PhotoError({ errorCode, source, onSelect }) {
  const { photoPicker } = useServices().adapters
  const isDenied = errorCode === 'denied'

  if (errorCode === 'unreadable') {
    return <Notice tone='warning'>That photo couldn’t be used. Try another one.</Notice>
  }
  return (
    <>
      <Notice tone='warning' icon='camera-off-outline'>
        {isDenied
          ? `Braise isn’t allowed to use your ${source}. It only needs it for the photo of your dish.`
          : `Your ${source} didn’t open.`}
      </Notice>
      <RowGroup>
        <SourceRow source={SOURCES[source].otherSource} onSelect={onSelect} />
        {isDenied && <Row icon='cog-outline' label='Open phone settings' onPress={() => photoPicker.openSettings()} />}
      </RowGroup>
    </>
  )
}
