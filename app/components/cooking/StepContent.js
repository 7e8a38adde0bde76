import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { Span, Text } from '../core/Text'

// Longer steps and shorter windows use smaller text, so that the ingredients and timers fit without scrolling.
const MAX_LARGE_TEXT_LENGTH = 130
const MIN_LARGE_TEXT_WINDOW_HEIGHT = 700
// Spans have no layout, so a sentence's position is estimated from its character offset. This margin covers the error.
const SCROLL_MARGIN = 56

/**
 * A step's text above children. It highlights the sentence at activeSentenceIndex and scrolls it into view.
 *
 * @param {{ sentences: string[], activeSentenceIndex: number | null }} props
 */
export function StepContent({ sentences, activeSentenceIndex, notice, children }) {
  const scrollRef = useRef(null)
  const [textLayout, setTextLayout] = useState({ y: 0, height: 0 })
  const { height: windowHeight, fontScale } = useWindowDimensions()
  const isMotionReduced = useReducedMotion()

  const textLength = sentences.join('').length
  const isCompact = textLength > MAX_LARGE_TEXT_LENGTH || windowHeight < MIN_LARGE_TEXT_WINDOW_HEIGHT
  const readFraction =
    activeSentenceIndex === null ? null : sentences.slice(0, activeSentenceIndex).join('').length / textLength

  useEffect(() => {
    if (readFraction !== null) {
      const y = Math.max(textLayout.y + textLayout.height * readFraction - SCROLL_MARGIN * fontScale, 0)
      scrollRef.current.scrollTo({ y, animated: !isMotionReduced })
    }
  }, [readFraction, textLayout, fontScale, isMotionReduced])

  return (
    <ScrollView ref={scrollRef} indicatorStyle='white' contentContainerStyle={styles.content}>
      {notice}
      <Text
        variant='step'
        color={colors.darkTextPrimary}
        style={isCompact && styles.compactText}
        onLayout={event => setTextLayout(event.nativeEvent.layout)}
      >
        {sentences.map((sentence, sentenceIndex) => {
          const isDimmed = activeSentenceIndex !== null && sentenceIndex !== activeSentenceIndex
          return (
            <Span key={sentenceIndex} color={isDimmed ? colors.darkTextSecondary : colors.darkTextPrimary}>
              {sentence}{' '}
            </Span>
          )
        })}
      </Text>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
  compactText: { fontSize: 25, lineHeight: 33 },
})
