import { validateDisplayName } from '../../domain/community/validateText'
import { useSetDisplayName } from '../../hooks/account/useSession'
import { TextForm } from '../community/TextForm'

/** Takes the props of TextForm. */
export function DisplayNameForm({ onSaved, ...formProps }) {
  const setDisplayName = useSetDisplayName()

  return (
    <TextForm
      label='Display name'
      autoCapitalize='words'
      autoComplete='nickname'
      autoCorrect={false}
      validateText={validateDisplayName}
      onSubmit={displayName => setDisplayName(displayName).then(onSaved)}
      {...formProps}
    />
  )
}
