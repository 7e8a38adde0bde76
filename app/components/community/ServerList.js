import { useState } from 'react'
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native'
import { getErrorMessage } from '../../domain/community/errorMessages'
import { useIsOnline } from '../../hooks/useIsOnline'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { EmptyState } from '../core/EmptyState'
import { ErrorState } from '../core/ErrorState'
import { List } from '../core/List'
import { Notice } from '../core/Notice'
import { ScrollContent } from '../core/ScrollContent'
import { Skeleton } from '../core/Skeleton'

/** Spins only for a pull, not for a refetch in the background, nor while a refetch waits for a connection. */
function useRefreshControl(query) {
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh() {
    setIsRefreshing(true)
    await query.refetch()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && !query.isPaused}
      tintColor={colors.accentStrong}
      colors={[colors.accentStrong]}
      onRefresh={handleRefresh}
    />
  )
}

function UnloadedState({ query, skeleton = <Skeleton /> }) {
  const isOnline = useIsOnline()

  if (isOnline && !query.isError) {
    return skeleton
  }
  return (
    <ScrollContent>
      {isOnline ? (
        <ErrorState title='This didn’t load' message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />
      ) : (
        <EmptyState
          icon='cloud-off-outline'
          title='You’re offline'
          message='This page will load as soon as you’re connected again.'
        />
      )}
    </ScrollContent>
  )
}

function StaleBanner({ query, offlineMessage }) {
  const isOnline = useIsOnline()
  const retryRequest = query.isFetchNextPageError ? query.fetchNextPage : query.refetch

  if (!isOnline) {
    return (
      <Notice isBanner tone='warning' icon='cloud-off-outline'>
        {offlineMessage}
      </Notice>
    )
  }
  if (!query.isError) {
    return null
  }
  return (
    <Notice
      isBanner
      tone='warning'
      action={{ label: 'Try again', disabled: query.isFetching, onPress: () => retryRequest() }}
    >
      Couldn’t update this list.
    </Notice>
  )
}

/**
 * A list of server data with its loading, error, offline and empty states, pull to refresh and paging. Also takes the
 * props of List.
 *
 * @param {object} props
 * @param {object} props.query The result of useQuery or useInfiniteQuery.
 * @param {object[]} [props.items] What to list, when that differs from the query's data.
 * @param {object} props.emptyState Props of EmptyState.
 * @param {string} props.offlineMessage Shown above a saved list.
 */
export function ServerList({ query, items = query.data ?? [], emptyState, skeleton, offlineMessage, ...listProps }) {
  const refreshControl = useRefreshControl(query)

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage()
    }
  }

  if (items.length === 0 && (query.data === undefined || query.isFetchingNextPage)) {
    return <UnloadedState query={query} skeleton={skeleton} />
  }
  return (
    <>
      <StaleBanner query={query} offlineMessage={offlineMessage} />
      {items.length === 0 ? (
        <ScrollContent refreshControl={refreshControl}>
          <EmptyState {...emptyState} />
        </ScrollContent>
      ) : (
        <List
          data={items}
          refreshControl={refreshControl}
          ListFooterComponent={
            query.isFetchingNextPage ? <ActivityIndicator color={colors.accentStrong} style={styles.spinner} /> : null
          }
          onEndReached={handleEndReached}
          {...listProps}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.gutter },
})
