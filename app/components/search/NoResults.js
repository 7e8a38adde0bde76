import { StyleSheet, View } from 'react-native'
import { isQueryTooLong } from '../../domain/search/query/tokenizeQuery'
import { formatCount } from '../../domain/text'
import { useExclusions } from '../../hooks/exclusions/useExclusions'
import { useRelaxations } from '../../hooks/search/useRelaxations'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { EmptyState } from '../core/EmptyState'
import { IconDisc } from '../core/IconDisc'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { Text } from '../core/Text'

const TOO_LONG_STATE = {
  icon: 'text-long',
  title: 'That’s too long to search',
  message: 'Try a dish or a few ingredients.',
}
const NO_MATCH_STATE = { icon: 'magnify', title: 'No recipes found', message: 'Try another dish or ingredient.' }
const ALL_HIDDEN_STATE = {
  icon: 'eye-off-outline',
  title: 'Every match is hidden',
  message: 'Each has several things that you excluded.',
}

/** Shorter than an EmptyState, so that the first changes show above the keyboard and on a small phone. */
function RelaxationList({ icon, title, relaxations, onSubmit }) {
  const { removeExclusionWithUndo } = useExclusions()

  return (
    <View style={styles.relaxations}>
      <View style={styles.summary}>
        <IconDisc name={icon} size={28} diameter={52} />
        <View style={styles.text}>
          <Text variant='title' role='heading'>
            {title}
          </Text>
          <Text variant='caption' color={colors.textSecondary}>
            Here’s what you can try.
          </Text>
        </View>
      </View>
      <RowGroup>
        {relaxations.map(({ label, recipeCount, changes, removedExclusion }, index) => (
          <Row
            key={index}
            icon={removedExclusion ? 'eye-outline' : 'tune-variant'}
            label={label}
            hasChevron={false}
            description={formatCount(recipeCount, 'recipe')}
            onPress={() => (removedExclusion ? removeExclusionWithUndo(removedExclusion) : onSubmit(changes))}
          />
        ))}
      </RowGroup>
    </View>
  )
}

/** @param {{ search: import('../../hooks/search/useSearch').Search }} props */
export function NoResults({ search }) {
  const relaxations = useRelaxations(search.criteria)
  const isAllHidden = search.result.hiddenCount > 0

  function handleSubmit(changes) {
    // changes treat typed phrases as filters; submitting first lets the clear button remove those later.
    search.submitSearch()
    search.changeCriteria(changes)
  }

  if (relaxations.length > 0) {
    const { icon, title } = isAllHidden ? ALL_HIDDEN_STATE : NO_MATCH_STATE
    return <RelaxationList icon={icon} title={title} relaxations={relaxations} onSubmit={handleSubmit} />
  }
  if (isAllHidden) {
    const editAction = { label: 'Edit exclusions', onPress: () => search.openRefineSheet('exclusions') }
    return <EmptyState {...ALL_HIDDEN_STATE} action={editAction} />
  }

  const state = isQueryTooLong(search.criteria.query) ? TOO_LONG_STATE : NO_MATCH_STATE
  const clearAction = { label: 'Start over', onPress: () => search.changeCriteria({ query: '', filters: {} }) }
  return <EmptyState {...state} action={clearAction} />
}

const styles = StyleSheet.create({
  relaxations: { gap: spacing.gutter, paddingTop: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
