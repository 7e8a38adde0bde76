import { useEffect } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { SignInGate } from '../components/account/SignInGate'
import { RecipeFields } from '../components/contribute/RecipeFields'
import { SaveStatus } from '../components/contribute/SaveStatus'
import { UnsavedDraftGuard } from '../components/contribute/UnsavedDraftGuard'
import { Button } from '../components/core/Button'
import { Footer } from '../components/core/Footer'
import { FormScrollView } from '../components/core/FormScrollView'
import { Header } from '../components/core/Header'
import { Notice } from '../components/core/Notice'
import { Screen } from '../components/core/Screen'
import { FieldAnchorContext } from '../context/FieldAnchorContext'
import { useContributeForm } from '../hooks/contribute/useContributeForm'
import { useFieldAnchors } from '../hooks/contribute/useFieldAnchors'
import { useInitialDraft } from '../hooks/contribute/useInitialDraft'
import * as spacing from '../style/spacing'

function DraftNotice({ draft, rejectedSubmission }) {
  if (draft.refusal) {
    return <Notice tone='error'>{draft.refusal.message}</Notice>
  }
  if (draft.status === 'queued') {
    return <Notice tone='warning'>This recipe is queued. If you change it, submit it again.</Notice>
  }
  if (draft.id === rejectedSubmission?.id) {
    return (
      <Notice tone='warning' icon='message-text-outline'>
        From the moderator: {rejectedSubmission.rejectReason}
      </Notice>
    )
  }
  return null
}

function ContributeForm({ navigation, params = {} }) {
  const draft = useInitialDraft(params)
  const { scrollViewRef, contentRef, registerAnchor, scrollToAnchor } = useFieldAnchors()
  const { form, saveStatus, flushSave, isSubmitting, isQueued, submitForm } = useContributeForm(draft, scrollToAnchor)
  const isPickingPhoto = useWatch({ control: form.control, name: 'isPickingPhoto' })

  useEffect(() => {
    if (isQueued) {
      navigation.popTo('MySubmissions')
    }
  }, [isQueued, navigation])

  return (
    <Screen>
      <Header title='Contribute' exit='close' actions={<SaveStatus status={saveStatus} />} />
      {/* The keyboard covers Submit, and on iOS a multiline field has no key that closes it. */}
      <FormScrollView ref={scrollViewRef} keyboardDismissMode='interactive'>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <DraftNotice draft={draft} rejectedSubmission={params.rejectedSubmission} />
          <FormProvider {...form}>
            <FieldAnchorContext value={registerAnchor}>
              <RecipeFields flushSave={flushSave} />
            </FieldAnchorContext>
          </FormProvider>
          <Notice
            icon='shield-check-outline'
            action={{ label: 'Guidelines', onPress: () => navigation.navigate('About') }}
          >
            Every recipe is reviewed.
          </Notice>
        </View>
      </FormScrollView>
      <Footer>
        <Button
          label='Submit recipe'
          disabled={isPickingPhoto}
          isLoading={isSubmitting || isQueued}
          onPress={submitForm}
        />
      </Footer>
      {saveStatus === 'failed' && !isQueued && <UnsavedDraftGuard />}
    </Screen>
  )
}

export function ContributeScreen({ navigation, route }) {
  return (
    <SignInGate
      title='Sign in to contribute'
      reason='An account puts your name on your recipe and lets you follow its review.'
    >
      <ContributeForm navigation={navigation} params={route.params} />
    </SignInGate>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
})
