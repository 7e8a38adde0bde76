import { useIsModerator } from '../../hooks/account/useSession'
import { SignInGate } from '../account/SignInGate'
import { EmptyState } from '../core/EmptyState'
import { Header } from '../core/Header'
import { Screen } from '../core/Screen'
import { ScrollContent } from '../core/ScrollContent'

function ModeratorsOnly() {
  return (
    <Screen>
      <Header title='Moderation' />
      <ScrollContent>
        <EmptyState
          icon='shield-lock-outline'
          title='For moderators only'
          message='This account can’t review recipes.'
        />
      </ScrollContent>
    </Screen>
  )
}

export function ModeratorGate({ children }) {
  const isModerator = useIsModerator()

  return (
    <SignInGate title='Sign in to moderate' reason='Reviewing recipes takes a moderator’s account.'>
      {isModerator ? children : <ModeratorsOnly />}
    </SignInGate>
  )
}
