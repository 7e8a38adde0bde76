import { StyleSheet, View } from 'react-native'
import { isQueryTooLong } from '../../domain/search/query/tokenizeQuery'
import { formatCount } from '../../domain/text'
import { useExclusions } from '../../hooks/search/useExclusions'
import { useRelaxations } from '../../hooks/search/useRelaxations'
import { EmptyState } from '../core/EmptyState'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'

const TOO_LONG_STATE = {
  icon: 'text-long',
  title: 'That’s too long to search',
  message: 'Try a few words, such as a dish or an ingredient.',
}
const NO_MATCH_STATE = {
  icon: 'magnify',
  title: 'No recipes found',
  message: 'Check the spelling, or try another dish or ingredient.',
}

function RelaxationList({ relaxations, onChangeCriteria }) {
  const { removeExclusion } = useExclusions()

  return (
    <View style={styles.relaxations}>
      <RowGroup>
        {relaxations.map(({ label, recipeCount, changes, removedExclusion }, index) => (
          <Row
            key={index}
            label={label}
            value={formatCount(recipeCount, 'recipe')}
            onPress={() => (removedExclusion ? removeExclusion(removedExclusion) : onChangeCriteria(changes))}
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
  const heading = isAllHidden ? { icon: 'eye-off-outline', title: 'Every match is hidden' } : NO_MATCH_STATE

  if (relaxations.length > 0) {
    return (
      <EmptyState {...heading} message='One change brings recipes back.'>
        <RelaxationList relaxations={relaxations} onChangeCriteria={search.changeCriteria} />
      </EmptyState>
    )
  }
  if (isAllHidden) {
    const editAction = { label: 'Edit exclusions', onPress: () => search.openRefineSheet('exclusions') }
    return <EmptyState {...heading} message='Each has more than one thing that you excluded.' action={editAction} />
  }

  const state = isQueryTooLong(search.criteria.query) ? TOO_LONG_STATE : NO_MATCH_STATE
  const clearAction = { label: 'Start over', onPress: () => search.changeCriteria({ query: '', filters: {} }) }
  return <EmptyState {...state} action={clearAction} />
}

const styles = StyleSheet.create({
  relaxations: { alignSelf: 'stretch' },
})
