export function ExclusionBanner() {
  return null
}
