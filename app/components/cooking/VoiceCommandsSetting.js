import { StyleSheet, View } from 'react-native'
import { PRIMARY_PHRASES } from '../../domain/cooking/voiceCommands'
import { useVoiceSetting } from '../../hooks/cooking/useVoiceSetting'
import * as spacing from '../../style/spacing'
import { ChipGroup } from '../core/Chip'
import { Row } from '../core/Row'
import { RowGroup } from '../core/RowGroup'
import { LabeledSection } from '../core/Section'
import { SwitchRow } from '../core/SwitchRow'
import { Tag } from '../core/Tag'

const DEFAULT_DESCRIPTION = 'Listens after each step is read. Your voice stays on this phone.'
const DESCRIPTION_BY_STATUS = {
  permissionDenied: 'Braise isn’t allowed to use the microphone.',
  modelMissing: 'Your phone needs its English (US) speech pack to listen offline.',
  moduleMissing: 'This build of Braise has no speech recognition. Install the full app to use them.',
  systemTooOld: 'They need Android 13 or later.',
  unsupported: 'This phone can’t recognize speech offline, or its dictation is turned off.',
  screenReaderEnabled: 'Off while a screen reader is on, since its voice could trigger them.',
}

export function VoiceCommandsSetting() {
  const { status, isEnabled, canEnable, setEnabled, downloadModel, openSettings } = useVoiceSetting()

  return (
    <RowGroup>
      <SwitchRow
        label='Voice commands'
        description={DESCRIPTION_BY_STATUS[status] ?? DEFAULT_DESCRIPTION}
        isOn={isEnabled}
        disabled={!canEnable}
        onChange={setEnabled}
      />
      {status === 'permissionDenied' && <Row icon='cog-outline' label='Open phone settings' onPress={openSettings} />}
      {status === 'modelMissing' && (
        <Row icon='download' label='Download speech pack' hasChevron={false} onPress={downloadModel} />
      )}
      {isEnabled && (
        <View style={styles.phrases}>
          <LabeledSection label='You can say'>
            <ChipGroup>
              {PRIMARY_PHRASES.map(phrase => (
                <Tag key={phrase} label={phrase} tone='elevated' />
              ))}
            </ChipGroup>
          </LabeledSection>
        </View>
      )}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  phrases: { paddingVertical: spacing.md },
})
