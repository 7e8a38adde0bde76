import { EmptyState } from './EmptyState'

export function ErrorState({ icon = 'pot-steam-outline', title = 'Something went wrong', message, onRetry }) {
  return <EmptyState icon={icon} title={title} message={message} action={{ label: 'Try again', onPress: onRetry }} />
}
