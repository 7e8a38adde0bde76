import { useMemo } from 'react'
import { useServices } from '../../context/ServicesContext'
import { Photo } from '../core/Photo'

/** The photo of a recipe, appliance, article or tag, from the device when it is there. */
export function CatalogPhoto({ item, isThumbnail = false, style }) {
  const { images } = useServices()
  const { photoUri } = item
  const remoteUri = isThumbnail ? item.thumbnailUri : photoUri
  const source = useMemo(() => images.getSource(photoUri, remoteUri), [images, photoUri, remoteUri])

  return <Photo source={source} recyclingKey={photoUri} style={style} />
}
