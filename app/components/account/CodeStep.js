import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { getErrorMessage } from '../../domain/community/errorMessages'
import { CODE_LENGTH } from '../../domain/community/signInCode'
import { formatClock } from '../../domain/text'
import { useSignIn } from '../../hooks/account/useSignIn'
import { useSecondsUntil } from '../../hooks/useSecondsUntil'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Button } from '../core/Button'
import { FieldError } from '../core/FieldError'
import { Span, Text } from '../core/Text'
import { TextButton } from '../core/TextButton'
import { CodeInput } from './CodeInput'
import { SignInPage } from './SignInPage'

function ResendButton({ codeRequest, onPress }) {
  const remainingSec = useSecondsUntil(codeRequest.resendAtMs)

  if (remainingSec === 0) {
    return <TextButton label='Send a new code' disabled={codeRequest.isPending} onPress={onPress} />
  }
  return (
    <Text variant='caption' color={colors.textSecondary}>
      Send again in {formatClock(remainingSec)}
    </Text>
  )
}

/** @param {{ codeRequest: ReturnType<typeof import('../../hooks/account/useCodeRequest').useCodeRequest> }} props */
export function CodeStep({ email, codeRequest, onChangeEmail }) {
  const [code, setCode] = useState('')
  const signIn = useSignIn()
  const error = signIn.error ?? codeRequest.error

  function submitCode(completeCode) {
    // A refused code is cleared for the next attempt; after a network error it can be sent again.
    signIn.mutate({ email, code: completeCode }, { onError: ({ isRefusal }) => isRefusal && setCode('') })
  }

  function handleCodeChange(nextCode) {
    setCode(nextCode)
    if (nextCode.length === CODE_LENGTH && nextCode !== code && !signIn.isPending) {
      submitCode(nextCode)
    }
  }

  function handleResend() {
    setCode('')
    signIn.reset()
    codeRequest.mutate(email)
  }

  const description = (
    <>
      We sent a {CODE_LENGTH}-digit code to{' '}
      <Span isBold color={colors.textPrimary}>
        {email}
      </Span>
      . It works for 10 minutes.
    </>
  )

  return (
    <SignInPage title='Check your email' description={description}>
      <View style={styles.field}>
        <CodeInput code={code} isInvalid={signIn.isError && code === ''} onChange={handleCodeChange} />
        <FieldError message={error && getErrorMessage(error)} />
      </View>
      <View style={styles.field}>
        <Button
          label='Sign in'
          disabled={code.length < CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
        <View style={styles.links}>
          <ResendButton codeRequest={codeRequest} onPress={handleResend} />
          <TextButton label='Use another email' onPress={onChangeEmail} />
        </View>
      </View>
    </SignInPage>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
})
