import { LinearGradient } from 'expo-linear-gradient'
import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { bindNumbersToUnits } from '../../domain/quantity/numbers'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Span, Text } from '../core/Text'

const LONG_TEXT_LENGTH = 130
const SHORT_WINDOW_HEIGHT = 700
// Spans have no layout, so a sentence's position is estimated from its character offset. This margin covers the error.
const SCROLL_MARGIN = 56
const FADE_COLORS = [`${colors.darkBackground}00`, colors.darkBackground]

/** A long step and a short window each take the text down one size, which leaves room for ingredients and timers. */
function getTextStyle(textLength, windowHeight) {
  const sizeIndex = Number(textLength > LONG_TEXT_LENGTH) + Number(windowHeight < SHORT_WINDOW_HEIGHT)
  return [null, styles.mediumText, styles.smallText][sizeIndex]
}

/**
 * A step's text between notice and children. It scrolls by itself: to the active sentence, then to the end once isRead.
 *
 * @param {{ sentences: string[], activeSentenceIndex: number | null, isRead: boolean }} props
 */
export function StepContent({ sentences, activeSentenceIndex, isRead, notice, children }) {
  const scrollRef = useRef(null)
  const [textLayout, setTextLayout] = useState({ y: 0, height: 0 })
  const [contentHeight, setContentHeight] = useState(0)
  const { height: windowHeight, fontScale } = useWindowDimensions()
  const animated = !useReducedMotion()

  const hasActiveSentence = activeSentenceIndex !== null
  const textLength = sentences.join('').length
  const readFraction = sentences.slice(0, activeSentenceIndex ?? 0).join('').length / textLength
  const sentenceY = Math.max(textLayout.y + textLayout.height * readFraction - SCROLL_MARGIN * fontScale, 0)

  useEffect(() => {
    if (hasActiveSentence) {
      scrollRef.current.scrollTo({ y: sentenceY, animated })
    } else if (isRead) {
      // Also when contentHeight changes, because a timer is taller than the button that it replaces.
      scrollRef.current.scrollToEnd({ animated })
    }
  }, [hasActiveSentence, sentenceY, isRead, contentHeight, animated])

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollRef}
        indicatorStyle='white'
        contentContainerStyle={styles.content}
        onContentSizeChange={(width, height) => setContentHeight(height)}
      >
        {notice}
        <Text
          variant='step'
          style={getTextStyle(textLength, windowHeight)}
          onLayout={event => setTextLayout(event.nativeEvent.layout)}
        >
          {sentences.map((sentence, sentenceIndex) => {
            const isDimmed = hasActiveSentence && sentenceIndex !== activeSentenceIndex
            return (
              <Span key={sentenceIndex} color={isDimmed ? colors.darkTextSecondary : colors.darkTextPrimary}>
                {bindNumbersToUnits(sentence)}{' '}
              </Span>
            )
          })}
        </Text>
        {children}
      </ScrollView>
      <LinearGradient colors={FADE_COLORS.toReversed()} style={[styles.fade, styles.topFade]} />
      <LinearGradient colors={FADE_COLORS} style={[styles.fade, styles.bottomFade]} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
  mediumText: { fontSize: 25, lineHeight: 33 },
  smallText: { fontSize: 21, lineHeight: 28 },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topFade: { top: 0, height: spacing.sm },
  bottomFade: { bottom: 0, height: spacing.gutter },
})
