import { StyleSheet, View } from 'react-native'
import { parseArticleBody } from '../../domain/articles'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Text } from '../core/Text'

function Block({ type, text }) {
  if (type === 'heading') {
    return (
      <Text variant='title' role='heading' style={styles.heading}>
        {text}
      </Text>
    )
  }
  return (
    <View style={styles.paragraph}>
      {type === 'bullet' && (
        <Text variant='reading' color={colors.accent} aria-hidden>
          •
        </Text>
      )}
      <Text variant='reading' style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

export function ArticleBody({ body }) {
  return (
    <View style={styles.body}>
      {parseArticleBody(body).map((block, blockIndex) => (
        <Block key={blockIndex} {...block} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  heading: { marginTop: spacing.md },
  paragraph: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
})
