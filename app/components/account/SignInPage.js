import { useNavigation } from '@react-navigation/native'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import * as artwork from '../../style/artwork'
import * as colors from '../../style/colors'
import * as spacing from '../../style/spacing'
import { FormScrollView } from '../core/FormScrollView'
import { IconButton } from '../core/IconButton'
import { Photo } from '../core/Photo'
import { Screen } from '../core/Screen'
import { StatusBarScrim } from '../core/StatusBarScrim'
import { Text } from '../core/Text'

const PHOTO_HEIGHT_RATIO = 0.3

/** The layout of each step of sign-in. */
export function SignInPage({ title, description, children }) {
  const navigation = useNavigation()
  const top = useSafeAreaInsets().top + spacing.sm
  const height = useWindowDimensions().height * PHOTO_HEIGHT_RATIO

  return (
    <Screen>
      <FormScrollView>
        <Photo source={artwork.tamales} style={{ height }} />
        <IconButton
          icon='close'
          label='Close'
          backgroundColor={colors.surfaceElevated}
          style={[styles.closeButton, { top }]}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.content}>
          <View style={styles.introduction}>
            <Text variant='display' role='heading'>
              {title}
            </Text>
            <Text color={colors.textSecondary}>{description}</Text>
          </View>
          {children}
        </View>
      </FormScrollView>
      <StatusBarScrim />
    </Screen>
  )
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: spacing.gutter },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  introduction: { gap: spacing.xs },
})
