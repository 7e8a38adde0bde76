import { EmptyState } from './EmptyState'

export function ErrorState({ title = 'Something went wrong', message, onRetry }) {
  return (
    <EmptyState
      icon='pot-steam-outline'
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  )
}
