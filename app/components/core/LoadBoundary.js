import { useQueryClient } from '@tanstack/react-query'
import { Suspense } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { ErrorState } from './ErrorState'
import { Header } from './Header'
import { Screen } from './Screen'
import { ScrollContent } from './ScrollContent'
import { Skeleton } from './Skeleton'

function hasFailedFirstRead({ state }) {
  return state.status === 'error' && state.data === undefined
}

function FallbackScreen({ exit, children }) {
  return (
    <Screen>
      <Header title='Braise' exit={exit} />
      {children}
    </Screen>
  )
}

/**
 * Shows a skeleton while its children read device data, and a retry when a read or a render fails.
 *
 * @param {{ exit: 'back' | 'none' }} props
 */
export function LoadBoundary({ exit, children }) {
  const queryClient = useQueryClient()
  const resetFailedQueries = () => queryClient.resetQueries({ predicate: hasFailedFirstRead })

  function renderError({ resetErrorBoundary }) {
    return (
      <FallbackScreen exit={exit}>
        <ScrollContent>
          <ErrorState message='This page didn’t open. Nothing you saved was changed.' onRetry={resetErrorBoundary} />
        </ScrollContent>
      </FallbackScreen>
    )
  }

  const skeletonScreen = (
    <FallbackScreen exit={exit}>
      <Skeleton />
    </FallbackScreen>
  )

  return (
    <ErrorBoundary fallbackRender={renderError} onReset={resetFailedQueries}>
      <Suspense fallback={skeletonScreen}>{children}</Suspense>
    </ErrorBoundary>
  )
}
