import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { describeCoverage, getExclusionLabel, getExclusionName } from '../../domain/exclusions/describeExclusions'
import { formatCount, formatList } from '../../domain/text'
import { useCatalog } from '../../hooks/useCatalog'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Card } from '../core/Card'
import { IconButton } from '../core/IconButton'
import { IconDisc } from '../core/IconDisc'
import { Span, Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

const COLLAPSED_NAME_COUNT = 3

function CoveredNames({ names, isCollapsed }) {
  return (
    <Text variant='caption' color={colors.textSecondary}>
      Also {isCollapsed ? `${names.slice(0, COLLAPSED_NAME_COUNT).join(', ')} and ` : formatList(names)}
      {isCollapsed && (
        <Span isBold color={colors.accentStrong}>
          {names.length - COLLAPSED_NAME_COUNT}&nbsp;more
        </Span>
      )}
    </Text>
  )
}

/** A saved exclusion with what it covers. A long list of covered ingredients expands on press. */
export function ExclusionCard({ exclusion, onRemove }) {
  const catalog = useCatalog()
  const { recipeCount, coveredNames } = useMemo(() => describeCoverage(exclusion, catalog), [exclusion, catalog])
  const [isExpanded, setIsExpanded] = useState(false)

  const isExpandable = coveredNames.length > COLLAPSED_NAME_COUNT + 1
  const Content = isExpandable ? Touchable : View
  const buttonProps = isExpandable && { 'aria-expanded': isExpanded, onPress: () => setIsExpanded(!isExpanded) }

  return (
    <Card style={styles.card}>
      <Content style={styles.content} {...buttonProps}>
        <IconDisc name='eye-off-outline' size={22} diameter={40} backgroundColor={colors.surfaceElevated} />
        <View style={styles.text}>
          <Text color={colors.textSecondary}>
            <Span isBold color={colors.textPrimary}>
              {getExclusionLabel(exclusion, catalog)}
            </Span>
            {` · ${formatCount(recipeCount, 'recipe')}`}
          </Text>
          {coveredNames.length > 0 && <CoveredNames names={coveredNames} isCollapsed={isExpandable && !isExpanded} />}
        </View>
      </Content>
      <IconButton
        icon='close'
        label={`Stop excluding ${getExclusionName(exclusion, catalog)}`}
        style={styles.removeButton}
        onPress={onRemove}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  text: { flex: 1, justifyContent: 'center' },
  removeButton: { marginTop: spacing.sm },
})
