import { useScrollToTop } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { List } from '../core/List'
import { NoResults } from './NoResults'
import { ResultsHeader } from './ResultsHeader'

/**
 * The results of a search, under its chips and toolbar. Also takes the props of List.
 *
 * @param {{ search: import('../../hooks/search/useSearch').Search, suggestions?: React.ReactNode }} props
 */
export function ResultList({ search, suggestions, ...listProps }) {
  const listRef = useRef(null)
  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current.scrollToTop({ animated: false })
  }, [search.result])

  return (
    <List
      ref={listRef}
      data={search.result.recipes}
      keyboardDismissMode='on-drag'
      contentStyle={styles.content}
      ListHeaderComponent={<ResultsHeader search={search}>{suggestions}</ResultsHeader>}
      ListEmptyComponent={<NoResults search={search} />}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
})
