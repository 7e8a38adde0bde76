import { StyleSheet } from 'react-native'
import { SignInGate } from '../components/account/SignInGate'
import { TextForm } from '../components/community/TextForm'
import { EmptyState } from '../components/core/EmptyState'
import { FormScrollView } from '../components/core/FormScrollView'
import { Header } from '../components/core/Header'
import { Introduction } from '../components/core/Introduction'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { validateReason } from '../domain/community/validateText'
import { useRecipeReport } from '../hooks/community/useRecipeReport'
import * as spacing from '../style/spacing'

const REASON_PRESETS = ['Unsafe advice', 'Offensive', 'Spam or advertising', 'Copied from someone else']

function ReportForm({ recipe, onDone }) {
  const report = useRecipeReport(recipe)

  if (report.isSuccess) {
    return (
      <ScrollContent>
        <EmptyState
          icon='shield-check-outline'
          title='Thanks for telling us'
          message='A moderator will look at this recipe.'
          action={{ label: 'Back to the recipe', onPress: onDone }}
        />
      </ScrollContent>
    )
  }
  return (
    <FormScrollView contentStyle={styles.content}>
      <Introduction
        label={`By ${recipe.authorName}`}
        title={recipe.name}
        titleVariant='title'
        description='Tell the moderators what’s wrong. The author won’t know who reported it.'
      />
      <TextForm
        label='Reason'
        placeholder='What’s wrong with this recipe?'
        multiline
        presets={REASON_PRESETS}
        submitLabel='Send report'
        validateText={validateReason}
        onSubmit={report.mutateAsync}
      />
    </FormScrollView>
  )
}

export function ReportScreen({ navigation, route }) {
  return (
    <SignInGate title='Sign in to report' reason='Reports come from accounts, so that moderators can trust them.'>
      <Screen>
        <Header title='Report recipe' exit='close' />
        <ReportForm recipe={route.params.recipe} onDone={() => navigation.goBack()} />
      </Screen>
    </SignInGate>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter },
})
