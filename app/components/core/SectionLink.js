import { StyleSheet } from 'react-native'
import * as spacing from '../../style/spacing'
import { TextButton } from './TextButton'

/** A button beside a section's title that does not make the title's row taller. */
export function SectionLink(buttonProps) {
  return <TextButton style={styles.link} {...buttonProps} />
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-end', marginVertical: -spacing.md },
})
