import { GoBack } from '../components/account/GoBack'
import { SignInGate } from '../components/account/SignInGate'

export function SignInScreen() {
  return (
    <SignInGate title='Sign in' reason='With an account, you can contribute your own recipes for other cooks to try.'>
      <GoBack />
    </SignInGate>
  )
}
