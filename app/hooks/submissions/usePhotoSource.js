import { useMemo } from 'react'
import { buildAuthHeaders } from '../../api/createApiClient'
import { useServices } from '../../context/ServicesContext'
import { useSession } from '../account/useSession'

/** @returns The image source of a draft's file, or of a server path with the token that an unpublished photo needs. */
export function usePhotoSource({ fileName, photoUri }) {
  const { adapters, apiClient } = useServices()
  const { token } = useSession()

  return useMemo(() => {
    if (fileName) {
      return { uri: adapters.photoFiles.getUri(fileName) }
    }
    // getUri always starts with the server's address, so the token cannot reach another host.
    return photoUri ? { uri: apiClient.getUri({ url: photoUri }), headers: buildAuthHeaders(token) } : null
  }, [adapters, apiClient, fileName, photoUri, token])
}
