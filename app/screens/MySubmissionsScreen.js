import { useState } from 'react'
import { SignInGate } from '../components/account/SignInGate'
import { ContributeButton } from '../components/community/ContributeButton'
import { ServerList } from '../components/community/ServerList'
import { Header } from '../components/core/Header'
import { Screen } from '../components/core/Screen'
import { SubmissionCard } from '../components/submissions/SubmissionCard'
import { SubmissionOptions } from '../components/submissions/SubmissionOptions'
import { useOwnSubmissions } from '../hooks/submissions/useOwnSubmissions'
import { useShowSubmission } from '../hooks/submissions/useShowSubmission'
import { useToday } from '../hooks/useToday'
import * as artwork from '../style/artwork'

function SubmissionList({ onContribute }) {
  const { query, rows } = useOwnSubmissions()
  const showSubmission = useShowSubmission()
  const today = useToday()
  // An id, so that the menu follows a change of status while it is open.
  const [selectedId, setSelectedId] = useState(null)
  const selectedRow = rows.find(row => row.id === selectedId)

  return (
    <>
      <ServerList
        query={query}
        items={rows}
        offlineMessage='You’re offline. Queued recipes send by themselves.'
        emptyState={{
          photos: [artwork.curry, artwork.tamales, artwork.steak],
          title: 'No recipes yet',
          message: 'Your drafts and the recipes you send will be here.',
          action: { label: 'Contribute a recipe', onPress: onContribute },
        }}
        renderItem={({ item }) => (
          <SubmissionCard
            row={item}
            today={today}
            onOpen={() => showSubmission(item)}
            onShowOptions={() => setSelectedId(item.id)}
          />
        )}
      />
      {selectedRow && (
        <SubmissionOptions
          row={selectedRow}
          onOpen={() => showSubmission(selectedRow)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  )
}

export function MySubmissionsScreen({ navigation }) {
  return (
    <SignInGate title='Sign in to see your recipes' reason='Your drafts and submissions belong to your account.'>
      <Screen>
        <Header title='My Submissions' actions={<ContributeButton />} hasBareIcon />
        <SubmissionList onContribute={() => navigation.navigate('Contribute')} />
      </Screen>
    </SignInGate>
  )
}
