import { LinearGradient } from 'expo-linear-gradient'
import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { bindNumbersToUnits } from '../../domain/quantity/numbers'
import { useIsShortWindow } from '../../hooks/useIsShortWindow'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Span, Text } from '../core/Text'

const LONG_TEXT_LENGTH = 130
const SHORT_WINDOW_LONG_TEXT_LENGTH = 80
// Spans have no layout, so a sentence's position is estimated from its character offset. This margin covers the error.
const SCROLL_MARGIN = 56
const FADE_COLORS = [`${colors.darkBackground}00`, colors.darkBackground]

/** A long step and a short window each take the text down one size, which leaves room for ingredients and timers. */
function getTextStyle(textLength, isShortWindow) {
  if (isShortWindow) {
    return textLength > SHORT_WINDOW_LONG_TEXT_LENGTH ? styles.smallText : styles.mediumText
  }
  return textLength > LONG_TEXT_LENGTH ? styles.mediumText : null
}

/**
 * A step's text between notice and children. If they overflow, it scrolls to the active sentence.
 *
 * @param {{ sentences: string[], activeSentenceIndex: number | null }} props
 */
export function StepContent({ sentences, activeSentenceIndex, notice, children }) {
  const scrollRef = useRef(null)
  const [textLayout, setTextLayout] = useState({ y: 0, height: 0 })
  const { fontScale } = useWindowDimensions()
  const isShortWindow = useIsShortWindow()
  const animated = !useReducedMotion()

  const hasActiveSentence = activeSentenceIndex !== null
  const textLength = sentences.join('').length
  const readFraction = sentences.slice(0, activeSentenceIndex ?? 0).join('').length / textLength
  const sentenceY = Math.max(textLayout.y + textLayout.height * readFraction - SCROLL_MARGIN * fontScale, 0)

  useEffect(() => {
    if (hasActiveSentence) {
      scrollRef.current.scrollTo({ y: sentenceY, animated })
    }
  }, [hasActiveSentence, sentenceY, animated])

  return (
    <View style={styles.container}>
      <ScrollView ref={scrollRef} indicatorStyle='white' contentContainerStyle={styles.content}>
        {notice}
        <Text
          variant='step'
          style={getTextStyle(textLength, isShortWindow)}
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
  container: { flexShrink: 1 },
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
  mediumText: { fontSize: 25, lineHeight: 33 },
  smallText: { fontSize: 20, lineHeight: 26 },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topFade: { top: 0, height: spacing.sm },
  bottomFade: { bottom: 0, height: spacing.gutter },
})
