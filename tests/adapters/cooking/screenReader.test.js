import { AccessibilityInfo } from 'react-native'
import { createScreenReader } from '../../../app/adapters/cooking/screenReader'

test('reports that VoiceOver or TalkBack is on', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)

  expect(await createScreenReader().isEnabled()).toBe(true)
})

test('subscribes to changes', () => {
  const listener = jest.fn()

  createScreenReader().subscribe(listener)

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith('screenReaderChanged', listener)
})

test('queues an announcement behind what VoiceOver is saying', () => {
  createScreenReader().announce('Step 2.')

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Step 2.', { queue: true })
})
