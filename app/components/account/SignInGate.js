import { useState } from 'react'
import { validateEmail } from '../../domain/community/validateText'
import { useCodeRequest } from '../../hooks/account/useCodeRequest'
import { useSession } from '../../hooks/account/useSession'
import { useIsOnline } from '../../hooks/useIsOnline'
import * as colors from '../../style/colors'
import { TextForm } from '../community/TextForm'
import { Notice } from '../core/Notice'
import { Text } from '../core/Text'
import { CodeStep } from './CodeStep'
import { DisplayNameForm } from './DisplayNameForm'
import { SignInPage } from './SignInPage'

function EmailStep({ title, reason, initialEmail, onSubmit }) {
  const isOnline = useIsOnline()

  return (
    <SignInPage title={title} description={reason}>
      {!isOnline && (
        <Notice tone='warning' icon='cloud-off-outline'>
          You’re offline. Connect to sign in.
        </Notice>
      )}
      <TextForm
        label='Email'
        initialText={initialEmail}
        placeholder='you@example.com'
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        submitLabel='Send me a code'
        validateText={validateEmail}
        onSubmit={onSubmit}
      />
      <Text variant='caption' color={colors.textSecondary} isCentered>
        No password needed. Your email stays private.
      </Text>
    </SignInPage>
  )
}

function CredentialSteps({ title, reason }) {
  const [{ email, hasCode }, setProgress] = useState({ email: '', hasCode: false })
  const codeRequest = useCodeRequest()

  async function sendCode(typedEmail) {
    await codeRequest.mutateAsync(typedEmail)
    setProgress({ email: typedEmail, hasCode: true })
  }

  if (!hasCode) {
    return <EmailStep title={title} reason={reason} initialEmail={email} onSubmit={sendCode} />
  }
  return (
    <CodeStep email={email} codeRequest={codeRequest} onChangeEmail={() => setProgress({ email, hasCode: false })} />
  )
}

function NameStep() {
  return (
    <SignInPage title='What should we call you?' description='This name appears on the recipes you contribute.'>
      <DisplayNameForm autoFocus submitLabel='Continue' />
    </SignInPage>
  )
}

/**
 * Shows sign-in in place of children until there is an account with a display name.
 *
 * @param {{ title: string, reason: string }} props reason says why the screen needs an account.
 */
export function SignInGate({ title, reason, children }) {
  const { profile } = useSession()

  if (!profile) {
    return <CredentialSteps title={title} reason={reason} />
  }
  return profile.displayName === null ? <NameStep /> : children
}
