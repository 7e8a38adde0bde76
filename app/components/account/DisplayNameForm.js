import { useServices } from '../../context/ServicesContext'
import { validateDisplayName } from '../../domain/community/validateText'
import { TextForm } from '../community/TextForm'

/** Takes the props of TextForm. */
export function DisplayNameForm({ onSaved, ...formProps }) {
  const { session } = useServices()

  return (
    <TextForm
      label='Display name'
      autoCapitalize='words'
      autoComplete='nickname'
      autoCorrect={false}
      validateText={validateDisplayName}
      onSubmit={displayName => session.setDisplayName(displayName).then(onSaved)}
      {...formProps}
    />
  )
}
