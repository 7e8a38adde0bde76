import { useState } from 'react'
import { ServerList } from '../components/community/ServerList'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { SegmentedControl } from '../components/core/SegmentedControl'
import { ModeratorGate } from '../components/moderation/ModeratorGate'
import { ReviewCard } from '../components/moderation/ReviewCard'
import { useModerationQueues } from '../hooks/community/useModeration'
import { useToday } from '../hooks/useToday'

const QUEUES = {
  pending: {
    label: 'Pending',
    buildReview: submission => ({ submission }),
    emptyState: { icon: 'check-all', title: 'All caught up', message: 'New recipes appear here as they arrive.' },
  },
  reported: {
    label: 'Reported',
    buildReview: report => ({ report, submission: report.submission }),
    emptyState: { icon: 'flag-outline', title: 'No reports', message: 'Recipes that cooks report appear here.' },
  },
}

function formatQueueLabel(label, { data = [], hasNextPage }) {
  const suffix = hasNextPage ? '+' : ''
  return data.length > 0 ? `${label} · ${data.length}${suffix}` : label
}

function ModerationQueues() {
  const queries = useModerationQueues()
  const today = useToday()
  const [queueName, setQueueName] = useState('pending')
  const { buildReview, emptyState } = QUEUES[queueName]
  const options = Object.entries(QUEUES).map(([name, { label }]) => ({
    value: name,
    label: formatQueueLabel(label, queries[name]),
  }))

  return (
    <Screen>
      <Header title='Moderation'>
        <SegmentedControl label='Queue' options={options} value={queueName} onChange={setQueueName} />
      </Header>
      <ServerList
        key={queueName}
        query={queries[queueName]}
        offlineMessage='You’re offline. Connect to review recipes.'
        emptyState={emptyState}
        // The visible cards stay in place when another moderator reviews an earlier one.
        maintainVisibleContentPosition={{ disabled: false }}
        renderItem={({ item }) => <ReviewCard review={buildReview(item)} today={today} />}
      />
    </Screen>
  )
}

export function ModerationScreen() {
  return (
    <ModeratorGate>
      <ModerationQueues />
    </ModeratorGate>
  )
}
