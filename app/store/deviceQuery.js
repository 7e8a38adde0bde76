/** Options of a query whose source is the device: it works offline and changes only when the app writes it. */
export function createDeviceQuery(name, queryFn) {
  return {
    queryKey: ['device', name],
    queryFn,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
    retry: false,
    // Changes already keep the identity of untouched items, which memoized rows depend on.
    structuralSharing: false,
  }
}
