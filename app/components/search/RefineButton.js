import { formatCount } from '../../domain/text'
import { IconButton } from '../core/IconButton'

/** @param {{ search: import('../../hooks/search/useSearch').Search }} props Also takes the props of IconButton. */
export function RefineButton({ search, ...buttonProps }) {
  const filterCount = search.filterChips.length

  return (
    <IconButton
      icon='tune-variant'
      label={filterCount > 0 ? `Refine, ${formatCount(filterCount, 'filter')} on` : 'Refine'}
      badgeCount={filterCount}
      onPress={() => search.openRefineSheet('filters')}
      {...buttonProps}
    />
  )
}
